import { TextInput } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE } from './AppText';

/** Inside a sheet, pass BottomSheetTextInput as `inputComponent`. */
export function AppTextInput({ inputComponent: Input = TextInput, style, ...props }) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme } = useTheme();
  return (
    <Input
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const createStyles = ({ colors, fonts, fontSizes }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.primaryText,
    fontFamily: fonts.regular,
    fontSize: fontSizes.body,
  },
});

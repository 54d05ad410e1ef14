import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { SEARCH_INPUT } from '../utils/inputPresets';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export function SearchField({ label, value, onChangeText, onClear, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size="sm" color="accentText" />
      <AppTextInput
        {...SEARCH_INPUT}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size="sm"
          color="secondaryText"
          label="Clear search"
          onPress={onClear ?? (() => onChangeText(''))}
        />
      )}
    </View>
  );
}

/** A button drawn as the search field. */
export function SearchButton({ label, style, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.field, style]} onPress={onPress}>
      <Icon name="magnify" size="sm" color="accentText" />
      <AppText color="secondaryText" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.controlBackground,
  },
});

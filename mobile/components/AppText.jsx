import { Text } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';

export const MAX_FONT_SCALE = 2;
const MAX_DISPLAY_FONT_SCALE = 1.3;
const LINE_HEIGHT_RATIO = 1.3;

/** `color` is the name of a theme colour. */
export function AppText({ variant = 'body', color = 'primaryText', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isDisplayText = variant === 'brand' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isDisplayText ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const createStyles = ({ fonts, fontSizes }) => {
  const createVariant = (fontFamily, fontSize) => ({
    fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    flexShrink: 1,
  });
  return {
    brand: createVariant(fonts.bold, fontSizes.brand),
    title: createVariant(fonts.bold, fontSizes.title),
    heading: createVariant(fonts.bold, fontSizes.heading),
    subheading: createVariant(fonts.semibold, fontSizes.heading),
    strong: createVariant(fonts.semibold, fontSizes.body),
    body: createVariant(fonts.regular, fontSizes.body),
    detail: createVariant(fonts.medium, fontSizes.caption),
    caption: createVariant(fonts.regular, fontSizes.caption),
    label: {
      ...createVariant(fonts.bold, fontSizes.label),
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
    centered: { textAlign: 'center' },
  };
};

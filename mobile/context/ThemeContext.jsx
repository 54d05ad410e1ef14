import { useSettings } from '@hopword/client/react';
import { FONT_SIZES, getThemeColors, MIN_TOUCH_SIZE, RADII, SPACING } from '@hopword/core';
import { createContext, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { FONT_FAMILIES } from '../utils/fonts';

const SIZES = {
  touchTarget: MIN_TOUCH_SIZE,
  field: 52,
  tile: 36,
  largeTile: 52,
  chip: 30,
  cardPadding: 14,
};

const ThemeContext = createContext(null);

function createTheme(colorScheme, accentId) {
  const colors = getThemeColors(colorScheme, accentId);
  return {
    colorScheme,
    colors,
    spacing: SPACING,
    radii: RADII,
    sizes: SIZES,
    fonts: FONT_FAMILIES,
    fontSizes: FONT_SIZES,
    card: {
      backgroundColor: colors.cardBackground,
      borderColor: colors.cardBorder,
      borderRadius: RADII.md,
      borderWidth: StyleSheet.hairlineWidth,
    },
    settingsRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: SIZES.touchTarget,
      paddingTop: SPACING.sm,
      borderTopColor: colors.divider,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    stylesByFactory: new Map(),
  };
}

export function ThemeProvider({ children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const selectedScheme = useSettings((settings) => settings.colorScheme);
  const accentId = useSettings((settings) => settings.accentId);
  const colorScheme = selectedScheme === 'system' ? systemScheme : selectedScheme;
  const theme = useMemo(() => createTheme(colorScheme, accentId), [colorScheme, accentId]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Calls `createStyles(theme)` once for each theme, however many components use it. */
export function useStyles(createStyles) {
  const theme = useTheme();
  if (!theme.stylesByFactory.has(createStyles)) {
    theme.stylesByFactory.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return theme.stylesByFactory.get(createStyles);
}

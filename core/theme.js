/** `lightText` and `darkText` reach 4.5:1 on the accent's tinted fill in that colour scheme. */
export const ACCENTS = [
  { id: 'orange', label: 'Orange', color: '#F97316', lightText: '#9A3412', darkText: '#FB923C' },
  { id: 'blue', label: 'Blue', color: '#3B82F6', lightText: '#1D4ED8', darkText: '#60A5FA' },
  { id: 'green', label: 'Green', color: '#22C55E', lightText: '#166534', darkText: '#4ADE80' },
  { id: 'violet', label: 'Violet', color: '#8B5CF6', lightText: '#6D28D9', darkText: '#A78BFA' },
  { id: 'pink', label: 'Pink', color: '#EC4899', lightText: '#9D174D', darkText: '#F472B6' },
  { id: 'amber', label: 'Amber', color: '#F59E0B', lightText: '#92400E', darkText: '#FBBF24' },
  { id: 'teal', label: 'Teal', color: '#14B8A6', lightText: '#115E59', darkText: '#2DD4BF' },
  { id: 'red', label: 'Red', color: '#EF4444', lightText: '#B91C1C', darkText: '#F87171' },
];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, pill: 999 };
export const FONT_SIZES = { label: 12, caption: 13, body: 15, heading: 17, title: 28, brand: 32 };
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;

const SCHEME_COLORS = {
  dark: {
    screenBackground: '#000000',
    cardBackground: '#0A0A0A',
    sheetBackground: '#111111',
    controlBackground: '#1A1A1A',
    primaryText: '#E0E0E0',
    secondaryText: applyOpacity('#FFFFFF', 0.6),
    divider: applyOpacity('#FFFFFF', 0.12),
    buttonBackground: '#FFFFFF',
    buttonText: '#000000',
    errorText: '#F87171',
    warningText: '#FBBF24',
    successText: '#4ADE80',
  },
  light: {
    screenBackground: '#FFFFFF',
    cardBackground: '#F5F5F5',
    sheetBackground: '#FFFFFF',
    controlBackground: '#EEEEEE',
    primaryText: '#111111',
    secondaryText: applyOpacity('#000000', 0.62),
    divider: applyOpacity('#000000', 0.1),
    buttonBackground: '#000000',
    buttonText: '#FFFFFF',
    errorText: '#B91C1C',
    warningText: '#92400E',
    successText: '#166534',
  },
};

/** Turns `#RRGGBB` into `#RRGGBBAA`. */
function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0').toUpperCase();
}

/** `colorScheme` is 'light' or 'dark'. An unknown `accentId` gives the default accent. */
export function getThemeColors(colorScheme, accentId) {
  const accent = ACCENTS.find(({ id }) => id === accentId) ?? ACCENTS[0];
  const colors = SCHEME_COLORS[colorScheme];
  const isDark = colorScheme === 'dark';
  return {
    ...colors,
    accent: accent.color,
    accentText: isDark ? accent.darkText : accent.lightText,
    accentFill: applyOpacity(accent.color, isDark ? 0.18 : 0.12),
    accentBorder: applyOpacity(accent.color, 0.4),
    onAccentText: '#000000',
    cardBorder: applyOpacity(accent.color, isDark ? 0.22 : 0.28),
    errorFill: applyOpacity(colors.errorText, 0.1),
    warningFill: applyOpacity(colors.warningText, 0.1),
    successFill: applyOpacity(colors.successText, 0.1),
    dockBackground: applyOpacity('#141414', 0.85),
    dockBorder: applyOpacity('#FFFFFF', 0.12),
    dockIcon: '#E0E0E0',
    switchThumb: '#FFFFFF',
    switchTrack: isDark ? '#636363' : '#8A8A8A',
    faviconBackground: '#FFFFFF',
    scrim: applyOpacity('#000000', 0.5),
    shadow: applyOpacity('#000000', 0.2),
  };
}

/** The letter and colour of the tile that is drawn under a link's favicon. */
export function getLetterTile(text) {
  let hash = 0;
  for (const character of text) hash = (hash * 31 + character.codePointAt(0)) % 9973;
  const letter = /[\p{L}\p{N}]/u.exec(text)?.[0] ?? '#';
  return { letter: letter.toUpperCase(), color: ACCENTS[hash % ACCENTS.length].color };
}

/** The tokens as CSS custom properties, such as `--card-border` and `--spacing-md`. */
export function getCssVariables(colorScheme, accentId) {
  const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  const listSizes = (prefix, sizes) =>
    Object.entries(sizes).map(([name, size]) => [`--${prefix}-${name}`, `${size}px`]);
  const colors = Object.entries(getThemeColors(colorScheme, accentId));
  return Object.fromEntries([
    ...colors.map(([name, color]) => [`--${toKebabCase(name)}`, color]),
    ...listSizes('spacing', SPACING),
    ...listSizes('radius', RADII),
    ...listSizes('font-size', FONT_SIZES),
  ]);
}

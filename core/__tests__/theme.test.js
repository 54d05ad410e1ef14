import { describe, expect, it } from 'vitest';
import { ACCENTS, getThemeColors } from '../index.js';

const MIN_CONTRAST = 4.5;
const SURFACES = ['screenBackground', 'cardBackground', 'sheetBackground', 'controlBackground'];
const TEXT_COLORS = [
  'primaryText',
  'secondaryText',
  'accentText',
  'errorText',
  'warningText',
  'successText',
];

// Each stack lists colours from the bottom layer to the text.
const COLOR_STACKS = [
  ['buttonBackground', 'buttonText'],
  ['accent', 'onAccentText'],
  ['screenBackground', 'dockBackground', 'dockIcon'],
  ...SURFACES.flatMap((surface) => [
    ...TEXT_COLORS.map((text) => [surface, text]),
    ...['accent', 'error', 'warning', 'success'].map((tone) => [
      surface,
      `${tone}Fill`,
      `${tone}Text`,
    ]),
  ]),
];

function blendColor(background, hexColor) {
  const [red, green, blue, alpha = 1] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255);
  return [red, green, blue].map((value, index) => value * alpha + background[index] * (1 - alpha));
}

/** WCAG 2's relative luminance. */
function getLuminance(hexColors) {
  const [red, green, blue] = hexColors
    .reduce(blendColor, [0, 0, 0])
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(hexColors) {
  const luminances = [getLuminance(hexColors), getLuminance(hexColors.slice(0, -1))];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (colorScheme) => {
  it.each(ACCENTS)('keeps every text at 4.5:1 with the $id accent', ({ id }) => {
    const colors = getThemeColors(colorScheme, id);

    const failingStacks = COLOR_STACKS.filter(
      (stack) => getContrast(stack.map((name) => colors[name])) < MIN_CONTRAST,
    );

    expect(failingStacks).toEqual([]);
  });
});

import { darkPalette, lightPalette } from './palette';
import { TONE_COLORS } from './tones';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const SURFACES = ['background', 'surface', 'raised'];
const TONES = Object.values(TONE_COLORS);

const TEXT_PAIRS = [
  ...listPairs(['text', 'secondaryText', 'primaryText', 'dangerText'], SURFACES),
  ...listPairs(['text'], ['surfaceVariant', ...TONES.map((tone) => tone.background)]),
  ...listPairs(['onHeader', 'onHeaderSecondary'], ['header', 'headerPill']),
  ...listPairs(['onPrimary'], ['primary', 'danger']),
  ...TONES.map((tone) => [tone.foreground, tone.background]),
  ['secondaryText', 'primaryTint'],
  ['onHighlight', 'highlight'],
  ['onSnackbar', 'snackbar'],
];

const GRAPHIC_PAIRS = [
  ...listPairs(['controlOutline'], SURFACES),
  ['dangerText', 'surfaceVariant'],
  ['primaryText', 'border'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette meets WCAG AA', (_, palette) => {
  test.each(TEXT_PAIRS)('for %s text on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('for %s graphics on %s', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
  });
});

import { COLORS, TONES } from '@/shared/theme';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...['accent', 'sunText', 'moon', 'danger'].map((foreground) => [foreground, 'surface']),
  ...['surface', 'accentBackground', 'sunBackground', 'moonBackground', 'dangerBackground'].map((background) => [
    'textMuted',
    background,
  ]),
  ['onAccent', 'accent'],
  ['accentInverse', 'text'],
];

describe.each(['light', 'dark'])('%s theme', (colorScheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [foreground, background].map((token) => getLuminance(COLORS[colorScheme][token]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

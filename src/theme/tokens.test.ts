import { avatarColors, darkTheme, lightTheme } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textHeading', 'primary', 'error', 'likeIn'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ['primary', 'primaryContainer'],
  ['textSecondary', 'primaryContainer'],
  ['likeIn', 'likeInContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onPrimary', 'primary'],
  ['onLikeIn', 'likeIn'],
  ['onError', 'error'],
  ['onArtwork', 'badge'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, headerGradient }) => {
  test.each(COLOR_PAIRS)('keeps %s readable on %s', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([...headerGradient, ...avatarColors])(
    'keeps onArtwork readable on %s',
    (background) => {
      expect(getContrast(colors.onArtwork, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

import { BRAND, THEMES } from '../../src/styles/theme';

const WCAG_MINIMUM_CONTRAST = 4.5;

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [first, second].map(
    color => calculateLuminance(color) + 0.05,
  );
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.values(THEMES))(
  'the $scheme theme',
  ({ colors, headerGradient }) => {
    const textColors = [
      'text',
      'textSecondary',
      'positive',
      'negative',
      'warning',
    ];
    const pairs = [
      ...textColors.flatMap(text =>
        ['background', 'surface', 'fill'].map(background => [text, background]),
      ),
      ['positive', 'positiveTint'],
      ['negative', 'negativeTint'],
      ['warning', 'warningTint'],
      ['onPrimary', 'primary'],
      ['onPrimaryAccent', 'primary'],
      ['onNegative', 'negative'],
    ];

    test.each(pairs)('%s is legible on %s', (text, background) => {
      expect(
        calculateContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(WCAG_MINIMUM_CONTRAST);
    });

    test.each(headerGradient)(
      'secondary header text is legible on %s',
      background => {
        expect(
          calculateContrast(colors.headerTextSecondary, background),
        ).toBeGreaterThanOrEqual(WCAG_MINIMUM_CONTRAST);
      },
    );

    test('Undo is legible on the toast', () => {
      expect(
        calculateContrast(BRAND.mint, colors.toast),
      ).toBeGreaterThanOrEqual(WCAG_MINIMUM_CONTRAST);
    });
  },
);

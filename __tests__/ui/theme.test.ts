import { darkTheme, lightTheme, toneColors, type ColorName } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

const colorPairs: { foreground: ColorName; background: ColorName }[] = [
  { foreground: 'text', background: 'background' },
  { foreground: 'textMuted', background: 'background' },
  { foreground: 'text', background: 'raisedSurface' },
  { foreground: 'onPrimary', background: 'primary' },
  ...Object.values(toneColors),
];

/** Relative luminance, as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors }) => {
  test.each(colorPairs)(
    '$foreground on $background meets WCAG AA',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

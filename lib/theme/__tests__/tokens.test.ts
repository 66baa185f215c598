import { colorsByScheme } from '../tokens';

/** WCAG 2.2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgroundsByTextColor = {
  foreground: [
    'background',
    'card',
    'muted',
    'raised',
    'accent',
    'warningTint',
    'destructiveTint',
    'windTint',
  ],
  mutedForeground: ['background', 'card', 'muted', 'accent'],
  primary: ['background', 'card', 'muted', 'accent'],
  onPrimary: ['primary'],
  destructive: ['background', 'card', 'destructiveTint'],
  warning: ['background', 'card', 'warningTint'],
  wind: ['background', 'card', 'accent', 'windTint'],
};

const colorPairs = Object.entries(backgroundsByTextColor).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_name, colors) => {
  it.each(colorPairs)('shows %s text on %s at 4.5:1 or more', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

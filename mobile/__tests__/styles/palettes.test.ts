import { darkPalette, lightPalette } from '../../src/styles/palettes';

const SURFACES = ['background', 'card', 'surface', 'primaryContainer'];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'errorText'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onBanner', 'banner'],
  ['onBanner', 'bannerSecondRow'],
  ['onDestructive', 'destructive'],
  ['warningText', 'warning'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
  ['label', 'land'],
  ['label', 'road'],
];

const GRAPHIC_PAIRS = [
  ['outline', 'background'],
  ['outline', 'card'],
  ['route', 'routeCasing'],
  ['route', 'land'],
  ['userMarker', 'markerOutline'],
  ['aheadLine', 'markerOutline'],
  ['aheadLine', 'land'],
];

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  const colors = { ...palette, ...palette.map };

  test.each(TEXT_PAIRS)('%s on %s has the text contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('%s on %s has the graphics contrast of 3', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

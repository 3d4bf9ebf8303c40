// axe cannot measure text on a gradient, so these tests measure it against each of its stops.
import { processColor } from 'react-native';

import { artOverlays, colors, gradients, tones } from '../../styles';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACE_NAMES = ['header', 'hero', 'playerHeader', 'schoolHeader'];
const ART_NAMES = Object.keys(gradients).filter((name) => !SURFACE_NAMES.includes(name));
const TEXT_COLOR_NAMES = ['text', 'muted', 'dim', 'accent', 'teal', 'gold', 'success', 'error'];

/** Paints `layers` in order over black, and returns the red, green and blue from 0 to 1. */
function blendLayers(layers) {
  return layers.reduce(
    (backdrop, layer) => {
      const [alpha, ...channels] = [24, 16, 8, 0].map(
        (shift) => ((processColor(layer) >>> shift) & 255) / 255,
      );
      return channels.map((channel, index) => alpha * channel + (1 - alpha) * backdrop[index]);
    },
    [0, 0, 0],
  );
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(layers) {
  const [red, green, blue] = blendLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The lowest contrast of a light `textColor` on the stops of `gradient`, below `overlays`. */
function getLowestContrast(textColor, gradient, overlays = []) {
  const ratios = gradient.map(
    (stop) => (getLuminance([textColor]) + 0.05) / (getLuminance([stop, ...overlays]) + 0.05),
  );
  return Math.min(...ratios);
}

it("computes WCAG's ratio for white on #767676", () => {
  expect(getLowestContrast('#FFFFFF', ['#000000', '#767676'])).toBeCloseTo(4.54);
});

describe.each(SURFACE_NAMES)('the %s gradient', (name) => {
  it.each(TEXT_COLOR_NAMES)('has enough contrast with %s text', (colorName) => {
    const ratio = getLowestContrast(colors[colorName], gradients[name]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.keys(tones))('has enough contrast with a badge of tone %s', (toneName) => {
    const { color, background } = tones[toneName];

    const ratio = getLowestContrast(color, gradients[name], [background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe.each(ART_NAMES)('the %s art', (name) => {
  it('has enough contrast with white text on a stripe', () => {
    const ratio = getLowestContrast(colors.text, gradients[name], [artOverlays.stripe]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it('has enough contrast with white text on the glyph at its end', () => {
    const overlays = [artOverlays.stripe, artOverlays.glyph];

    const ratio = getLowestContrast(colors.text, gradients[name].slice(-1), overlays);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each(Object.keys(tones))('has enough contrast with a badge of tone %s', (toneName) => {
    const overlays = [artOverlays.stripe, colors.overlay];

    const ratio = getLowestContrast(tones[toneName].color, gradients[name], overlays);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

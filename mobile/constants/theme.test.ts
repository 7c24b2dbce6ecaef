import { CLUSTER_COLORS, CONFIDENCE_COLORS } from './palette';
import { COLORS, TONES } from './theme';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour of layers painted in order on an opaque first one. */
const flatten = (...layers) =>
  layers
    .map(channels)
    .reduce((below, [r, g, b, alpha = 1]) => [r, g, b].map((v, i) => v * alpha + below[i] * (1 - alpha)));

function luminance(color) {
  const [r, g, b] = color.map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(text, ...ground) {
  const pair = [luminance(flatten(text)), luminance(flatten(...ground))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

describe.each(Object.entries(COLORS))('in the %s theme', (_scheme, colors) => {
  test.each(['text', 'muted', 'link', 'error', 'warning'])('%s reads on a card, and on glass over any map', (name) => {
    expect(contrast(colors[name], colors.surface, colors.card)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors[name], colors.text, colors.glass)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(TONES))('a %s chip reads on a card', (_tone, { fill, text }) => {
    expect(contrast(colors[text], colors.surface, colors.card, fill)).toBeGreaterThanOrEqual(4.5);
  });

  test('a filled button reads', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([...Object.values(CONFIDENCE_COLORS), ...CLUSTER_COLORS])('text reads on $fill', ({ fill, onFill }) => {
  expect(contrast(onFill, fill)).toBeGreaterThanOrEqual(4.5);
});

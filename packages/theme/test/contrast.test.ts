import { COLORS } from '../src/colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(COLORS))('the %s colors', (_, colors) => {
  const tones = Object.values(colors).filter(value => typeof value === 'object');
  const grounds = [colors.page, colors.surface, colors.track];

  test('keep all text at 4.5:1', () => {
    const pairs = tones.flatMap(tone => [
      [tone.onSolid, tone.solid],
      ...[...grounds, tone.tint].flatMap(ground =>
        [tone.text, colors.text, colors.muted].map(ink => [ink, ground]),
      ),
    ]);
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  });

  test('keep the edge of a control at 3:1', () => {
    expect(
      Math.min(contrast(colors.outline, colors.page), contrast(colors.outline, colors.surface)),
    ).toBeGreaterThanOrEqual(3);
  });
});

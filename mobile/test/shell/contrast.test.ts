import { PALETTES, TONES } from '@/constants/theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'card', 'field'];
const INKS = ['ink', 'inkSoft', 'inkMuted', 'brandText', 'goodText', 'cautionText', 'dangerText'];
const on = (grounds: string[], fronts: string[], least: number) =>
  fronts.flatMap((front) => grounds.map((ground) => ({ front, ground, least })));

const PAIRS = [
  ...on([...GROUNDS, 'brandTint'], INKS, 4.5),
  ...Object.values(TONES).flatMap(({ text, tint }) => on([tint], [text, 'brandText'], 4.5)),
  ...on(['brand'], ['onBrand'], 4.5),
  ...on(['ink'], ['card'], 4.5),
  ...on(GROUNDS, ['controlEdge', 'brand'], 3),
];

test('black on white measures 21', () => expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21));

test.each(Object.entries(PALETTES))(
  'every %s text and control pair meets WCAG AA',
  (_, palette) => {
    const failing = PAIRS.filter(
      ({ front, ground, least }) => !(contrast(palette[front], palette[ground]) >= least),
    );
    expect(failing).toEqual([]);
  },
);

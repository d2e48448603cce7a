import type { CircleLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import type { Palette } from '@/constants/theme';

const sumOf = (name: string): unknown[] => [
  ['+', ['accumulated'], ['get', name]],
  ['get', name],
];

export const CLUSTER_SUMS = {
  inside: sumOf('inside'),
  matching: sumOf('matching'),
  matching_inside: sumOf('matching_inside'),
  searched: sumOf('searched'),
  searched_inside: sumOf('searched_inside'),
  selected: sumOf('selected'),
};

const IN_RANGE = ['>', ['get', 'inside'], 0] as const;
const IS_SELECTED = ['>', ['get', 'selected'], 0] as const;
const COUNT = ['case', IN_RANGE, ['get', 'matching_inside'], ['get', 'matching']] as const;
const SEARCHED = ['case', IN_RANGE, ['get', 'searched_inside'], ['get', 'searched']] as const;

const inUnitsOf = (size: number, letter: string) =>
  ['concat', ['to-string', ['/', ['round', ['/', COUNT, size / 10]], 10]], letter] as const;

const SHORT_COUNT = [
  'step',
  COUNT,
  ['to-string', COUNT],
  1000,
  inUnitsOf(1e3, 'k'),
  10_000,
  ['concat', ['to-string', ['round', ['/', COUNT, 1e3]]], 'k'],
  999_500,
  inUnitsOf(1e6, 'M'),
] as const;

interface PinStyles {
  halo: CircleLayerStyle;
  stack: CircleLayerStyle;
  pin: CircleLayerStyle;
  count: SymbolLayerStyle;
  origin: CircleLayerStyle;
}

/** A pin in range is large and solid; one out of range is small and hollow. */
export function pinStyles(palette: Palette): PinStyles {
  const pin: CircleLayerStyle = {
    circleRadius: ['case', IN_RANGE, 19, 14],
    circleColor: ['case', IN_RANGE, palette.brand, palette.card],
    circleStrokeColor: ['case', IN_RANGE, palette.card, palette.controlEdge],
    circleStrokeWidth: 1.5,
  };
  return {
    pin,
    stack: { ...pin, circleTranslate: [4, -4] },
    halo: { circleRadius: ['case', IS_SELECTED, 26, 0], circleColor: palette.highlight },
    count: {
      textField: ['case', ['>', SEARCHED, 0], SHORT_COUNT, '–'],
      textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
      textSize: ['case', IN_RANGE, 13, 11],
      textColor: ['case', IN_RANGE, palette.onBrand, palette.inkSoft],
      textAllowOverlap: true,
    },
    origin: {
      circleRadius: 7,
      circleColor: palette.highlight,
      circleStrokeColor: palette.ink,
      circleStrokeWidth: 2.5,
    },
  };
}

import { PixelRatio, Platform, type TextStyle } from 'react-native';

const light = {
  brand: '#0D3150',
  onBrand: '#FFFFFF',
  brandText: '#0D3150',
  brandTint: '#E7F5FC',
  page: '#E9EDEF',
  card: '#FFFFFF',
  field: '#F7F9FA',
  ink: '#1F2C34',
  inkSoft: '#3B4A54',
  inkMuted: '#55656F',
  hairline: '#D9E1E5',
  controlEdge: '#73838D',
  highlight: '#25D366',
  onHighlight: '#06111F',
  goodText: '#065F46',
  goodTint: '#D1FAE5',
  cautionText: '#92400E',
  cautionTint: '#FEF3C7',
  dangerText: '#B91C1C',
  dangerTint: '#FEE2E2',
  neutralTint: '#EDF1F3',
  scrim: 'rgba(6, 17, 31, 0.5)',
  mapWater: '#D5E6F2',
  mapLand: '#F7F9FA',
  mapBorder: '#B4C1C9',
  mapRange: 'rgba(13, 49, 80, 0.06)',
};

export type Palette = typeof light;

const dark: Palette = {
  brand: '#2B77B9',
  onBrand: '#FFFFFF',
  brandText: '#6CB2EE',
  brandTint: '#0D3150',
  page: '#06111F',
  card: '#0D1B2B',
  field: '#091827',
  ink: '#F8FAFC',
  inkSoft: '#B6C7D8',
  inkMuted: '#93A7BB',
  hairline: '#1F344A',
  controlEdge: '#6A7F95',
  highlight: '#31E7D0',
  onHighlight: '#06111F',
  goodText: '#31E7D0',
  goodTint: '#0A3634',
  cautionText: '#F59E0B',
  cautionTint: '#35270C',
  dangerText: '#F87171',
  dangerTint: '#3A1519',
  neutralTint: '#16293D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  mapWater: '#06111F',
  mapLand: '#12243A',
  mapBorder: '#35506C',
  mapRange: 'rgba(108, 178, 238, 0.08)',
};

export const PALETTES = { light, dark };

/** The text color and the tint that it sits on, for pills and notices. */
export const TONES = {
  neutral: { text: 'inkSoft', tint: 'neutralTint' },
  brand: { text: 'brandText', tint: 'brandTint' },
  good: { text: 'goodText', tint: 'goodTint' },
  caution: { text: 'cautionText', tint: 'cautionTint' },
  danger: { text: 'dangerText', tint: 'dangerTint' },
} as const satisfies Record<string, { text: keyof Palette; tint: keyof Palette }>;
export type Tone = keyof typeof TONES;

export const GAP = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  page: 40,
} as const;

export const CORNER = { tag: 6, control: 10, card: 14, sheet: 20, pill: 999 } as const;

export const MIN_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;
export const WIDE_WINDOW = 1000;
export const SIDE_BAR_WIDTH = 200;

/** Phones scale text by themselves. A browser does so only for sizes in rem. */
function scalable(px: number): number {
  return Platform.OS === 'web' ? (`${px / 16}rem` as unknown as number) : px;
}

/** A width that grows with the user's text size, for words that should wrap before they split. */
export function textWidth(px: number): number {
  return Platform.OS === 'web' ? scalable(px) : px * PixelRatio.getFontScale();
}

/** What `maxFontSizeMultiplier` does on a phone. A browser ignores that prop. */
export function cappedInBrowser({ fontSize, lineHeight }: TextStyle, scale: number): TextStyle {
  const cap = (rem: unknown): number =>
    `min(${String(rem)}, ${parseFloat(String(rem)) * 16 * scale}px)` as unknown as number;
  return Platform.OS === 'web' ? { fontSize: cap(fontSize), lineHeight: cap(lineHeight) } : {};
}

function font(size: number, line: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize: scalable(size), lineHeight: scalable(line), fontWeight };
}

export const TYPE_SCALE = {
  pill: { ...font(11, 15, '700'), letterSpacing: 0.3, textTransform: 'uppercase' },
  small: font(12, 16, '400'),
  note: font(13, 18, '400'),
  label: font(13, 18, '600'),
  body: font(14, 20, '400'),
  strong: font(14, 20, '700'),
  option: font(15, 21, '400'),
  input: font(16, 22, '400'),
  cardTitle: font(16, 22, '800'),
  section: font(17, 23, '700'),
  title: font(20, 26, '800'),
  hero: font(22, 28, '800'),
} satisfies Record<string, TextStyle>;

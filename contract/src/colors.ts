/** Every paint name that a yard writes folds to one of these, or to none. */
export const COLOR_NAMES = [
  'Beige',
  'Black',
  'Blue',
  'Brown',
  'Gold',
  'Green',
  'Grey',
  'Maroon',
  'Orange',
  'Purple',
  'Red',
  'Silver',
  'White',
  'Yellow',
] as const;
export type ColorName = (typeof COLOR_NAMES)[number];

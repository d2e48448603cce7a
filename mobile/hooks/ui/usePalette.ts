import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '@/constants/theme';

export type Scheme = keyof typeof PALETTES;

/** Set once at the root, so that no text or icon needs a subscription of its own. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

import { createContext, use } from 'react';

export const InFrontContext = createContext(true);

/** False in a tab that is out of sight, where nothing needs to follow the slider. */
export function useIsInFront(): boolean {
  return use(InFrontContext);
}

import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { createContext } from 'react';

/** For the tabs: the route of the screen that they were opened over, if any. */
export const CoveredScreenContext = createContext<string | undefined>(undefined);

/** The route below this one in the root stack. */
export function useCoveredScreen(): string | undefined {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1]?.name,
  );
}

import { useMemo, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { GestureRecipe } from '@/hooks/map/useMapGestures';

export interface GestureAreaProps {
  recipe: GestureRecipe;
  children: ReactElement;
}

export function GestureArea({ recipe, children }: GestureAreaProps): ReactElement {
  const gesture = useMemo(() => recipe(Gesture), [recipe]);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

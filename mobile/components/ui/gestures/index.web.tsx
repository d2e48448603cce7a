// The gesture and animation libraries weigh as much as the rest of the app. A browser fetches
// them after the first screen, and everything works without them, apart from dragging.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCodeChunk } from '@/hooks/shell/useCodeChunk';
import { codeChunk } from '@/services/codeChunk';
import type { GestureAreaProps } from './GestureArea';
import { StillPanel, type SheetPanelProps } from './StillPanel';

/** Leaves the connection to the first screen's icons and requests. */
const FETCH_AFTER_MS = 400;
const LONGEST_WAIT_MS = 3000;

type GestureCode = typeof import('./draggable');
const gestureCode = codeChunk(() => import('./draggable'));

export function GestureRoot(props: ViewProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(gestureCode.load, FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} />;
}

/** An open sheet keeps its panel, since a swap would lose the focus and the typed text. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { code } = useCodeChunk(gestureCode);
  const [Panel] = useState(() => code?.SheetPanel ?? StillPanel);
  return <Panel {...props} />;
}

/** A view is mounted afresh when the code comes, so it waits a little for it. */
function useAwaitedCode(): { code: GestureCode | null; isWaiting: boolean } {
  const { code, failure } = useCodeChunk(gestureCode);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (code) return;
    const timer = setTimeout(() => setHasWaited(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [code]);
  return { code, isWaiting: !failure && !hasWaited };
}

export function Swipeable(props: SwipeableProps): ReactNode {
  const { code, isWaiting } = useAwaitedCode();
  if (code) return <code.Swipeable {...props} />;
  return isWaiting ? <SkeletonCards count={1} /> : props.children;
}

export function GestureArea(props: GestureAreaProps): ReactNode {
  const { code, isWaiting } = useAwaitedCode();
  if (code) return <code.GestureArea {...props} />;
  return isWaiting ? null : props.children;
}

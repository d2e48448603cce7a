// The gesture and animation libraries weigh almost as much as the rest of the app, so a browser
// fetches them once the first screen is drawn.
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActionButton } from '@/components/ui/ActionButton';
import { FailureView } from '@/components/ui/FailureView';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import { useCodeChunk } from '@/hooks/shell/useCodeChunk';
import { codeChunk } from '@/services/codeChunk';
import type { SheetPanelProps } from './DraggablePanel';
import type { GestureAreaProps } from './GestureArea';

/** Leaves the connection and the processor to the first screen. */
const FETCH_AFTER_MS = 400;

const gestureCode = codeChunk(() => import('./draggable'));

export function GestureRoot(props: ViewProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(gestureCode.load, FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} />;
}

export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { code, failure } = useCodeChunk(gestureCode);
  if (code) return <code.SheetPanel {...props} />;
  return (
    <View style={[props.style, styles.waiting]}>
      {failure ? <FailureView failure={failure} onRetry={gestureCode.load} /> : <SkeletonCards />}
      <ActionButton variant="plain" label="Close" onPress={props.onClose} />
    </View>
  );
}

export function Swipeable(props: SwipeableProps): ReactNode {
  const { code, failure } = useCodeChunk(gestureCode);
  if (code) return <code.Swipeable {...props} />;
  return failure ? props.children : <SkeletonCards count={1} />;
}

export function GestureArea(props: GestureAreaProps): ReactNode {
  const { code, failure } = useCodeChunk(gestureCode);
  if (code) return <code.GestureArea {...props} />;
  return failure && props.children;
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: 'center' } });

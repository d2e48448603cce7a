import BottomSheet, {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, GAP } from '@/constants/theme';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { isSecondTap } from '@/services/taps';

export interface SheetPanelProps {
  onClose: () => void;
  style: StyleProp<Pick<ViewStyle, 'backgroundColor' | 'borderTopLeftRadius'>>;
  children: ReactNode;
}

const SNAP_POINTS = ['92%'];

// A browser scrolls any hidden overflow to reach the focus, which starts below the screen.
// There `detached` takes away the library's own, and a clip, which cannot scroll, stands in for it.
const IS_BROWSER = Platform.OS === 'web';
const CLIP = { overflow: 'clip' } as unknown as ViewStyle;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const sheet = useBottomSheet();
  // Not a Pressable, which would take the modal's first focus.
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => isSecondTap(event) || sheet.close()}
    >
      <BottomSheetBackdrop
        {...props}
        pressBehavior="none"
        accessibilityRole={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
      />
    </View>
  );
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: usePalette().controlEdge }]} />
    </View>
  );
}

/** A sheet's panel, which slides up and can be dragged away. */
export function DraggablePanel(props: SheetPanelProps): ReactElement {
  const still = useMotionReduced();
  return (
    <GestureHandlerRootView style={[styles.fill, IS_BROWSER && CLIP]}>
      <BottomSheet
        {...props}
        detached={IS_BROWSER}
        snapPoints={SNAP_POINTS}
        topInset={useSafeAreaInsets().top}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableContentPanningGesture={false}
        overrideReduceMotion={still ? ReduceMotion.Always : ReduceMotion.Never}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        handleComponent={Handle}
        backgroundComponent={null}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { alignItems: 'center', paddingTop: GAP.md, paddingBottom: GAP.sm },
  grip: { width: 36, height: 4, borderRadius: CORNER.pill },
});

import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { usePalette } from '@/hooks/ui/usePalette';
import { catchFocus } from '@/services/pageFocus';
import type { ToastAction } from '@/services/toast';

type MessageProps = ToastConfigParams<{ action?: ToastAction }>;

const ABOVE_TAB_BAR = 76;

function Message({ isVisible, text1, props: { action }, hide }: MessageProps): ReactElement {
  const palette = usePalette();
  const button = useRef<View>(null);
  // A removed row takes the focus with it, and Tab could not reach Undo in time.
  useEffect(() => {
    if (action) catchFocus(button.current);
  }, [action, isVisible]);
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <View style={[styles.toast, { backgroundColor: palette.ink }]}>
          <AppText color="card" style={styles.text}>
            {text1}
          </AppText>
          {action && (
            <Tappable
              ref={button}
              style={styles.action}
              onPress={() => {
                hide();
                action.onPress();
              }}
            >
              <AppText variant="strong" color="card" style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Tappable>
          )}
        </View>
      )}
    </View>
  );
}

const CONFIG = { message: (params: MessageProps) => <Message {...params} /> };

export function ToastHost(): ReactElement {
  const still = useMotionReduced();
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      swipeable={false}
      bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR}
      animationConfig={{ type: 'timing', duration: still ? 0 : 180 }}
    />
  );
}

const styles = StyleSheet.create({
  region: { width: '100%', maxWidth: 480, paddingHorizontal: GAP.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET + GAP.xs,
    borderRadius: CORNER.control,
  },
  text: { flex: 1, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
  action: { justifyContent: 'center', paddingHorizontal: GAP.lg },
  actionLabel: { textDecorationLine: 'underline' },
});

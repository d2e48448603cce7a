import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InFrontContext } from '@/hooks/shell/useIsInFront';

/** A browser keeps the other tabs behind the one in front, to be drawn and reached by the Tab key. */
const OUT_OF_SIGHT = Platform.select<object>({
  web: { inert: true, style: { flex: 1, contentVisibility: 'hidden' } },
});

export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  return (
    <View style={styles.scene} {...(!isInFront && OUT_OF_SIGHT)}>
      <InFrontContext value={isInFront}>{children}</InFrontContext>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });

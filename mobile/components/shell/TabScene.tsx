import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A browser keeps the other tabs behind the one in front, where the Tab key would reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const inert = !useIsFocused();
  return (
    <View {...(Platform.OS === 'web' && { inert })} style={styles.scene}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });

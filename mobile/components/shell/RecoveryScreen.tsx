import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusView } from '@/components/ui/StatusView';
import { AppProviders } from './AppProviders';

/** Shown in place of the app after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <ScrollView role="main" contentContainerStyle={styles.centered}>
        <StatusView
          heading={1}
          icon="construct-outline"
          title="This screen broke down"
          detail="Your saved cars and alerts are safe."
          action={{ label: 'Start again', icon: 'refresh', onPress: () => void retry() }}
        />
      </ScrollView>
    </AppProviders>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });

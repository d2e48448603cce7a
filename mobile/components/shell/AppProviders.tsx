import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureRoot } from '@/components/ui/gestures';
import { PALETTES } from '@/constants/theme';
import { useChosenScheme } from '@/hooks/ui/useChosenScheme';
import { SchemeContext } from '@/hooks/ui/usePalette';
import { queryClient } from '@/services/queryClient';

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const scheme = useChosenScheme();
  const { page } = PALETTES[scheme];
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <GestureRoot style={[styles.root, { backgroundColor: page }]}>
      <QueryClientProvider client={queryClient}>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </SchemeContext>
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

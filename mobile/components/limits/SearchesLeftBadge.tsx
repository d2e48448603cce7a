import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { useSearchesLeft } from '@/hooks/limits/useSearchesLeft';
import { describeSearchesLeft } from '@/utils/limits/quota';

/** Draws nothing for Premium. */
export function SearchesLeftBadge(): ReactElement | null {
  const left = useSearchesLeft();
  if (left === null) return null;
  return (
    <View aria-live="polite">
      <Pill
        label={describeSearchesLeft(left)}
        tone={left > 1 ? 'brand' : 'caution'}
        icon={left > 0 ? 'search-outline' : 'lock-closed-outline'}
      />
    </View>
  );
}

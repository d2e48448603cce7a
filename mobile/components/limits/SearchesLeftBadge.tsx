import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { useSearchesLeft } from '@/hooks/limits/useSearchesLeft';
import { useUnconfirmedSince } from '@/hooks/paywall/usePremium';
import { describeSearchesLeft } from '@/utils/limits/quota';

/** Draws nothing for Premium. */
export function SearchesLeftBadge(): ReactElement | null {
  const left = useSearchesLeft();
  const paused = useUnconfirmedSince() !== null;
  if (left === null) return null;
  return (
    <View aria-live="polite">
      <Pill
        label={describeSearchesLeft(left)}
        tone={left > 1 ? 'brand' : 'caution'}
        icon={left > 0 ? 'search-outline' : 'lock-closed-outline'}
      />
      {paused && (
        <AppText variant="small" color="cautionText">
          Premium is paused until the store can be reached.
        </AppText>
      )}
    </View>
  );
}

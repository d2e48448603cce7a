import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useMentions } from '@/hooks/alerts/useAlertReason';
import { countOf } from '@/utils/wording';

export function RecentMatchesButton(): ReactElement | null {
  const matches = useMentions().size;
  if (matches === 0) return null;
  return (
    <ActionButton
      variant="outlined"
      icon="car-outline"
      label={`Show ${countOf(matches, 'recent match', 'recent matches')}`}
      onPress={() => router.navigate('/matches')}
    />
  );
}

import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAlertOffers } from '@/hooks/results/useResultActions';
import { runOrAsk, type SheetOpenerProps } from './sheets';

/** Creates an alert for the list on show, or opens the one that there already is. */
export function AlertButton({ results, onOpen }: SheetOpenerProps): ReactElement | null {
  const offers = useAlertOffers(results);
  if (offers.length === 0) return null;
  const exists = offers.every((offer) => offer.exists);
  return (
    <ActionButton
      variant={results.pages.first?.total === 0 && !exists ? 'filled' : 'outlined'}
      icon={exists ? 'notifications' : 'notifications-outline'}
      label={exists ? 'Edit your alert for this' : 'Create alert for this'}
      onPress={() => runOrAsk(results, offers, () => onOpen('alert'))}
    />
  );
}

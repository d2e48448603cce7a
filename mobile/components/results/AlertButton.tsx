import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import type { Results } from '@/hooks/results/useResults';
import { useYards } from '@/hooks/location/useYards';
import { useAlertStore } from '@/store/alerts/alertStore';
import { newAlertHref } from '@/utils/alerts/link';
import { criteriaKey } from '@/utils/search/criteria';
import { alertCriteria } from '@/utils/results/alertCriteria';

/** Creates an alert for the list on show, or opens the one that there already is. */
export function AlertButton({ results }: { results: Results }): ReactElement {
  const { search, filters, place, pages } = results;
  const criteria = alertCriteria(search.criteria, filters, place, useYards().active);
  const id = useAlertStore(
    ({ alerts }) => alerts.find((one) => criteriaKey(one.criteria) === criteriaKey(criteria))?.id,
  );
  return (
    <ActionButton
      variant={pages.total === 0 && !id ? 'filled' : 'outlined'}
      icon={id ? 'notifications' : 'notifications-outline'}
      label={id ? 'Edit your alert for this' : 'Create alert for this'}
      onPress={() =>
        router.push(id ? { pathname: '/alert/[id]', params: { id } } : newAlertHref(criteria))
      }
    />
  );
}

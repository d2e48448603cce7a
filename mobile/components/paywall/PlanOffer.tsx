import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { SkeletonCards } from '@/components/ui/SkeletonCards';
import type { Plan } from '@/services/billing/types';
import { PlanChoice } from './PlanChoice';

interface PlanOfferProps extends Omit<ComponentProps<typeof PlanChoice>, 'plans'> {
  plans: UseQueryResult<Plan[]>;
}

/** The plans and their terms, or why there are none to show. */
export function PlanOffer({ plans, ...choice }: PlanOfferProps): ReactElement {
  if (plans.isPending) return <SkeletonCards count={1} />;
  if (!plans.data?.length) {
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        title="The store can't be reached"
        text="Check your connection, then retry."
        action={{ label: 'Retry', onPress: () => void plans.refetch() }}
      />
    );
  }
  return (
    <>
      <PlanChoice plans={plans.data} {...choice} />
      <AppText variant="small" color="inkMuted">
        A plan renews by itself until you cancel it in your store account.
      </AppText>
    </>
  );
}

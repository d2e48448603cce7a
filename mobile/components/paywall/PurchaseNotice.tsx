import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import type { PurchaseNews } from '@/utils/paywall/purchaseNews';

const GOOD = { tone: 'good', icon: 'checkmark-circle-outline' } as const;
const BAD = { tone: 'danger', icon: 'alert-circle-outline' } as const;
const TRY_AGAIN = 'Check your connection and your store account, then try again.';

const NOTICES: Record<Exclude<PurchaseNews, 'cancelled'>, ComponentProps<typeof Notice>> = {
  bought: { ...GOOD, text: 'Thank you. Your purchase is complete.' },
  restored: { ...GOOD, text: 'Your purchase is restored.' },
  buyFailed: { ...BAD, title: 'The purchase failed', text: TRY_AGAIN },
  restoreFailed: { ...BAD, title: 'Purchases could not be restored', text: TRY_AGAIN },
  declined: { ...BAD, title: 'The purchase was declined', text: 'Nothing was charged.' },
  pending: {
    tone: 'caution',
    icon: 'hourglass-outline',
    title: 'Waiting for approval',
    text: 'Premium starts as soon as the store confirms the payment.',
  },
  nothing: {
    title: 'No subscription found',
    text: 'This store account has no active Premium plan.',
  },
};

interface PurchaseNoticeProps {
  news: PurchaseNews | null;
}

export function PurchaseNotice({ news }: PurchaseNoticeProps): ReactElement | null {
  if (news !== 'cancelled') return news && <Notice {...NOTICES[news]} />;
  return (
    <AppText aria-live="polite" variant="note" color="inkMuted">
      Canceled. Nothing was charged.
    </AppText>
  );
}

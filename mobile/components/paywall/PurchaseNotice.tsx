import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { usePremium } from '@/hooks/paywall/usePremium';
import type { PurchaseReport } from '@/hooks/paywall/usePurchase';

interface PurchaseNoticeProps {
  report: PurchaseReport | null;
}

function noticeFor(
  { step, result }: PurchaseReport,
  premium: boolean,
): ComponentProps<typeof Notice> | null {
  if (result === 'cancelled') return null;
  if (result === 'failed' && (step === 'restore' || !premium)) {
    const title = step === 'buy' ? 'The purchase failed' : 'Purchases could not be restored';
    const text = 'Check your connection and your store account, then try again.';
    return { tone: 'danger', icon: 'alert-circle-outline', title, text };
  }
  if (premium) {
    const text = step === 'buy' ? 'Thank you. Premium is on.' : 'Your purchase is restored.';
    return { tone: 'good', icon: 'checkmark-circle-outline', text };
  }
  if (result === 'pending') {
    const text = 'Premium starts as soon as the store confirms the payment.';
    return { tone: 'caution', icon: 'hourglass-outline', title: 'Waiting for approval', text };
  }
  if (result === 'premium') return null;
  return { title: 'No subscription found', text: 'This store account has no active Premium plan.' };
}

/** How the last purchase or restore ended. A cancelled one says nothing. */
export function PurchaseNotice({ report }: PurchaseNoticeProps): ReactElement | null {
  const premium = usePremium();
  const notice = report && noticeFor(report, premium);
  return notice && <Notice {...notice} />;
}

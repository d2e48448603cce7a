import type { ReactElement } from 'react';
import { BackgroundCheckStatus } from '@/components/alerts/BackgroundCheckStatus';
import { SubscriptionSettings } from '@/components/paywall/SubscriptionSettings';
import { AboutPanel } from '@/components/settings/AboutPanel';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function SettingsTab(): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <DisplaySettings />
      <SubscriptionSettings />
      <BackgroundCheckStatus />
      <AboutPanel />
    </ScreenFrame>
  );
}

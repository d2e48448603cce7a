import type { ReactElement } from 'react';
import { AlertList } from '@/components/alerts/AlertList';
import { RecentMatchesButton } from '@/components/alerts/RecentMatchesButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';
import { useAlertActions } from '@/hooks/alerts/useAlertActions';
import { useAlertStore } from '@/store/alerts/alertStore';

export default function AlertsTab(): ReactElement {
  const empty = useAlertStore(({ alerts }) => alerts.length === 0);
  const { create, remove } = useAlertActions();
  const newAlert = { label: 'New alert', icon: 'add', onPress: create } as const;
  return (
    <ScreenFrame
      title="Alerts"
      scroll={empty}
      actions={!empty && <ActionButton variant="plain" {...newAlert} />}
    >
      {empty ? (
        <>
          <StatusView
            icon="notifications-outline"
            title="No alerts yet"
            detail="Say which car you need, and hear when one arrives at a yard."
            action={newAlert}
          />
          <RecentMatchesButton />
        </>
      ) : (
        <AlertList onRemove={remove} />
      )}
    </ScreenFrame>
  );
}

import type { ReactElement } from 'react';
import { syncStoredState } from '@/store/persistence';
import { setStorageFault, useStorageFaults, type StorageFault } from '@/store/storageHealthStore';
import { BannerSlot } from './BannerSlot';
import { Notice } from './Notice';

const EXPLANATIONS: Record<StorageFault, (label: string) => string> = {
  unreadable: (label) => `Your ${label} could not be read from this phone. Nothing was erased.`,
  unsaved: (label) => `Your ${label} could not be saved. Free some space, then retry.`,
  damaged: (label) => `Not all of your stored ${label} could be opened. A copy was set aside.`,
};

/** Says so, on every screen, when the phone's storage has failed. */
export function StorageNotice(): ReactElement | null {
  const faults = useStorageFaults();
  const [label, fault] = Object.entries(faults).find(([, each]) => each) ?? [];
  if (!label || !fault) return null;
  const action =
    fault === 'damaged'
      ? { label: 'Dismiss', onPress: () => setStorageFault(label, undefined) }
      : { label: 'Retry', onPress: () => void syncStoredState() };
  return (
    <BannerSlot>
      <Notice
        tone="danger"
        icon="warning-outline"
        text={EXPLANATIONS[fault](label)}
        action={action}
      />
    </BannerSlot>
  );
}

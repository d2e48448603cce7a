import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StatusView } from '@/components/ui/StatusView';

export default function MapTab(): ReactElement {
  return (
    <ScreenFrame title="Map">
      <StatusView icon="construct-outline" title="Not built yet" />
    </ScreenFrame>
  );
}

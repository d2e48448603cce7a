import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useCodeChunk } from '@/hooks/shell/useCodeChunk';
import { codeChunk } from '@/services/codeChunk';
import { BackToVehicle } from './BackToVehicle';

const mapCode = codeChunk(() => import('./YardMap'));

/** A browser downloads the map's code when the tab is first opened. */
export function MapScreen(): ReactElement {
  const { code, failure } = useCodeChunk(mapCode);
  if (code) return <code.YardMap />;
  return (
    <ScreenFrame
      title="Map"
      actions={<BackToVehicle />}
      loading
      failure={failure}
      onRetry={mapCode.load}
    />
  );
}

import { useRef, type ReactElement } from 'react';
import { useRadiusEffect } from '@/hooks/location/useRadiusEffect';
import type { RadiusPathProps } from './RadiusPath';

export function RadiusPath({ trace, ...paint }: RadiusPathProps): ReactElement {
  const path = useRef<SVGPathElement>(null);
  useRadiusEffect((km) => path.current?.setAttribute('d', trace(km)));
  return <path ref={path} data-testid="radius-circle" {...paint} />;
}

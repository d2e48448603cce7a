import { useRef, type ReactNode } from 'react';
import { useRadiusEffect } from '@/hooks/useRadiusEffect';
import type { RadiusTextProps } from './RadiusText';

export function RadiusText({ describe }: RadiusTextProps): ReactNode {
  const span = useRef<HTMLSpanElement>(null);
  useRadiusEffect((km) => {
    const words = describe(km);
    if (span.current && span.current.textContent !== words) span.current.textContent = words;
  });
  return <span ref={span} />;
}

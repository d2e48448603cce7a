import { useRef, type ReactNode } from 'react';
import { useRadiusEffect } from '@/hooks/location/useRadiusEffect';
import type { RadiusTextProps } from './RadiusText';

export function RadiusText({ describe }: RadiusTextProps): ReactNode {
  const span = useRef<HTMLSpanElement>(null);
  useRadiusEffect((km) => {
    const words = describe(km);
    // Changing a text node costs less than replacing it.
    const text = span.current?.firstChild ?? span.current?.appendChild(new Text());
    if (text && text.nodeValue !== words) text.nodeValue = words;
  });
  return <span ref={span} />;
}

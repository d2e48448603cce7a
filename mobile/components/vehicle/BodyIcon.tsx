import type { AttributeValue } from '@junkyard/contract';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/ui/usePalette';

type Body = AttributeValue<'body'>;

const HOOD = 'L43 12.5Q45 13 45 15V18Z';
const TALL_HOOD = 'L44 10.5Q46 11 46 13V18Z';

/** Side views facing right, 48 by 24: the outline, then the windows. */
const OUTLINES: Record<Body, string> = {
  Sedan: `M3 18V12L11 11L16 5.5H28L34 11${HOOD}M11 11H34M22 5.5V11`,
  Coupe: `M3 18V12.5L8 11.5Q17 6 24 6.5Q28 7 33 11.5${HOOD}M15 11.5H33`,
  Hatchback: 'M6 18V11.5L11 5H27L33 11L40 12.5Q42 13 42 15V18ZM7 11H33M19 5V11',
  Wagon: `M3 18V11L6 5.5H28L34 11${HOOD}M3 11H34M13 5.5V11M22 5.5V11`,
  Convertible: `M3 18V12.5L10 11.5H33${HOOD}M33 11.5L28 6M18 11.5L17 8`,
  SUV: `M4 18V9.5L6 3H29L34 9.5${TALL_HOOD}M4 9.5H34M14 3V9.5M23 3V9.5`,
  Pickup: `M2 18V10H20V3H30L34.5 9.5${TALL_HOOD}M20 9.5H34.5`,
  Minivan: `M3 18V9Q3.5 4 8 4H28L39 11${HOOD}M3 10.5H38M14 4V10.5M25 4V10.5`,
  Van: 'M3 18V2.5H35L40 9.5L45 11.5V18ZM29 2.5V9.5H40',
};

/** Decoration: the body is also in words. */
export function BodyIcon({ body, width }: { body: Body; width: number }): ReactElement {
  const { brandText, brandTint } = usePalette();
  const pen = { stroke: brandText, strokeWidth: 1.9, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 48 24">
      <Path {...pen} d={OUTLINES[body]} fill="none" strokeLinecap="round" />
      {[13, 35].map((cx) => (
        <Circle {...pen} key={cx} cx={cx} cy={18.5} r={3.8} fill={brandTint} />
      ))}
    </Svg>
  );
}

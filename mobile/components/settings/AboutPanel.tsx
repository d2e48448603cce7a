import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';

const CREDITS = [
  'Places: GeoNames (geonames.org), CC BY 4.0.',
  'Map outlines: the US Census Bureau and Natural Earth, public domain.',
  'Vehicle names and VIN facts: the vPIC database of the US National Highway Traffic Safety Administration.',
  'Generations, related vehicles and drive rules were written by an AI model. Always check that a part fits.',
];

export function AboutPanel(): ReactElement {
  return (
    <Panel title="About">
      <AppText>
        Junkyard Parts Search is independent, and is not affiliated with any salvage yard operator.
        A listed car may already be stripped or gone, so call before a long drive.
      </AppText>
      <AppText variant="label" color="inkSoft" heading={3}>
        Data credits
      </AppText>
      {CREDITS.map((credit) => (
        <AppText key={credit} variant="note" color="inkMuted">
          {credit}
        </AppText>
      ))}
    </Panel>
  );
}

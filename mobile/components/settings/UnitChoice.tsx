import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { changeSettings } from '@/store/settings/settingsStore';

const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
] as const;

export function UnitChoice(): ReactElement {
  return (
    <ChoiceGroup
      label="Distance unit"
      choices={UNITS}
      value={useDistanceUnit()}
      onChange={(unit) => changeSettings({ unit })}
    />
  );
}

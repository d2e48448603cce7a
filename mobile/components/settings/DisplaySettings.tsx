import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Panel } from '@/components/ui/Panel';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { changeSettings, useSettingsStore } from '@/store/settingsStore';

const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometres' },
] as const;

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySettings(): ReactElement {
  return (
    <Panel title="Display">
      <ChoiceGroup
        label="Distance unit"
        choices={UNITS}
        value={useDistanceUnit()}
        onChange={(unit) => changeSettings({ unit })}
      />
      <ChoiceGroup
        label="Theme"
        choices={THEMES}
        value={useSettingsStore((settings) => settings.theme)}
        onChange={(theme) => changeSettings({ theme })}
      />
    </Panel>
  );
}

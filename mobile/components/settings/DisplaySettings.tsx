import type { ReactElement } from 'react';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Panel } from '@/components/ui/Panel';
import { changeSettings, useSettingsStore } from '@/store/settings/settingsStore';
import { UnitChoice } from './UnitChoice';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySettings(): ReactElement {
  return (
    <Panel title="Display">
      <UnitChoice />
      <ChoiceGroup
        label="Theme"
        choices={THEMES}
        value={useSettingsStore((settings) => settings.theme)}
        onChange={(theme) => changeSettings({ theme })}
      />
    </Panel>
  );
}

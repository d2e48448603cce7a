import { getLocales } from 'expo-localization';
import { useSettingsStore } from '@/store/settings/settingsStore';
import { unitOfRegion, type DistanceUnit } from '@/utils/location/units';

let regionUnit: DistanceUnit | undefined;

export function useDistanceUnit(): DistanceUnit {
  regionUnit ??= unitOfRegion(getLocales()[0].regionCode);
  return useSettingsStore((settings) => settings.unit) ?? regionUnit;
}

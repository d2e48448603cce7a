import { useColorScheme } from 'react-native';
import { useSettingsStore } from '@/store/settingsStore';
import type { Scheme } from './usePalette';

export function useChosenScheme(): Scheme {
  const system = useColorScheme();
  const theme = useSettingsStore((settings) => settings.theme);
  if (theme !== 'system') return theme;
  return system === 'dark' ? 'dark' : 'light';
}

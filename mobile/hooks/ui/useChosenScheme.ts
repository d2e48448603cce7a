import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useSettingsStore } from '@/store/settings/settingsStore';
import type { Scheme } from './usePalette';

export function useChosenScheme(): Scheme {
  const system = useColorScheme();
  const theme = useSettingsStore((settings) => settings.theme);
  // The keyboard, the share sheet and system dialogs follow the native setting, not the palette.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);
  if (theme !== 'system') return theme;
  return system === 'dark' ? 'dark' : 'light';
}

import * as z from '@junkyard/contract/zod';
import { createStoredStore } from '@/store/persistence';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** Null follows the phone's region. */
  unit: z.nullable(z.enum(['mi', 'km'])),
});
export type AppSettings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createStoredStore<AppSettings>({
  key: 'settings',
  label: 'settings',
  schema: settingsSchema,
  initial: { theme: 'system', unit: null },
});

export function changeSettings(change: Partial<AppSettings>): void {
  void useSettingsStore.update(() => change);
}

import type { ComponentType } from 'react';
import { NativeModules } from 'react-native';
import type { CanvasProps } from './canvas';

/**
 * Null where Mapbox cannot run: the library throws on import without its native code (Expo Go),
 * and crashes Android without a token.
 */
export async function loadMapbox(): Promise<ComponentType<CanvasProps> | null> {
  const token: unknown = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (typeof token !== 'string' || token === '' || !NativeModules.RNMBXModule) return null;
  const { setAccessToken, setTelemetryEnabled } = await import('@rnmapbox/maps');
  await setAccessToken(token);
  setTelemetryEnabled(false);
  return (await import('./MapboxCanvas')).MapboxCanvas;
}

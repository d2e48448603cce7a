/* eslint-disable @typescript-eslint/no-require-imports -- A phone has one bundle, and `require` keeps a module from running until it is needed. */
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
  const mapbox = require('@rnmapbox/maps') as typeof import('@rnmapbox/maps');
  await mapbox.setAccessToken(token);
  mapbox.setTelemetryEnabled(false);
  return (require('./MapboxCanvas') as typeof import('./MapboxCanvas')).MapboxCanvas;
}

export function loadOutlineMap(): Promise<ComponentType<CanvasProps>> {
  const outline = require('./outline/OutlineCanvas') as typeof import('./outline/OutlineCanvas');
  return Promise.resolve(outline.OutlineCanvas);
}

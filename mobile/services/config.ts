import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { bundleHost } from './bundleHost';

const DEVELOPMENT_PORT = String(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080);

/**
 * `EXPO_PUBLIC_API_URL` when set. Otherwise the packaged web app uses its own origin, and in
 * development the server is taken to run on the computer that serves the bundle.
 */
export function apiAddress(): string {
  const configured: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configured === 'string' && configured !== '') return configured;
  if (Platform.OS === 'web' && !__DEV__) return '';
  return `http://${bundleHost() ?? 'localhost'}:${DEVELOPMENT_PORT}`;
}

/** Whoever runs a `local` build also runs its server, and can act on the address that failed. */
export function addressToShow(): string | undefined {
  return (Constants.expoConfig?.extra?.profile === 'local' && apiAddress()) || undefined;
}

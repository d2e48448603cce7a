import Constants from 'expo-constants';
import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface SourceCode extends TurboModule {
  getConstants: () => { scriptURL: string | null };
}

const HOST = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/;

/** The computer that serves the app's code; undefined when the code is built in. */
export function bundleHost(): string | undefined {
  // Only Expo Go has `hostUri`. A debug build knows just the address of its bundle.
  const hostUri = Constants.expoConfig?.hostUri;
  const url = hostUri
    ? `http://${hostUri}`
    : TurboModuleRegistry.get<SourceCode>('SourceCode')?.getConstants().scriptURL;
  return HOST.exec(url ?? '')?.[1];
}

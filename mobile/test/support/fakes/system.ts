import { createHash, randomUUID } from 'node:crypto';
import { phone, phoneListeners } from './phone';

let probing = true;

function connection() {
  if (probing) throw new Error("NetInfo's probe of a third party is still on");
  const type = phone.online ? phone.networkType : 'none';
  // With its probe off, NetInfo always says that the internet is unreachable.
  return { type, isConnected: type !== 'none' && type !== 'unknown', isInternetReachable: false };
}

export function reportConnection() {
  phoneListeners.connection.forEach((listener) => listener(connection()));
}

export const netInfoModule = {
  __esModule: true,
  NetInfoStateType: { none: 'none' },
  default: {
    configure({ reachabilityShouldRun = () => true }) {
      probing = reachabilityShouldRun();
    },
    fetch: async () => connection(),
    async refresh() {
      reportConnection();
      return connection();
    },
    addEventListener(listener: (state: unknown) => void) {
      phoneListeners.connection.add(listener);
      listener(connection());
      return () => phoneListeners.connection.delete(listener);
    },
  },
};

export const cryptoModule = {
  randomUUID: () => randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),
};

export const applicationModule = {
  getAndroidId() {
    if (process.env.EXPO_OS !== 'android') throw new Error('androidId is not available on ios');
    return phone.androidId;
  },
};

export const localizationModule = {
  getLocales: () => [
    { languageTag: `en-${phone.region}`, regionCode: phone.region, measurementSystem: null },
  ],
};

export const clipboardModule = {
  async setStringAsync(text: string) {
    phone.clipboard = text;
    return true;
  },
};

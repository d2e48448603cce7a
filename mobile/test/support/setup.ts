import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { resetBackgroundTasks } from './fakes/backgroundTasks';
import { resetGps } from './fakes/location';
import { resetNotifications } from './fakes/notifications';
import { phoneListeners, resetPhone } from './fakes/phone';
import './timers';

jest.mock(
  '@react-native-async-storage/async-storage',
  () => require('./fakes/storage').asyncStorageModule,
);
jest.mock('expo/src/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/src/environment/ExpoGo'),
  isRunningInExpoGo: () => require('./fakes/phone').phone.inExpoGo,
}));
jest.mock('expo-secure-store', () => require('./fakes/storage').secureStoreModule);
jest.mock('@react-native-community/netinfo', () => require('./fakes/system').netInfoModule);
jest.mock('expo-crypto', () => require('./fakes/system').cryptoModule);
jest.mock('expo-application', () => require('./fakes/system').applicationModule);
jest.mock('expo-localization', () => require('./fakes/system').localizationModule);
jest.mock('expo-location', () => require('./fakes/location').locationModule);
jest.mock('expo-notifications', () => require('./fakes/notifications').notificationsModule);
jest.mock('expo-task-manager', () => require('./fakes/backgroundTasks').taskManagerModule);
jest.mock('expo-background-task', () => require('./fakes/backgroundTasks').backgroundTaskModule);
jest.mock('expo-clipboard', () => require('./fakes/system').clipboardModule);

// The preset's XMLHttpRequest answers nothing, so requests go through Node's own client.
jest.mock('axios', () => {
  const axios = jest.requireActual('../../../node_modules/axios/dist/node/axios.cjs');
  Object.assign(axios.defaults, { adapter: 'http', proxy: false });
  return axios;
});

// The source that Metro takes: Babel finds no worklets in the compiled gestures.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 100 }),
  };
});

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `junkyard://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

// The real one draws nothing until its font has loaded.
jest.mock('@expo/vector-icons/Ionicons', () => ({ __esModule: true, default: 'Ionicons' }));

Object.assign(AppState, {
  currentState: 'active',
  addEventListener(type: string, listener: (state: string) => void) {
    if (type === 'change') phoneListeners.appState.add(listener);
    return { remove: () => phoneListeners.appState.delete(listener) };
  },
});

configure({ asyncUtilTimeout: 15_000 });

// Replies from a real server arrive when they will, not inside act().
const reportError = console.error;
console.error = (message, ...details) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) {
    reportError(message, ...details);
  }
};

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
  resetGps();
  resetNotifications();
  resetBackgroundTasks();
});

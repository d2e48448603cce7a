import { screen } from '@testing-library/react-native';
import { press } from '../support/actions';
import { launchApp } from '../support/app';

const mockBuild = { expoConfig: {} };
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const constants = Object.create(actual.default, {
    expoConfig: { get: () => mockBuild?.expoConfig },
  });
  return { ...actual, __esModule: true, default: constants };
});

function addressWith(expoConfig, scriptURL) {
  mockBuild.expoConfig = expoConfig;
  const { SourceCode } = require('react-native').NativeModules;
  SourceCode.getConstants = () => ({ scriptURL });
  return require('@/services/config').apiAddress();
}

beforeEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test.each([
  ['Expo Go', { hostUri: '192.0.2.7:8081' }, 'file:///cached.bundle', '192.0.2.7'],
  ['a debug build', {}, 'http://192.0.2.8:8081/index.bundle?platform=ios', '192.0.2.8'],
  ['a debug build over IPv6', {}, 'http://[2001:db8::8]:8081/index.bundle', '[2001:db8::8]'],
  ['a release build', {}, 'assets://index.android.bundle', 'localhost'],
])('%s looks for the server where its code comes from', (_, expoConfig, scriptURL, host) => {
  expect(addressWith(expoConfig, scriptURL)).toBe(`http://${host}:8080`);
});

test.each([
  ['local', 1],
  ['store', 0],
])('a %s build names the address that did not answer %i times', async (profile, times) => {
  mockBuild.expoConfig = { extra: { profile } };
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:1';
  await launchApp();
  await press('Search');
  await screen.findByText("You're offline");
  expect(screen.queryAllByText(/No answer from http:\/\/127.0.0.1:1\./)).toHaveLength(times);
});

import NetInfo from '@react-native-community/netinfo';
import { isDeviceOffline } from '@/services/connection';

test('a cached "offline" is checked again before a request is refused', async () => {
  jest.spyOn(NetInfo, 'fetch').mockResolvedValueOnce({ type: 'none', isConnected: false });
  expect(await isDeviceOffline()).toBe(false);
});

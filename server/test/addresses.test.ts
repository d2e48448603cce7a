import { expect, it } from 'vitest';
import { localUrl, networkUrls } from '../src/addresses';

const INTERFACES = {
  lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
  wifi: [
    { address: '192.0.2.7', family: 'IPv4', internal: false },
    { address: 'fe80::1', family: 'IPv6', internal: false },
  ],
};

it.each([
  ['127.0.0.1', 'http://127.0.0.1:80', []],
  ['0.0.0.0', 'http://127.0.0.1:80', ['http://192.0.2.7:80']],
  ['::', 'http://[::1]:80', ['http://192.0.2.7:80']],
  ['192.0.2.7', 'http://192.0.2.7:80', ['http://192.0.2.7:80']],
])('a server on %s is at %s here, and at %j for a phone', (address, local, network) => {
  expect(localUrl({ address, port: 80 })).toBe(local);
  expect(networkUrls({ address, port: 80 }, INTERFACES)).toEqual(network);
});

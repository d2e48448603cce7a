import type { AddressInfo } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

const LOOPBACK_OF_WILDCARD: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };

const urlAt = (host: string, port: number): string =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Where this computer reaches the server. */
export function localUrl({ address, port }: AddressInfo): string {
  return urlAt(LOOPBACK_OF_WILDCARD[address] ?? address, port);
}

/** Where a phone on the same network reaches it. */
export function networkUrls(
  { address, port }: AddressInfo,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string[] {
  const isWildcard = address in LOOPBACK_OF_WILDCARD;
  return Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .filter(
      (own) => !own.internal && (isWildcard ? own.family === 'IPv4' : own.address === address),
    )
    .map((own) => urlAt(own.address, port));
}

import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import proxyAddr from '@fastify/proxy-addr';

/** Whether to believe the X-Forwarded headers set by `address`. The direct peer has `hopIndex` 0. */
export type ProxyTrust = (address: string, hopIndex: number) => boolean;

/**
 * Parses `true` (the nearest proxy), a hop count, or a list of addresses, subnets and range names
 * such as `loopback`. Returns undefined for `false` and `0`, and throws for anything else.
 */
export function parseProxyTrust(setting: string): ProxyTrust | undefined {
  const value = setting.trim().toLowerCase();
  if (value === 'false' || value === '0') return undefined;
  if (value === 'true' || /^\d+$/.test(value)) {
    // Trusting every hop would let a client choose its own address in X-Forwarded-For.
    const hopCount = value === 'true' ? 1 : Number(value);
    return (_address, hopIndex) => hopIndex < hopCount;
  }
  return proxyAddr.compile(value.replace('localhost', 'loopback').match(/[^\s,;]+/g) ?? value);
}

/** Whether the client used TLS: to the trusted proxy, or else to this server. */
export function isHttpsRequest(
  { socket, headers }: IncomingMessage,
  trustProxy: ProxyTrust,
): boolean {
  const forwardedProtocols = headers['x-forwarded-proto'];
  if (forwardedProtocols && socket.remoteAddress && trustProxy(socket.remoteAddress, 0)) {
    // The last value is the proxy's own. Some proxies report a WebSocket handshake as "wss".
    return /(^|,)\s*(https|wss)$/i.test(String(forwardedProtocols));
  }
  return socket instanceof TLSSocket;
}

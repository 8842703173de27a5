import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEFAULT_PORTS } from '../default-ports';
import { SetupError } from './setup-error';

export type DevPorts = typeof DEFAULT_PORTS;

export const LOOPBACK = '127.0.0.1';

export function getDevPorts(): DevPorts {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset)) {
    throw new SetupError(`PORT_OFFSET must be an integer, but is "${process.env.PORT_OFFSET}"`);
  }
  const { api, app, mailbox, smtp } = DEFAULT_PORTS;
  return { api: api + offset, app: app + offset, mailbox: mailbox + offset, smtp: smtp + offset };
}

async function canListen(port: number, host?: string): Promise<boolean> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function checkPortsFree(ports: DevPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    // On macOS, a listener on all addresses does not conflict with one on the loopback address.
    if ((await canListen(port)) && (await canListen(port, LOOPBACK))) continue;
    const suggestedOffset = ports.api - DEFAULT_PORTS.api + 10;
    throw new SetupError(
      `Port ${port} (${name}) is in use or unavailable. Stop the program that uses it, or move all ports:\n  PORT_OFFSET=${suggestedOffset} npm run dev`,
    );
  }
}

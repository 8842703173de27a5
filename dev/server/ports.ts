import { once } from 'node:events';
import { createServer } from 'node:net';
import { DEFAULT_PORTS } from '../default-ports';
import { SetupError } from './setup-error';

export type DevPorts = typeof DEFAULT_PORTS;

export function getDevPorts(): DevPorts {
  const offset = Number(process.env.PORT_OFFSET ?? 0);
  if (!Number.isInteger(offset))
    throw new SetupError(`PORT_OFFSET must be an integer, but is "${process.env.PORT_OFFSET}"`);
  const { api, app, mailbox, smtp } = DEFAULT_PORTS;
  return { api: api + offset, app: app + offset, mailbox: mailbox + offset, smtp: smtp + offset };
}

export async function assertPortsFree(ports: DevPorts): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that uses it, or move all ports:\n  PORT_OFFSET=10 npm run dev`,
      );
    }
    await once(server.close(), 'close');
  }
}

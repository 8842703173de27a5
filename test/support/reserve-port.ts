import { once } from 'node:events';
import { createServer } from 'node:net';

// Both ranges are below the ports that the system assigns to `listen(0)` and to connections.
const FIRST_PORT = 20_000;
const PORT_COUNT = 5000;

async function tryListening(port: number) {
  const server = createServer().listen(port, '127.0.0.1').unref();
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

/**
 * Returns a free port for a server that needs its URL before it listens. A listener on a second
 * port acts as a lock against other test processes, until this one exits.
 */
export async function reservePort() {
  for (let port = FIRST_PORT; port < FIRST_PORT + PORT_COUNT; port++) {
    const lock = await tryListening(port + PORT_COUNT);
    const probe = lock && (await tryListening(port));
    if (!probe) continue;
    await once(probe.close(), 'close');
    return port;
  }
  throw new Error(`None of the ${PORT_COUNT} ports from ${FIRST_PORT} is free`);
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createApiClient, type ApiClient } from './api-client';
import type { TestServer } from './test-server';
import { DEFAULT_NOW } from './time';

type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

async function startServerProcess({ context, mailbox, clock }: TestServer) {
  const options = { config: context.config, smtpUrl: mailbox.url, now: clock.now() };
  const child = fork(
    new URL('server-process-entry.ts', import.meta.url),
    [JSON.stringify(options)],
    {
      execArgv: ['--import', 'tsx'],
      // A host zone far from every test's building, since no result may depend on it.
      env: { ...process.env, TZ: 'Pacific/Kiritimati' },
    },
  );
  const exit = once(child, 'exit');

  async function readMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (!child.connected) throw new Error(`The server process exited with code ${child.exitCode}`);
    return message;
  }

  const url: string = await readMessage();
  const axiosConfig = { baseURL: url, proxy: false as const };
  return {
    url,
    axiosConfig,
    /** A client that calls this process with the tokens of `user`. */
    createClient: (user: Pick<ApiClient, 'tokens'>) =>
      createApiClient({ axiosConfig }, user.tokens),
    setClock: async (instant: string) => {
      child.send(instant);
      await readMessage();
    },
    close: async () => {
      if (child.connected) child.disconnect();
      await exit;
    },
  };
}

/**
 * A second server, in a process of its own, on the database, files and mailbox of `server`.
 * It also runs queued jobs, so a test that moves the clock must move both.
 */
export function setUpSecondProcess(server: TestServer) {
  const serverProcess = {} as ServerProcess;
  beforeAll(async () => {
    Object.assign(serverProcess, await startServerProcess(server));
  });
  beforeEach(() => serverProcess.setClock(DEFAULT_NOW));
  afterAll(() => serverProcess.close());
  return serverProcess;
}

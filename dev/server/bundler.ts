import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { resolveProjectPath } from './environment';
import { SetupError } from './setup-error';

const POLL_INTERVAL_MS = 500;

export function startBundler(port: number): ChildProcess {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--port', String(port)], {
    cwd: resolveProjectPath('dev'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function fetchPageWhenServed(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Resolves when the web bundle has been compiled, so that the first visit is not a blank page. */
export async function waitForWebBundle(appUrl: string): Promise<void> {
  const html = await fetchPageWhenServed(appUrl);
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  const response = scriptPath ? await fetch(new URL(scriptPath, appUrl)) : null;
  if (!response?.ok) throw new SetupError(`The app failed to compile:\n${await response?.text()}`);
  await response.arrayBuffer();
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { onTestFinished } from 'vitest';
import { waitUntil } from '../../support/wait';

export type Environment = Record<string, string | undefined>;

const OUTPUT_TIMEOUT_MS = 50_000;

const startedScripts: { stop(): Promise<unknown> }[] = [];

/** Runs `npm run <script>` in the project's root, and records its stdout and stderr. */
export function runNpmScript(script: string, environment: Environment) {
  const child = spawn('npm', ['run', '--silent', script], {
    cwd: resolveProjectPath('.'),
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  // "close" follows the exit of every process that inherited the pipes, not only npm's.
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  const startedScript = {
    result,
    getOutput: () => output,
    waitForOutput: (text: string) =>
      waitUntil(
        `the output "${text}"`,
        () => {
          if (output.includes(text)) return true;
          if (child.exitCode !== null) throw new Error(`npm run ${script} exited:\n${output}`);
        },
        OUTPUT_TIMEOUT_MS,
      ),
    stop: (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return result;
    },
  };
  startedScripts.push(startedScript);
  return startedScript;
}

/** Stops the scripts that a failed test or hook has left running. */
export async function stopStartedScripts() {
  await Promise.all(startedScripts.splice(0).map((script) => script.stop()));
}

/** Listens on a free loopback port until the test ends. */
export async function occupyPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return (server.address() as AddressInfo).port;
}

import { spawnSync } from 'node:child_process';
import { resolveProjectPath } from '@lintel/dev/server/environment';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';
import { insertTestUser } from '../support/stored-users';

const server = setUpServer();

function runCommand(...args: string[]) {
  const { databaseUrl, secretKey, dataDirectory } = server.context.config;
  return spawnSync('npm', ['run', '--silent', 'deletions', '--', ...args], {
    cwd: resolveProjectPath('.'),
    encoding: 'utf8',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'https://lintel.example.test',
      SECRET_KEY: secretKey,
      SMTP_URL: server.mailbox.url,
      MAIL_FROM: 'lintel@example.test',
      DATA_DIR: dataDirectory,
      TRUST_PROXY: 'loopback',
    },
  });
}

test('files a request that arrived by letter, and lists it', async () => {
  // The command compares with the system time.
  server.clock.set(new Date());
  const { email } = await insertTestUser(server);

  runCommand('request', email.toUpperCase());
  await server.mailbox.readMail(email, /will be erased/);

  expect(runCommand('list')).toMatchObject({ status: 0, stdout: expect.stringContaining(email) });
});

test('names an address that has no account', () => {
  expect(runCommand('request', 'nobody@example.test')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.test'),
  });
});

test('exits with status 1 when a request is overdue', async () => {
  server.clock.set('2020-01-01T00:00:00Z');
  await (await insertTestUser(server)).call('requestDeletion', {});

  expect(runCommand('list')).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('OVERDUE'),
  });
});

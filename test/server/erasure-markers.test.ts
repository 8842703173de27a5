import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPool, getDatabase } from '@lintel/server/db/connection';
import { createLogger } from '@lintel/server/logging';
import { eraseDueAccounts } from '@lintel/server/workflows/deletion/erase-account';
import { beforeAll, describe, expect, test } from 'vitest';
import { DEFAULT_ERASE_AT, downloadExport, isUserStored } from '../support/deletion';
import { setUpServer } from '../support/set-up-server';
import { createMarkedPerson, readStoredData, type MarkedPerson } from './markers/marked-person';

// Each domain adds its fields in ./markers. The groups below are stages, and run in order.

const server = setUpServer();
const ALL_RETENTIONS = ['hidden', 'erased', 'message', 'kept'] as const;

// Only erasure sees the later time, so that no expiry job can remove what it has missed.
const erasureClock = { now: () => new Date(DEFAULT_ERASE_AT) };

let subject: MarkedPerson;
let subjectWithoutMessages: MarkedPerson;
let bystander: MarkedPerson;
let bystanderExport: string;

async function readExport({ person }: MarkedPerson) {
  return Object.entries(await downloadExport(person)).join('\n');
}

/** Repeats erasure until `isDone`, with a failure one statement later in each run. */
async function runFailingErasures(isDone: () => Promise<boolean>) {
  const logger = createLogger('silent');
  const pool = createPool(server.context.config.databaseUrl, 1, logger);
  let failingIndex = 0;
  let statementIndex = 0;
  pool.on('connect', (client) => {
    const runQuery = client.query.bind(client);
    client.query = (...args) => {
      if (statementIndex++ === failingIndex) throw new Error('Injected failure');
      return runQuery(...args);
    };
  });

  const context = { ...server.context, pool, db: getDatabase(pool), logger, clock: erasureClock };
  for (; !(await isDone()); failingIndex++) {
    statementIndex = 0;
    await eraseDueAccounts(context).catch(() => {});
  }
  await pool.end();
  return { runCount: failingIndex };
}

beforeAll(async () => {
  [subject, subjectWithoutMessages, bystander] = await Promise.all(
    [1, 2, 3].map(() => createMarkedPerson(server)),
  );
  await server.waitForJobs();
  bystanderExport = await readExport(bystander);
});

describe('before the request', () => {
  test('the scan finds every marker', async () => {
    expect(subject.findFields(await readStoredData(server))).toEqual(
      subject.listFields(...ALL_RETENTIONS),
    );
  });

  test('other members see the name and the photo', async () => {
    expect(subject.findFields(await subject.readAsOthers())).toEqual(
      expect.arrayContaining(['display name', 'profile photo']),
    );
  });

  test("an export holds nobody else's markers", () => {
    expect(subject.findFields(bystanderExport)).toEqual([]);
  });

  test("an export holds the person's own text and photos", () => {
    expect(bystander.findFields(bystanderExport)).toEqual(
      expect.arrayContaining(bystander.listFields('hidden', 'message')),
    );
  });
});

describe('after the request', () => {
  beforeAll(async () => {
    await subject.person.call('requestDeletion', {});
    await server.waitForJobs();
  });

  test('other members see no hidden marker', async () => {
    const visibleFields = subject.findFields(await subject.readAsOthers());

    expect(subject.listFields('hidden').filter((field) => visibleFields.includes(field))).toEqual(
      [],
    );
  });
});

describe('after erasure', () => {
  beforeAll(async () => {
    await eraseDueAccounts({ ...server.context, clock: erasureClock });
    await server.waitForJobs();
  });

  test('the database, the files and the log hold only what is kept', async () => {
    expect(subject.findFields(await readStoredData(server))).toEqual(
      subject.listFields('message', 'kept'),
    );
  });

  test('other members see only what is kept', async () => {
    const visibleFields = subject.findFields(await subject.readAsOthers());

    expect(subject.listFields('message', 'kept')).toEqual(expect.arrayContaining(visibleFields));
  });

  test('the ledger holds only the user id', async () => {
    const { ledgerDirectory } = server.context.config;
    const fileNames = await readdir(ledgerDirectory);
    const contents = await Promise.all(
      fileNames.map((name) => readFile(join(ledgerDirectory, name))),
    );

    expect(subject.findFields(contents.join('\n'))).toEqual(['user id']);
  });
});

describe('after an erasure of messages too, which failed once at each of its statements', () => {
  let storedData: string;

  beforeAll(async () => {
    const { person } = subjectWithoutMessages;
    await person.call('requestDeletion', { eraseMessages: true });
    await server.waitForJobs();
    const { runCount } = await runFailingErasures(
      async () => !(await isUserStored(server, person)),
    );
    expect(runCount).toBeGreaterThan(30);
    await server.waitForJobs();
    storedData = await readStoredData(server);
  });

  test('the database, the files and the log hold only what is kept', () => {
    expect(subjectWithoutMessages.findFields(storedData)).toEqual(
      subjectWithoutMessages.listFields('kept'),
    );
  });

  test('the person has one receipt', () => {
    const receipts = server.mailbox.messages.filter(
      (mail) =>
        mail.to === subjectWithoutMessages.person.email && /has been erased/.test(mail.subject),
    );

    expect(receipts).toHaveLength(1);
  });

  test("a bystander's markers are all still stored", () => {
    expect(bystander.findFields(storedData)).toEqual(bystander.listFields(...ALL_RETENTIONS));
  });

  test("a bystander's export is unchanged", async () => {
    expect(await readExport(bystander)).toBe(bystanderExport);
  });
});

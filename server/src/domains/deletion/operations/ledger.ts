import { existsSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { deletionOptionsSchema } from '@lintel/core/contract/deletion';
import { idSchema, instantSchema } from '@lintel/core/contract/schemas';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import type { DeletionRequestRow } from '../tables';

// The ledger outlives a restored backup. It has one file per person, `<user id>.json`, and
// writers hold that person's row lock, so it needs no locking of its own.

const FILE_EXTENSION = '.json';

const ledgerEntrySchema = z.object({
  event: z.enum(['requested', 'cancelled', 'erased']),
  recordedAt: instantSchema,
  request: deletionOptionsSchema.extend({
    id: idSchema,
    userId: idSchema,
    requestedAt: instantSchema,
    eraseAt: instantSchema,
  }),
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

type LedgerContext = Pick<ServerContext, 'config' | 'clock'>;

function getLedgerPath({ config }: LedgerContext, userId: string): string {
  return join(config.ledgerDirectory, userId + FILE_EXTENSION);
}

/** After a crash, `path` has either its old or its new content. */
async function replaceFile(directory: string, path: string, content: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await writeFile(`${path}.tmp`, content, { flush: true });
  await rename(`${path}.tmp`, path);
  const directoryHandle = await open(directory);
  await directoryHandle.sync().finally(() => directoryHandle.close());
}

export async function listLedgerUserIds({ config }: LedgerContext): Promise<string[]> {
  if (!existsSync(config.ledgerDirectory)) return [];
  return (await readdir(config.ledgerDirectory))
    .map((fileName) => basename(fileName, FILE_EXTENSION))
    .filter((name) => idSchema.safeParse(name).success);
}

/** Returns the user's entries, oldest first. */
export async function readLedger(context: LedgerContext, userId: string): Promise<LedgerEntry[]> {
  const path = getLedgerPath(context, userId);
  if (!existsSync(path)) return [];
  return z.array(ledgerEntrySchema).parse(JSON.parse(await readFile(path, 'utf8')));
}

export async function appendToLedger(
  context: LedgerContext,
  event: LedgerEntry['event'],
  request: DeletionRequestRow,
): Promise<void> {
  const entries = await readLedger(context, request.userId);
  entries.push({ event, recordedAt: context.clock.now(), request });
  await replaceFile(
    context.config.ledgerDirectory,
    getLedgerPath(context, request.userId),
    `${JSON.stringify(entries, null, 2)}\n`,
  );
}

/** Appends `request` unless the ledger already has it, with the same or an earlier `eraseAt`. */
export async function recordRequest(
  context: LedgerContext,
  request: DeletionRequestRow,
): Promise<void> {
  const entries = await readLedger(context, request.userId);
  const isRecorded = entries.some(
    (entry) => entry.request.id === request.id && entry.request.eraseAt <= request.eraseAt,
  );
  if (!isRecorded) await appendToLedger(context, 'requested', request);
}

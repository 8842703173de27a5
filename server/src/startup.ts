// The steps of the release start that can fail because of a setting. Each failure names it.
import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './db/migrate';
import { SettingsError } from './settings';

export async function prepareDirectory(settingName: string, directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(join(directory, '.write-check-')));
  } catch (cause) {
    throw new SettingsError(`${settingName} must be a writable directory`, { cause });
  }
}

export async function prepareDatabase(
  databaseUrl: string,
  migrationsDirectory: string,
): Promise<void> {
  try {
    await migrateDatabase(databaseUrl, migrationsDirectory);
  } catch (cause) {
    throw new SettingsError('DATABASE_URL must name a reachable database that can be migrated', {
      cause,
    });
  }
}

/** Returns the address at which the server listens. */
export async function startListening(
  http: FastifyInstance,
  host: string,
  port: number,
): Promise<string> {
  // A plugin's failure must not be reported as a bad address.
  await http.ready();
  try {
    return await http.listen({ host, port });
  } catch (cause) {
    throw new SettingsError('HOST and PORT must be a free address of this machine', { cause });
  }
}

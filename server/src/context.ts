import type { SocketEventName, SocketEvents } from '@lintel/core/contract/api';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Audience } from './socket/audience';

export type Database = NodePgDatabase;

/** The server's only source of the current time. */
export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export interface ServerConfig {
  databaseUrl: string;
  /** The origin at which clients reach the API, without a trailing slash. */
  publicUrl: string;
  /** The base URL of the web app, without a trailing slash. Only its origin may use cookies. */
  appUrl: string;
  secretKey: string;
  dataDirectory: string;
  ledgerDirectory: string;
}

/** `message:new` is published as an id; the process that delivers it loads the message. */
export type PublishEvent = <Name extends SocketEventName>(
  audience: Audience,
  name: Name,
  payload: Name extends 'message:new' ? { id: string } : SocketEvents[Name],
) => void;

/** The dependencies of every handler, job and operation. */
export interface ServerContext {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pool: Pool;
  db: Database;
  /** Payloads pass through PostgreSQL to other processes, so they hold ids and times only. */
  publishEvent: PublishEvent;
}

/**
 * The context inside a database transaction: `db` is the transaction's connection, and events are
 * published after the commit. It has no `pool`, because waiting for a second connection while
 * holding one can exhaust the pool.
 */
export interface Transaction extends Omit<ServerContext, 'pool' | 'mailer'> {
  isTransaction: true;
}

/** A transaction that holds the lock of each building it changes; see `runLockedTransaction`. */
export interface BuildingTransaction extends Transaction {
  holdsBuildingLock: true;
}

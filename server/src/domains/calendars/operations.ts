import type { HandlerResult } from '@lintel/core/contract/api';
import { calendarEndpoints } from '@lintel/core/contract/calendars';
import { splitInput } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import type { FileResponse } from '@lintel/core/contract/schemas';
import { addElapsedDays } from '@lintel/core/rules/time-ranges';
import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { ServerContext, Transaction } from '../../context';
import { generateToken, hashToken } from '../../crypto';
import { consumeProcessRateLimit, type RateLimit } from '../../rate-limits/counters';
import { sessions } from '../accounts/tables';
import { findOwnEntry, listOwnEntries } from './queries/entries';
import { findFeedByTokenHash, upsertFeed } from './queries/feeds';
import { renderCalendar } from './render-calendar';

const FEED_HISTORY_DAYS = 30;

/** Allows ten devices that each poll once a minute. */
export const READS_PER_FEED: RateLimit = {
  name: 'feed_reads',
  maxAttempts: 600,
  windowSeconds: secondsInHour,
};

export async function exportBookingCalendar(
  { db, config }: ServerContext,
  caller: MemberCaller,
  { bookingId }: { bookingId: string },
): Promise<FileResponse> {
  const entry = await findOwnEntry(db, caller, bookingId);
  if (!entry) throw new ApiError('not_found', `The caller has no booking ${bookingId}`);
  return { ...renderCalendar([entry], config.appUrl), filename: 'booking.ics' };
}

export async function createFeed(
  { db, clock, config }: Transaction,
  { userId, buildingId, sessionId }: MemberCaller,
): Promise<HandlerResult<'createCalendarFeed'>> {
  // With the session locked, a concurrent `revokeAllAccess` waits and then deletes this feed too.
  const [session] = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (!session) throw new ApiError('signed_out', 'The session ended during the request');

  const token = generateToken();
  const createdAt = clock.now();
  await upsertFeed(db, { userId, buildingId, tokenHash: hashToken(token), createdAt });
  const { url: path } = splitInput(calendarEndpoints.readCalendarFeed, { token });
  return { url: config.publicUrl + path, createdAt };
}

export async function readFeed(
  { db, clock, config }: ServerContext,
  token: string,
): Promise<FileResponse> {
  const feed = await findFeedByTokenHash(db, hashToken(token));
  if (!feed) throw new ApiError('not_found', 'The feed token is unknown or revoked');
  consumeProcessRateLimit(clock, READS_PER_FEED, feed.tokenHash);

  const earliestStart = addElapsedDays(clock.now(), -FEED_HISTORY_DAYS);
  const entries = await listOwnEntries(db, feed, earliestStart);
  return renderCalendar(entries, config.appUrl, `${feed.buildingName} bookings`);
}

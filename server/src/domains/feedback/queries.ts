import type { HandlerResult, ParsedInput } from '@lintel/core/contract/api';
import type {
  FeedbackComment,
  FeedbackTopic,
  TopicSummary,
  ZoneFilter,
} from '@lintel/core/contract/feedback';
import { idSchema, type Page } from '@lintel/core/contract/schemas';
import { getLocalDate } from '@lintel/core/rules/building-time';
import {
  computeAverageRating,
  getSummaryStart,
  TREND_WEEK_COUNT,
} from '@lintel/core/rules/ratings';
import { addElapsedDays } from '@lintel/core/rules/time-ranges';
import { daysInWeek } from 'date-fns/constants';
import { and, count, desc, eq, gt, gte, isNotNull, max, sql, sum, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../context';
import { requireFirstRow } from '../../db/errors';
import {
  createPage,
  decodeCursor,
  getPageValues,
  matchNextRows,
  textCursorSchema,
} from '../../db/pagination';
import { feedback } from './tables';

const ratingTotals = { count: count(), total: sum(feedback.rating).mapWith(Number) };

/** It omits the sort value, which would disclose a comment's time of day. */
const commentCursorSchema = z.tuple([idSchema]);

function matchZoneFilter({ zoneId, topic }: Pick<ZoneFilter, 'zoneId' | 'topic'>): SQL | undefined {
  return and(eq(feedback.zoneId, zoneId), topic && eq(feedback.topic, topic));
}

export async function findLastRatingTime(
  db: Database,
  userId: string,
  subject: { zoneId: string; topic: FeedbackTopic },
): Promise<Date | null> {
  const rows = await db
    .select({ lastRatedAt: max(feedback.createdAt) })
    .from(feedback)
    .where(and(eq(feedback.userId, userId), matchZoneFilter(subject)));
  return requireFirstRow(rows).lastRatedAt;
}

export async function getFeedbackSummary(
  db: Database,
  now: Date,
  { buildingId, cursor, limit }: ParsedInput<'getFeedbackSummary'>,
): Promise<Page<TopicSummary>> {
  const groupColumns = [feedback.topic, feedback.zoneId];
  const page = getPageValues({ cursor, limit }, textCursorSchema);
  const rows = await db
    .select({
      zoneId: feedback.zoneId,
      topic: feedback.topic,
      commentCount: count(feedback.comment),
      ...ratingTotals,
    })
    .from(feedback)
    .where(
      and(
        eq(feedback.buildingId, buildingId),
        gt(feedback.createdAt, getSummaryStart(now)),
        matchNextRows(groupColumns, 'ascending', page),
      ),
    )
    .groupBy(...groupColumns)
    .orderBy(...groupColumns)
    .limit(page.rowLimit);
  const summaries = rows.map(({ total, ...row }) => ({
    ...row,
    average: computeAverageRating(total, row.count),
  }));
  return createPage(summaries, limit, ({ topic, zoneId }) => [topic, zoneId]);
}

export async function getFeedbackTrend(
  db: Database,
  now: Date,
  filter: ZoneFilter,
): Promise<HandlerResult<'getFeedbackTrend'>> {
  const trendStart = addElapsedDays(now, -TREND_WEEK_COUNT * daysInWeek);
  const weekStarts = Array.from({ length: TREND_WEEK_COUNT }, (_, index) =>
    addElapsedDays(trendStart, index * daysInWeek),
  );
  const weekIndex =
    sql<number>`width_bucket(${feedback.createdAt}, ${sql.param(weekStarts)}::timestamptz[]) - 1`.as(
      'week_index',
    );
  const rows = await db
    .select({ weekIndex, ...ratingTotals })
    .from(feedback)
    .where(and(matchZoneFilter(filter), gte(feedback.createdAt, trendStart)))
    .groupBy((fields) => fields.weekIndex);

  const weeks = weekStarts.map((start, index) => {
    const totals = rows.find((row) => row.weekIndex === index) ?? { count: 0, total: 0 };
    return {
      start,
      count: totals.count,
      average: computeAverageRating(totals.total, totals.count),
    };
  });
  return { weeks };
}

function matchOlderFeedback(db: Database, feedbackId: string): SQL {
  const sortKey = db
    .select({ createdAt: feedback.createdAt, id: feedback.id })
    .from(feedback)
    .where(eq(feedback.id, feedbackId));
  return sql`(${feedback.createdAt}, ${feedback.id}) < ${sortKey}`;
}

export async function listFeedbackComments(
  db: Database,
  { now, timezone }: { now: Date; timezone: string },
  { cursor, limit, ...filter }: ParsedInput<'listFeedbackComments'>,
): Promise<Page<FeedbackComment>> {
  const [lastId] = decodeCursor(cursor, commentCursorSchema) ?? [];
  const rows = await db
    .select({
      id: feedback.id,
      topic: feedback.topic,
      rating: feedback.rating,
      comment: sql<string>`${feedback.comment}`,
      createdAt: feedback.createdAt,
    })
    .from(feedback)
    .where(
      and(
        matchZoneFilter(filter),
        isNotNull(feedback.comment),
        gt(feedback.createdAt, getSummaryStart(now)),
        lastId ? matchOlderFeedback(db, lastId) : undefined,
      ),
    )
    .orderBy(desc(feedback.createdAt), desc(feedback.id))
    .limit(limit + 1);
  const comments = rows.map(({ createdAt, ...row }) => ({
    ...row,
    date: getLocalDate(createdAt, timezone),
  }));
  return createPage(comments, limit, ({ id }) => [id]);
}

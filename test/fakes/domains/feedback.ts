import { randomUUID } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import type { feedbackEndpoints, FeedbackRecord } from '@lintel/core/contract/feedback';
import {
  computeAverageRating,
  getRemainingCooldownSeconds,
  getSummaryStart,
} from '@lintel/core/rules/ratings';
import { defineState, type FakeHandlers } from '../context';
import { createPage } from '../pagination';

const getFeedback = defineState((): FeedbackRecord[] => []);

function summarizeGroup(group: FeedbackRecord[]) {
  const { zoneId, topic } = group[0]!;
  const total = group.reduce((sum, { rating }) => sum + rating, 0);
  return {
    zoneId,
    topic,
    count: group.length,
    average: computeAverageRating(total, group.length),
    commentCount: group.filter(({ comment }) => comment).length,
  };
}

export const fakeFeedbackHandlers: FakeHandlers<typeof feedbackEndpoints> = {
  createFeedback: (context, { buildingId, userId }, { id = randomUUID(), comment, ...fields }) => {
    const now = context.clock.now();
    const previous = getFeedback(context).findLast(
      (other) =>
        other.userId === userId && other.zoneId === fields.zoneId && other.topic === fields.topic,
    );
    if (previous?.id === id) return previous;
    const retryAfterSeconds = previous ? getRemainingCooldownSeconds(previous.createdAt, now) : 0;
    if (retryAfterSeconds > 0) {
      throw new ApiError('try_later', `Zone ${fields.zoneId} was rated less than an hour ago`, {
        retryAfterSeconds,
      });
    }

    const record = { ...fields, id, userId, comment: comment || null, createdAt: now };
    getFeedback(context).push(record);
    context.publishEvent({ buildingId, managersOnly: true }, 'feedback:changed', { buildingId });
    return record;
  },

  getFeedbackSummary: (context, { buildingId }, page) => {
    const start = getSummaryStart(context.clock.now());
    const records = getFeedback(context).filter(
      (record) => record.buildingId === buildingId && record.createdAt > start,
    );
    const groups = new Map<string, FeedbackRecord[]>();
    for (const record of records) {
      const key = `${record.zoneId}:${record.topic}`;
      groups.set(key, [...(groups.get(key) ?? []), record]);
    }
    return createPage([...groups.values()].map(summarizeGroup), page);
  },
};

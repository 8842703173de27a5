import { z } from 'zod';
import { MAX_RATING } from '../rules/ratings';
import type { EndpointTable } from './endpoint';
import {
  buildingScopeSchema,
  createPageSchema,
  createTextSchema,
  fullPageFields,
  idSchema,
  instantSchema,
  pageFields,
} from './schemas';

export const FEEDBACK_TOPICS = ['temperature', 'cleanliness', 'noise', 'light', 'other'] as const;
export const feedbackTopicSchema = z.enum(FEEDBACK_TOPICS);
export type FeedbackTopic = z.infer<typeof feedbackTopicSchema>;

const ratingSchema = z.int().min(1).max(MAX_RATING);

/** Null when there are too few ratings. */
const averageSchema = z.number().nullable();

export const feedbackFieldsSchema = z.object({
  zoneId: idSchema,
  topic: feedbackTopicSchema,
  rating: ratingSchema,
  comment: createTextSchema(300).nullish(),
});

const feedbackSchema = feedbackFieldsSchema.extend({
  id: idSchema,
  buildingId: idSchema,
  userId: idSchema,
  comment: z.string().nullable(),
  createdAt: instantSchema,
});
export type FeedbackRecord = z.output<typeof feedbackSchema>;

const topicSummarySchema = z.object({
  zoneId: idSchema,
  topic: feedbackTopicSchema,
  count: z.int(),
  average: averageSchema,
  commentCount: z.int(),
});
export type TopicSummary = z.infer<typeof topicSummarySchema>;

const trendWeekSchema = z.object({ start: instantSchema, count: z.int(), average: averageSchema });
export type TrendWeek = z.input<typeof trendWeekSchema>;

/** It has neither an author nor a time of day, which could identify one. */
const feedbackCommentSchema = z.object({
  id: idSchema,
  topic: feedbackTopicSchema,
  rating: ratingSchema,
  comment: z.string(),
  date: z.iso.date(),
});
export type FeedbackComment = z.infer<typeof feedbackCommentSchema>;

const zoneFilterSchema = buildingScopeSchema.extend({
  zoneId: idSchema,
  topic: feedbackTopicSchema.optional(),
});
export type ZoneFilter = z.infer<typeof zoneFilterSchema>;

export const feedbackEndpoints = {
  createFeedback: {
    summary: 'Rates a zone on a topic, at most once an hour. A repeated `id` returns the first.',
    method: 'POST',
    path: '/buildings/:buildingId/feedback',
    status: 201,
    access: 'member',
    input: feedbackFieldsSchema.extend({ id: idSchema.optional(), buildingId: idSchema }),
    output: feedbackSchema,
    errors: ['not_found', 'zone_inactive', 'try_later', 'id_conflict'],
  },
  getFeedbackSummary: {
    summary: 'Lists the average of each zone and topic that was rated in the last 30 days.',
    method: 'GET',
    path: '/buildings/:buildingId/feedback/summary',
    access: 'manager',
    input: buildingScopeSchema.extend(fullPageFields),
    output: createPageSchema(topicSummarySchema),
  },
  getFeedbackTrend: {
    summary: "Returns a zone's average in each of the last 8 rolling weeks, oldest first.",
    method: 'GET',
    path: '/buildings/:buildingId/zones/:zoneId/feedback/trend',
    access: 'manager',
    input: zoneFilterSchema,
    output: z.object({ weeks: z.array(trendWeekSchema) }),
    errors: ['not_found'],
  },
  listFeedbackComments: {
    summary: "Lists a zone's comments of the last 30 days, newest first, without authors.",
    method: 'GET',
    path: '/buildings/:buildingId/zones/:zoneId/feedback/comments',
    access: 'manager',
    input: zoneFilterSchema.extend(pageFields),
    output: createPageSchema(feedbackCommentSchema),
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

export interface FeedbackEvents {
  /** To the building's managers. */
  'feedback:changed': { buildingId: string };
}

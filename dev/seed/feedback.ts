import type { FeedbackTopic } from '@lintel/core/contract/feedback';
import { MAX_RATING, TREND_WEEK_COUNT } from '@lintel/core/rules/ratings';
import { daysInWeek } from 'date-fns/constants';
import { callHandler, getSeedInstant, getCyclicItem, type SeedContext } from './seed-context';

interface RatingSeries {
  topic: FeedbackTopic;
  ratingCount: number;
  /** The typical rating at the start and at the end of the trend. */
  range: [number, number];
  /** Added to the most recent ratings. */
  comments?: string[];
}

const ZONES: { name: string; floor: string; series: RatingSeries[] }[] = [
  {
    name: 'North open space',
    floor: '2',
    series: [
      {
        topic: 'temperature',
        ratingCount: 36,
        range: [4, 1.6],
        comments: [
          'Wearing my coat at my desk again.',
          'There is a cold draught from the windows by the printer.',
          'Fine after lunch, freezing before ten.',
        ],
      },
      {
        topic: 'cleanliness',
        ratingCount: 14,
        range: [4, 4.5],
        comments: ['Spotless every morning.'],
      },
      {
        topic: 'noise',
        ratingCount: 18,
        range: [3, 3.3],
        comments: ['Could calls move to the booths?'],
      },
      { topic: 'light', ratingCount: 3, range: [4, 4] },
    ],
  },
  {
    name: 'Library',
    floor: '3',
    series: [
      { topic: 'temperature', ratingCount: 6, range: [3.5, 3.8] },
      { topic: 'cleanliness', ratingCount: 8, range: [4.6, 4.9] },
      {
        topic: 'noise',
        ratingCount: 12,
        range: [4.2, 4.7],
        comments: ['The best place to concentrate.'],
      },
      {
        topic: 'light',
        ratingCount: 7,
        range: [3, 4.2],
        comments: ['The new reading lamps help a lot.'],
      },
    ],
  },
  {
    name: 'Canteen',
    floor: '0',
    series: [
      { topic: 'cleanliness', ratingCount: 12, range: [3.2, 4.2] },
      {
        topic: 'noise',
        ratingCount: 16,
        range: [2.6, 2.9],
        comments: ['Hard to hear each other at half past twelve.'],
      },
    ],
  },
  {
    name: 'Kitchen',
    floor: '2',
    series: [{ topic: 'cleanliness', ratingCount: 8, range: [3, 3.5] }],
  },
];

const RATING_OFFSETS = [0, 0.7, -0.7, 0.3, -0.3];

async function addRatingSeries(
  seed: SeedContext,
  zoneId: string,
  { topic, ratingCount, range: [oldest, newest], comments = [] }: RatingSeries,
): Promise<void> {
  const { server, clock, buildingId, colleagues } = seed;
  for (let index = ratingCount - 1; index >= 0; index -= 1) {
    const relativeAge = index / ratingCount;
    const ageDays = 1 + Math.floor(relativeAge * (TREND_WEEK_COUNT * daysInWeek - 1));
    const typicalRating = newest + (oldest - newest) * relativeAge;
    const rating = Math.min(
      MAX_RATING,
      Math.round(typicalRating + getCyclicItem(RATING_OFFSETS, index)),
    );
    clock.set(getSeedInstant(seed, -ageDays, 11));
    await callHandler(server, getCyclicItem(colleagues, index), 'createFeedback', {
      buildingId,
      zoneId,
      topic,
      rating,
      comment: comments[index],
    });
  }
}

/** Only colleagues rate, so that the hourly limit holds for none of the test logins. */
export async function seedFeedback(seed: SeedContext): Promise<void> {
  const { server, buildingId, logins } = seed;
  for (const { name, floor, series } of ZONES) {
    const zone = await callHandler(server, logins.tomas, 'createZone', { buildingId, name, floor });
    for (const ratingSeries of series) await addRatingSeries(seed, zone.id, ratingSeries);
  }
}

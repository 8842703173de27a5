import { subHours } from 'date-fns/subHours';
import { renderIllustration, type IllustrationName } from './news-illustrations';
import { callHandler, getSeedInstant, uploadFile, type SeedContext } from './seed-context';

interface SeedPost {
  ageDays: number;
  title: string;
  paragraphs: string[];
  illustration?: IllustrationName;
}

const POSTS: SeedPost[] = [
  {
    ageDays: 19,
    title: 'The library is now a quiet zone',
    illustration: 'library',
    paragraphs: [
      'You told us that it is hard to find somewhere to concentrate. From this week, the library on floor 3 is kept free of calls and meetings.',
      'It has new reading lamps and a shelf for swapping books. For a call, book one of the small rooms next door.',
    ],
  },
  {
    ageDays: 12,
    title: 'The roof terrace is open until eight',
    illustration: 'terrace',
    paragraphs: [
      'The decking is finished, the lights are up and the heaters work. Your badge opens the terrace on weekdays from 08:00 to 20:00.',
      'Take the west lift to floor 5. Please bring cups and plates back down with you.',
    ],
  },
  {
    ageDays: 7,
    title: 'Window cleaning next week',
    paragraphs: [
      'The outside of every window will be cleaned between Monday and Wednesday, starting on floor 5 and working down.',
      'Please close your windows before you leave, and clear the sills. The crew works from a cradle, so lower the blinds if you have something confidential on screen.',
    ],
  },
  {
    ageDays: 4,
    title: 'A new menu in the canteen',
    illustration: 'lunch',
    paragraphs: [
      'The kitchen has a new seasonal menu, with a soup every day and always one vegan main. The mushroom risotto stays, by popular demand.',
      'The dishes and their prices are under Services. Bring your own box and any meal can be taken away.',
    ],
  },
  {
    ageDays: 1,
    title: 'New bike racks in the courtyard',
    illustration: 'bicycles',
    paragraphs: [
      'There is now room for forty more bikes in the courtyard, with six sockets for charging e-bikes, a pump and a repair stand.',
      'Your badge opens the gate on Quay Street. Showers and lockers are on level −1, beside the gym.',
    ],
  },
  {
    ageDays: 0,
    title: 'Fire drill on Tuesday at 11:00',
    illustration: 'fireDrill',
    paragraphs: [
      'The alarm will sound on every floor for about five minutes. Leave by the nearest stairs, not the lifts, and go to the assembly point in the courtyard.',
      'Wardens in yellow vests will tell you when to go back in. The whole drill takes about twenty minutes.',
      'If you or a visitor would need help on the stairs, tell the concierge beforehand.',
    ],
  },
];

export async function seedNews(seed: SeedContext): Promise<void> {
  const { server, clock, now, buildingId, logins } = seed;
  for (const [index, { ageDays, title, paragraphs, illustration }] of POSTS.entries()) {
    const isLatest = ageDays === 0;
    clock.set(isLatest ? subHours(now, 2) : getSeedInstant(seed, -ageDays, 9 + index * 1.25));
    await callHandler(server, logins.tomas, 'createNewsPost', {
      buildingId,
      title,
      body: paragraphs.join('\n\n'),
      imageUrl:
        illustration &&
        (await uploadFile(server, logins.tomas, 'photo', await renderIllustration(illustration))),
      notify: isLatest,
    });
  }
}

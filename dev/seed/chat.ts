import { randomUUID } from 'node:crypto';
import type { MessageRecord } from '@lintel/core/contract/chat';
import type { MemberCaller } from '@lintel/core/contract/handlers';
import { runTransaction } from '@lintel/server/db/transaction';
import { sendMessage } from '@lintel/server/domains/chat/operations/send-message';
import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import {
  callHandler,
  getCyclicItem,
  renderSvg,
  uploadFile,
  type SeedContext,
} from './seed-context';

const UMBRELLA_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <rect width="1200" height="900" fill="#dfe6ee"/>
  <rect y="680" width="1200" height="220" fill="#c9a67d"/>
  <rect y="655" width="1200" height="28" fill="#f8fafc"/>
  <ellipse cx="600" cy="790" rx="300" ry="28" fill="#a9875f"/>
  <g transform="rotate(24 600 450)">
    <path d="M600 120v600a45 45 0 0 1-90 0" fill="none" stroke="#3f2f23" stroke-width="20" stroke-linecap="round"/>
    <path d="M270 470a330 310 0 0 1 660 0q-110-70-220 0q-110-70-220 0q-110-70-220 0" fill="#15803d"/>
    <path d="M490 470q0-220 110-310q110 90 110 310q-110-70-220 0" fill="#22a555"/>
  </g>
</svg>`;

type SeedMessage = [minutesAgo: number, sender: MemberCaller, text: string, photoSvg?: string];

async function postMessage(
  { server, clock, now }: SeedContext,
  conversationId: string,
  [minutesAgo, sender, text, photoSvg]: SeedMessage,
): Promise<MessageRecord> {
  clock.set(subMinutes(now, minutesAgo));
  const photoUrl =
    photoSvg && (await uploadFile(server, sender, 'photo', await renderSvg(photoSvg)));
  const input = { id: randomUUID(), conversationId, text, photoUrl };
  const message = await runTransaction(server, (transaction) =>
    sendMessage(transaction, sender, input),
  );
  await callHandler(server, sender, 'markConversationRead', message);
  return message;
}

/** Returns the last message. */
async function postDirectMessages(
  seed: SeedContext,
  [member, peer]: [MemberCaller, MemberCaller],
  seedMessages: SeedMessage[],
): Promise<MessageRecord> {
  seed.clock.set(subMinutes(seed.now, getCyclicItem(seedMessages, 0)[0]));
  const { id } = await callHandler(seed.server, member, 'openConversation', peer);
  const messages: MessageRecord[] = [];
  for (const seedMessage of seedMessages) messages.push(await postMessage(seed, id, seedMessage));
  return getCyclicItem(messages, -1);
}

export async function seedChat(seed: SeedContext): Promise<void> {
  const { server, buildingId, colleagues } = seed;
  const { tomas, mira, ines, ravi } = seed.logins;
  const hana = getCyclicItem(colleagues, 0);
  const jonas = getCyclicItem(colleagues, 1);
  const leo = getCyclicItem(colleagues, 2);

  seed.clock.set(subMinutes(seed.now, 3 * minutesInDay));
  const { items } = await callHandler(server, tomas, 'listConversations', { buildingId });
  const channelMessages: SeedMessage[] = [
    [
      2 * minutesInDay + 40,
      hana,
      'There is birthday cake in the kitchen on floor 3. Help yourselves!',
    ],
    [2 * minutesInDay + 32, ravi, 'Happy birthday, Hana!'],
    [
      minutesInDay + 90,
      jonas,
      'Anyone up for a lunch run? The route: https://example.com/quay-loop',
    ],
    [minutesInDay + 75, mira, 'Count me in. Meet in the lobby?'],
    [minutesInDay + 73, jonas, 'Yes, at quarter past twelve.'],
    [48, tomas, 'The east lift is running again.'],
    [47, tomas, 'Thanks for your patience!'],
    [36, ines, 'Did anyone leave a green umbrella in Birch?', UMBRELLA_SVG],
    [34, mira, "That's mine, thank you!"],
    [12, ines, "It's at the front desk now."],
  ];
  const channelId = getCyclicItem(items, 0).id;
  for (const message of channelMessages) await postMessage(seed, channelId, message);

  await postDirectMessages(
    seed,
    [mira, tomas],
    [
      [3 * minutesInDay, mira, 'Hi Tomas, could I get two visitor badges for next week?'],
      [3 * minutesInDay - 20, tomas, "Of course. They'll be at the front desk."],
      [3 * minutesInDay - 22, mira, 'Perfect, thanks!'],
    ],
  );
  await postDirectMessages(
    seed,
    [ravi, mira],
    [
      [26, mira, 'Shall we go through the slides before the review?'],
      [9, ravi, 'Good idea.'],
      [8, ravi, "I'll bring the printouts."],
    ],
  );
  const advertisement = await postDirectMessages(
    seed,
    [leo, ines],
    [
      [
        180,
        leo,
        'Last chance!!! Concert tickets at half price, cash only. Tell everyone you know.',
      ],
    ],
  );
  await callHandler(server, ines, 'reportMessage', {
    ...advertisement,
    messageId: advertisement.id,
    reason: 'spam',
  });
}

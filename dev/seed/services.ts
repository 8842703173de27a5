import type { RequestInput } from '@lintel/core/contract/api';
import { subMinutes } from 'date-fns/subMinutes';
import { callHandler, type SeedContext } from './seed-context';

const SERVICES = {
  canteen: {
    kind: 'canteen',
    name: 'Canteen',
    hours: 'Mon–Fri, 11:30–14:30',
    description: 'Hot lunch and a salad bar on the ground floor.',
    info: `Leek and potato soup · €3.80
Roast chicken with barley · €8.50
Mushroom risotto (vegetarian) · €7.20
Baked cod, fennel and new potatoes · €9.40
Chickpea and spinach curry (vegan) · €6.90
Pear and almond tart · €2.90`,
    acceptsRequests: false,
  },
  concierge: {
    kind: 'concierge',
    name: 'Concierge',
    hours: 'Mon–Fri, 08:00–18:00',
    description: 'Parcels, dry cleaning, taxis and visitor badges.',
    info: `Dry cleaning left by 10:00 is back the next day.
Parcels are held for two weeks.`,
    acceptsRequests: true,
  },
  gym: {
    kind: 'sport',
    name: 'Gym and studio',
    hours: 'Every day, 06:30–21:00',
    description: 'Level −1, with showers, towels and day lockers.',
    info: `Yoga on Tuesdays at 12:15
Circuit training on Wednesdays at 17:45
Running club on Fridays at 07:30`,
    acceptsRequests: false,
  },
  catering: {
    kind: 'canteen',
    name: 'Meeting catering',
    hours: 'Order by 15:00 the day before',
    description: 'Brought to your room. Tell us where, when and for how many.',
    info: `Coffee, tea and pastries · €4.50 a head
Sandwich platter · €8.00 a head
Fruit bowl · €12.00`,
    acceptsRequests: true,
  },
  printRoom: {
    kind: 'other',
    name: 'Print room',
    hours: 'Mon–Thu, 09:00–16:00',
    description: 'Posters, binding and business cards, on floor 1.',
    info: `Posters up to A0, ready the same day.
Allow three days for business cards.`,
    acceptsRequests: true,
  },
  terraceBar: {
    kind: 'other',
    name: 'Terrace bar',
    hours: 'Thursdays in summer, 17:00–20:00',
    description: 'Drinks and snacks on the roof.',
    acceptsRequests: false,
    active: false,
  },
} satisfies Record<string, Omit<RequestInput<'createService'>, 'buildingId'>>;

interface SeedRequest {
  service: keyof typeof SERVICES;
  login: keyof SeedContext['logins'];
  ageMinutes: number;
  text: string;
  outcome?: Pick<RequestInput<'closeServiceRequest'>, 'status' | 'reply'>;
}

const REQUESTS: SeedRequest[] = [
  {
    service: 'concierge',
    login: 'mira',
    ageMinutes: 4400,
    text: 'Two visitor badges for Thursday, please: Anna Berg and Luc Moreau from Halden.',
    outcome: { status: 'done', reply: 'Both are waiting at the front desk.' },
  },
  {
    service: 'concierge',
    login: 'mira',
    ageMinutes: 95,
    text: 'Could you book a taxi to the station for 17:30 tomorrow? Two people with luggage.',
  },
  {
    service: 'catering',
    login: 'ines',
    ageMinutes: 260,
    text: 'Coffee and pastries for ten in Harbour next Wednesday at 09:30. One guest avoids gluten.',
  },
  {
    service: 'printRoom',
    login: 'mira',
    ageMinutes: 10200,
    text: 'A three-metre fabric banner for the careers fair.',
    outcome: { status: 'cancelled', reply: 'Sorry, we only print on paper, up to A0.' },
  },
  {
    service: 'printRoom',
    login: 'ravi',
    ageMinutes: 40,
    text: 'Twelve bound copies of the quarterly report, in colour, for the board meeting.',
  },
];

export async function seedServices({
  server,
  clock,
  now,
  buildingId,
  logins,
}: SeedContext): Promise<void> {
  const manager = logins.tomas;
  for (const [key, fields] of Object.entries(SERVICES)) {
    const service = await callHandler(server, manager, 'createService', { buildingId, ...fields });
    const requests = REQUESTS.filter((request) => request.service === key);
    for (const { login, ageMinutes, text, outcome } of requests) {
      clock.set(subMinutes(now, ageMinutes));
      const input = { buildingId, serviceId: service.id, text };
      const { id: requestId } = await callHandler(
        server,
        logins[login],
        'createServiceRequest',
        input,
      );
      if (outcome) {
        await callHandler(server, manager, 'closeServiceRequest', {
          buildingId,
          requestId,
          ...outcome,
        });
      }
    }
  }
}

import type { HelpRequestFields } from '@lintel/core/contract/help';
import type { HelpStatus } from '@lintel/core/rules/help-status';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import {
  callHandler,
  getCyclicItem,
  renderSvg,
  uploadFile,
  type SeedContext,
} from './seed-context';

interface SeedRequest extends HelpRequestFields {
  /** Defaults to a colleague. */
  login?: keyof SeedContext['logins'];
  ageHours: number;
  photoSvg?: string;
  changes?: { status: HelpStatus; note?: string }[];
}

const TAP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 90" width="960" height="720">
  <rect width="120" height="90" fill="#dbeafe"/>
  <path d="M0 22H120M0 44H120M30 0V66M60 0V66M90 0V66" stroke="#fff" stroke-width="1"/>
  <rect y="66" width="120" height="24" fill="#a8a29e"/>
  <ellipse cx="66" cy="78" rx="36" ry="8" fill="#57534e"/>
  <path d="M44 68V30a13 13 0 0 1 26 0v6" fill="none" stroke="#64748b" stroke-width="7"/>
  <path d="M70 43c5 7 4 11 0 11s-5-4 0-11M70 60c3 5 3 7 0 7s-3-2 0-7" fill="#0ea5e9"/>
</svg>`;

const REQUESTS: SeedRequest[] = [
  {
    login: 'mira',
    ageHours: 290,
    category: 'other',
    location: 'Main entrance',
    description: 'My badge no longer opens the side door.',
    changes: [
      { status: 'in_progress' },
      { status: 'resolved', note: 'A new badge is waiting at reception.' },
      { status: 'closed' },
    ],
  },
  {
    login: 'mira',
    ageHours: 52,
    category: 'it',
    location: 'Birch · Floor 2',
    description: 'The screen flickers when a laptop is plugged in.',
    changes: [
      { status: 'in_progress' },
      { status: 'resolved', note: 'We replaced the HDMI cable.' },
    ],
  },
  {
    login: 'ravi',
    ageHours: 29,
    category: 'maintenance',
    location: 'Car park · Level −1',
    description: 'Two ceiling lights are out near the ramp.',
    changes: [{ status: 'in_progress', note: 'The tubes are ordered.' }],
  },
  {
    login: 'mira',
    ageHours: 23,
    category: 'maintenance',
    location: 'Kitchen · Floor 2',
    description: 'Tap keeps dripping, and water is pooling under the sink next to the dishwasher.',
    photoSvg: TAP_SVG,
    changes: [{ status: 'in_progress', note: 'The plumber is coming at two.' }],
  },
  {
    login: 'ines',
    ageHours: 5,
    category: 'it',
    location: 'North open space · Floor 2',
    description: 'The printer jams on every double-sided job.',
  },
  {
    ageHours: 3,
    category: 'maintenance',
    location: 'Harbour · Floor 3',
    description: 'The left blind is stuck halfway.',
  },
  {
    ageHours: 1,
    category: 'cleaning',
    location: 'Library · Floor 3',
    description: 'Coffee spilled on the carpet by the window seats.',
  },
];

export async function seedHelpRequests(seed: SeedContext): Promise<void> {
  const { server, clock, now, buildingId, logins, colleagues } = seed;
  for (const [index, request] of REQUESTS.entries()) {
    const { login, ageHours, photoSvg, changes = [], ...fields } = request;
    const requester = login ? logins[login] : getCyclicItem(colleagues, index);
    clock.set(subHours(now, ageHours));
    const photoUrls = photoSvg
      ? [await uploadFile(server, requester, 'photo', await renderSvg(photoSvg))]
      : [];
    const { id } = await callHandler(server, requester, 'createHelpRequest', {
      ...fields,
      buildingId,
      photoUrls,
    });

    for (const change of changes) {
      clock.set(addMinutes(clock.now(), 47));
      await callHandler(server, logins.tomas, 'updateHelpRequest', {
        ...change,
        buildingId,
        requestId: id,
        assigneeId: logins.tomas.userId,
      });
    }
  }
}

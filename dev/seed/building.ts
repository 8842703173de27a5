import { randomUUID } from 'node:crypto';
import type { MemberCaller, UserCaller } from '@lintel/core/contract/handlers';
import { normalizeSearchText } from '@lintel/core/rules/search-text';
import type { ServerContext } from '@lintel/server/context';
import { hashNewPassword } from '@lintel/server/domains/accounts/operations/passwords';
import { insertUser } from '@lintel/server/domains/accounts/queries';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { AdjustableClock } from '../server/adjustable-clock';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import { callHandler, type SeededBuilding } from './seed-context';

const COLLEAGUE_NAMES =
  `Hana Sato, Jonas Weber, Leo Martin, Ada Nowak, Noor Haddad, Sam Ortiz, Élise Fontaine,
  Kwame Boateng, Priya Raman, Oskar Lindqvist, Chloé Bernard, Mateo Álvarez, Yuki Tanabe, Fatima Zahra,
  Daniel Kovács, Grace Mwangi, Lucas Ferreira, Wei Zhang, Sofia Romano, Emre Aydın, Nora Brennan,
  Ibrahim Diallo, Maja Petrović, Theo Gallagher, Amara Nwosu, Felix Brandt, Lena Sørensen, Omar Farouk,
  Isla MacLeod, Arjun Kapoor, Zoë Visser, Pavel Horák, Camille Roux, Min-jun Park, Ruth Adler,
  Diego Salas`.split(/,\s+/);

const APPLICANTS = [
  { displayName: 'Elena Rossi', emailConfirmed: true },
  { displayName: 'Marcus Bell', emailConfirmed: true },
  { displayName: 'Aiko Mori', emailConfirmed: false },
  { displayName: 'Viktor Hale', emailConfirmed: true },
];

interface Person {
  displayName: string;
  email?: string;
  emailConfirmed?: boolean;
  passwordHash?: string;
}

/** Inserts the row directly, since signing up would mail a confirmation code to everyone. */
async function createUser(
  server: ServerContext,
  { displayName, email, emailConfirmed = true, passwordHash }: Person,
): Promise<UserCaller> {
  const user = await insertUser(server.db, {
    displayName,
    email:
      email ??
      `${normalizeSearchText(displayName)
        .replace(' ', '.')
        .replace(/[^a-z.]/g, '')}@example.test`,
    emailConfirmed,
    passwordHash,
    createdAt: server.clock.now(),
  });
  if (!user) throw new Error(`The seed has two users with the address of ${displayName}`);
  return { userId: user.id, sessionId: randomUUID() };
}

export async function seedBuilding(
  server: ServerContext,
  clock: AdjustableClock,
  now: Date,
): Promise<SeededBuilding> {
  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  const passwordHash = await hashNewPassword(TEST_PASSWORD);

  clock.set(subDays(now, 180));
  const founder = await createUser(server, { ...TEST_LOGINS.tomas, passwordHash });
  const { id: buildingId, inviteCode = '' } = await callHandler(server, founder, 'createBuilding', {
    name: 'Alder House',
    addressLabel: '12 Quay Street',
    timezone,
  });
  const tomas: MemberCaller = { ...founder, buildingId, timezone, role: 'manager' };

  async function addApplicant(person: Person): Promise<UserCaller> {
    const user = await createUser(server, person);
    await callHandler(server, user, 'joinBuilding', { code: inviteCode });
    return user;
  }

  async function addEmployee(person: Person): Promise<MemberCaller> {
    const user = await addApplicant(person);
    await callHandler(server, tomas, 'updateMember', {
      buildingId,
      userId: user.userId,
      status: 'active',
    });
    return { ...user, buildingId, timezone, role: 'employee' };
  }

  const logins = {
    tomas,
    mira: await addEmployee({ ...TEST_LOGINS.mira, passwordHash }),
    ines: await addEmployee({ ...TEST_LOGINS.ines, passwordHash }),
    ravi: await addEmployee({ ...TEST_LOGINS.ravi, passwordHash }),
  };

  const colleagues: MemberCaller[] = [];
  for (const [index, displayName] of COLLEAGUE_NAMES.entries()) {
    clock.set(subDays(now, 170 - 3 * index));
    colleagues.push(await addEmployee({ displayName }));
  }
  for (const [index, applicant] of APPLICANTS.entries()) {
    clock.set(subHours(now, 30 - 8 * index));
    await addApplicant(applicant);
  }
  return { buildingId, timezone, logins, colleagues };
}

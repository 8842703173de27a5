import type { ServerContext } from '@lintel/server/context';
import { users } from '@lintel/server/domains/accounts/tables';
import type { AdjustableClock } from '../server/adjustable-clock';
import { seedActivity } from './activity';
import { seedBookings } from './bookings';
import { seedBuilding } from './building';
import { seedChat } from './chat';
import { seedClosures } from './closures';
import { seedDocuments } from './documents';
import { seedFeedback } from './feedback';
import { seedFloorPlans } from './floor-plans';
import { seedHelpRequests } from './help';
import { seedNews } from './news';
import { seedNotifications } from './notifications';
import { seedPlates } from './plates';
import { seedProfilePhotos } from './profile-photos';
import { seedResources } from './resources';
import type { SeedContext } from './seed-context';
import { seedServices } from './services';
import { seedUsage } from './usage';

const SEED_STEPS: ((seed: SeedContext) => Promise<void>)[] = [
  seedResources,
  seedBookings,
  seedProfilePhotos,
  seedChat,
  seedNotifications,
  seedNews,
  seedServices,
  seedFeedback,
  seedHelpRequests,
  seedDocuments,
  seedFloorPlans,
  seedUsage,
  seedActivity,
  seedPlates,
  seedClosures,
];

export async function seedDatabaseIfEmpty(
  server: ServerContext,
  clock: AdjustableClock,
): Promise<void> {
  if ((await server.db.$count(users)) > 0) return;
  const now = clock.now();
  const seed = { ...(await seedBuilding(server, clock, now)), server, clock, now };
  for (const runStep of SEED_STEPS) {
    clock.set(now);
    await runStep(seed);
  }
  clock.set(null);
}

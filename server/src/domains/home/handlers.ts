import type { Handlers } from '@lintel/core/contract/handlers';
import {
  HOME_NEWS_COUNT,
  MAX_HOME_HELP_REQUESTS,
  type homeEndpoints,
} from '@lintel/core/contract/home';
import { MAX_PAGE_SIZE } from '@lintel/core/contract/schemas';
import type { ServerContext } from '../../context';
import { listUpcomingBookings } from '../bookings/queries/bookings';
import { listOwnParkingDays } from '../bookings/queries/parking-dates';
import { findUsualParking } from '../bookings/queries/usual-parking';
import { listOwnWaitlistEntries } from '../bookings/queries/waitlist';
import { listMemberClosures } from '../closures/queries/closures';
import { listUnresolvedHelpRequests } from '../help/queries/requests';
import { listNewsPosts } from '../news/queries';
import { getManagerTasks } from './queries';

export const homeHandlers: Handlers<ServerContext, typeof homeEndpoints> = {
  // The queries run in sequence, so that one request holds at most one pooled connection.
  getHome: async ({ db, clock }, caller, { buildingId }) => ({
    bookings: await listUpcomingBookings(db, caller, clock.now(), { limit: MAX_PAGE_SIZE }),
    waitlistEntries: await listOwnWaitlistEntries(db, caller, clock.now()),
    usualParking: await findUsualParking(db, caller),
    parkingDays: await listOwnParkingDays(db, caller, clock.now()),
    closures: await listMemberClosures(db, caller, clock.now()),
    helpRequests: await listUnresolvedHelpRequests(db, caller, MAX_HOME_HELP_REQUESTS),
    news: (await listNewsPosts(db, { buildingId, limit: HOME_NEWS_COUNT })).items,
    managerTasks: caller.role === 'manager' ? await getManagerTasks(db, caller) : null,
  }),
};

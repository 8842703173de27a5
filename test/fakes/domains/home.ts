import type { MemberCaller } from '@lintel/core/contract/handlers';
import { HOME_NEWS_COUNT, type homeEndpoints, type ManagerTasks } from '@lintel/core/contract/home';
import { MAX_PAGE_SIZE } from '@lintel/core/contract/schemas';
import type { FakeContext, FakeHandlers } from '../context';
import { fakeBookingHandlers, listParkingDays } from './bookings';
import { listMemberClosures } from './closures';
import { listDocuments } from './documents';
import { fakeHelpHandlers, listHelpRequests } from './help';
import { fakeMemberHandlers } from './members';
import { listNewsPosts } from './news';
import { listResources } from './resources';
import { fakeServiceHandlers, fakeServiceRequestHandlers } from './services';
import { fakeZoneHandlers } from './zones';

async function getManagerTasks(context: FakeContext, caller: MemberCaller): Promise<ManagerTasks> {
  const { buildingId } = caller;
  const input = { buildingId, limit: 1 };
  const memberCounts = await fakeMemberHandlers.countMembers!(context, caller, input);
  const helpCounts = await fakeHelpHandlers.countHelpRequests!(context, caller, input);
  const serviceCounts = await fakeServiceRequestHandlers.countOpenServiceRequests!(
    context,
    caller,
    input,
  );
  const services = await fakeServiceHandlers.listServices!(context, caller, input);
  const zones = await fakeZoneHandlers.listZones!(context, caller, input);
  return {
    queueCounts: {
      joinRequests: memberCounts.pending,
      helpRequests: helpCounts.open,
      serviceRequests: serviceCounts.count,
      messageReports: 0,
    },
    completedSteps: {
      resources: listResources(context, buildingId).length > 0,
      services: services.items.length > 0,
      zones: zones.items.length > 0,
      documents: listDocuments(context, buildingId).length > 0,
      members: memberCounts.active + memberCounts.pending > 1,
    },
  };
}

/** The fake keeps no waitlist, parking history or message reports. */
export const fakeHomeHandlers: FakeHandlers<typeof homeEndpoints> = {
  getHome: async (context, caller, { buildingId }) => ({
    bookings: await fakeBookingHandlers.listMyBookings!(context, caller, {
      buildingId,
      limit: MAX_PAGE_SIZE,
    }),
    waitlistEntries: [],
    usualParking: null,
    parkingDays: listParkingDays(context, caller),
    closures: listMemberClosures(context, caller),
    helpRequests: listHelpRequests(context, buildingId).filter(
      ({ userId, status }) => userId === caller.userId && ['open', 'in_progress'].includes(status),
    ),
    news: listNewsPosts(context, buildingId).slice(0, HOME_NEWS_COUNT),
    managerTasks: caller.role === 'manager' ? await getManagerTasks(context, caller) : null,
  }),
};

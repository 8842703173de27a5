import type { calendarEndpoints } from '@lintel/core/contract/calendars';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { createFeed, exportBookingCalendar, readFeed } from './operations';
import { deleteMemberFeed, findFeed } from './queries/feeds';

export const calendarHandlers: Handlers<ServerContext, typeof calendarEndpoints> = {
  exportBookingCalendar,

  getCalendarFeed: async ({ db }, caller) => {
    const feed = await findFeed(db, caller);
    return { createdAt: feed?.createdAt ?? null };
  },

  createCalendarFeed: (context, caller) =>
    runTransaction(context, (transaction) => createFeed(transaction, caller)),

  deleteCalendarFeed: ({ db }, caller) => deleteMemberFeed(db, caller),

  readCalendarFeed: (context, _caller, { token }) => readFeed(context, token),
};

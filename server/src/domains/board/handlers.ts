import type { boardEndpoints } from '@lintel/core/contract/board';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import {
  runBuildingTransaction,
  runLockedTransaction,
} from '../bookings/operations/building-transaction';
import { cancelMemberBooking, createMemberBooking, moveMemberBooking } from './operations';
import { getBoard } from './queries/board';
import { getDaySummary } from './queries/summary';

export const boardHandlers: Handlers<ServerContext, typeof boardEndpoints> = {
  getBoard: ({ db }, { timezone }, input) => getBoard(db, timezone, input),

  getDaySummary: ({ db, clock }, caller, { date }) => getDaySummary(db, caller, date, clock.now()),

  createMemberBooking,

  moveMemberBooking: (context, caller, input) =>
    runLockedTransaction(context, caller.buildingId, (transaction) =>
      moveMemberBooking(transaction, caller, input),
    ),

  cancelMemberBooking: (context, caller, input) =>
    runBuildingTransaction(context, caller.buildingId, (transaction) =>
      cancelMemberBooking(transaction, caller, input),
    ),
};

import type { feedbackEndpoints } from '@lintel/core/contract/feedback';
import type { Handlers } from '@lintel/core/contract/handlers';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/transaction';
import { getZone } from '../zones/queries';
import { createFeedback } from './operations';
import { getFeedbackSummary, getFeedbackTrend, listFeedbackComments } from './queries';

export const feedbackHandlers: Handlers<ServerContext, typeof feedbackEndpoints> = {
  createFeedback: (context, { userId }, input) =>
    runTransaction(context, (transaction) => createFeedback(transaction, userId, input)),

  getFeedbackSummary: ({ db, clock }, _caller, input) => getFeedbackSummary(db, clock.now(), input),

  getFeedbackTrend: async ({ db, clock }, { buildingId }, input) => {
    await getZone(db, buildingId, input.zoneId);
    return getFeedbackTrend(db, clock.now(), input);
  },

  listFeedbackComments: async ({ db, clock }, { buildingId, timezone }, input) => {
    await getZone(db, buildingId, input.zoneId);
    return listFeedbackComments(db, { now: clock.now(), timezone }, input);
  },
};

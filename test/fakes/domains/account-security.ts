import type { accountSecurityEndpoints } from '@lintel/core/contract/account-security';
import type { FakeHandlers } from '../context';
import { endSessions, getSessions } from './sessions';

export const fakeAccountSecurityHandlers: FakeHandlers<typeof accountSecurityEndpoints> = {
  listSessions: (context, caller) => ({
    items: [...getSessions(context)]
      .filter(({ userId }) => userId === caller.userId)
      .map(({ sessionId, device, createdAt }) => ({
        id: sessionId,
        device,
        isCurrent: sessionId === caller.sessionId,
        createdAt,
        refreshedAt: createdAt,
      })),
    nextCursor: null,
  }),

  describeDevice: (context, caller, device) => {
    const session = [...getSessions(context)].find(
      ({ sessionId }) => sessionId === caller.sessionId,
    );
    session!.device = device;
    return {};
  },

  endSession: (context, { userId }, { sessionId }) => {
    endSessions(context, (session) => session.userId === userId && session.sessionId === sessionId);
    return {};
  },

  endOtherSessions: (context, { userId, sessionId }) => {
    endSessions(context, (session) => session.userId === userId && session.sessionId !== sessionId);
    return {};
  },
};

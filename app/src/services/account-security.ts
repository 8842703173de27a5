import type { Session } from '@lintel/core/contract/account-security';
import type { RequestInput } from '@lintel/core/contract/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPorts, type Unsubscribe } from '../ports';
import { reportUnexpectedError } from '../utils/errors';
import { callApi } from './client/api';
import { fetchAllPages } from './client/pagination';
import { invalidateQueries } from './client/query-client';
import { saveUser } from './client/session';
import { useSocketStore, type EventHandlers } from './client/socket';

const SESSION_LIST_KEY = ['sessions'];

function reloadSessions(): Promise<void> {
  return invalidateQueries(SESSION_LIST_KEY);
}

export function useSessions(): UseQueryResult<Session[]> {
  return useQuery({
    queryKey: SESSION_LIST_KEY,
    queryFn: () => fetchAllPages((cursor) => callApi('listSessions', { cursor })),
    // No event announces a new session.
    staleTime: 0,
  });
}

export async function endSession(sessionId: string): Promise<void> {
  await callApi('endSession', { sessionId });
  await reloadSessions();
}

export async function endOtherSessions(): Promise<void> {
  await callApi('endOtherSessions', {});
  await reloadSessions();
}

export async function setPassword(input: RequestInput<'setPassword'>): Promise<void> {
  await saveUser(await callApi('setPassword', input));
}

/** Names this device in the user's session list, once the server is reachable. */
export function startDeviceDescriptionService(): Unsubscribe {
  const unsubscribe = useSocketStore.subscribe(({ isConnected }) => {
    if (isConnected) {
      callApi('describeDevice', getPorts().device).then(unsubscribe, reportUnexpectedError);
    }
  });
  return unsubscribe;
}

export const accountSecurityEventHandlers: EventHandlers = { 'account:changed': reloadSessions };

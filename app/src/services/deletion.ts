import type { RequestInput } from '@lintel/core/contract/api';
import type { DeletionPreview, DeletionRequest } from '@lintel/core/contract/deletion';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeletionStore, type DeletionOutcome } from '../stores/deletion';
import { useSessionStore } from '../stores/session';
import { ConnectionError, reportUnexpectedError } from '../utils/errors';
import { sendWithAccessToken } from './client/access-token';
import { callApi } from './client/api';
import { sendRequest } from './client/http';
import { MEMORY_ONLY } from './client/query-client';
import { clearSession, saveSession, saveUser } from './client/session';
import { exportFile } from './downloads';
import { navigateTo } from './navigation';

type SendCall = (accessToken: string) => Promise<DeletionRequest>;

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey: ['deletion-preview'],
    queryFn: () => callApi('previewDeletion', {}),
    // No event reports a change of the counts.
    staleTime: 0,
    gcTime: 0,
    meta: MEMORY_ONLY,
  });
}

export function downloadPersonalData(): Promise<void> {
  return exportFile(
    'exportPersonalData',
    {},
    { fileName: 'lintel-data.zip', mimeType: 'application/zip' },
  );
}

export async function requestDeletionCode(email: string): Promise<void> {
  await callApi('requestDeletionCode', { email });
}

export async function signInWithDeletionCode(
  input: RequestInput<'signInWithDeletionCode'>,
): Promise<void> {
  await saveSession(await callApi('signInWithDeletionCode', input));
}

export async function keepAccount(): Promise<void> {
  await saveUser(await callApi('cancelDeletionRequest', {}));
}

/** If an unanswered call did arrive, the session ends at the next connection; this then asks why. */
function fetchOutcomeAtSignOut(kind: DeletionOutcome['kind'], accessToken: string): void {
  async function fetchOutcome(): Promise<void> {
    const { request } = await sendRequest('getDeletionRequest', {}, accessToken);
    if (!request) return;
    useDeletionStore.setState({ outcome: { kind, request } });
    navigateTo('RequestDeletion');
  }

  const unsubscribe = useSessionStore.subscribe(({ user }) => {
    if (user) return;
    unsubscribe();
    fetchOutcome().catch(reportUnexpectedError);
  });
}

/** Sends a call that ends the session. The server accepts its repeat with the revoked token. */
async function sendSessionEndingCall(kind: DeletionOutcome['kind'], send: SendCall): Promise<void> {
  async function sendAndStoreOutcome(accessToken: string, remainingRetries = 1): Promise<void> {
    try {
      useDeletionStore.setState({ outcome: { kind, request: await send(accessToken) } });
    } catch (error) {
      if (!(error instanceof ConnectionError)) throw error;
      if (remainingRetries > 0) return sendAndStoreOutcome(accessToken, remainingRetries - 1);
      if (useSessionStore.getState().user) fetchOutcomeAtSignOut(kind, accessToken);
      throw error;
    }
  }

  useDeletionStore.setState({ isSending: true, outcome: null });
  try {
    await sendWithAccessToken(sendAndStoreOutcome);
  } catch (error) {
    // A response that arrives after the end of the session is reported as `signed_out`.
    if (!useDeletionStore.getState().outcome) throw error;
  } finally {
    useDeletionStore.setState({ isSending: false });
  }
  navigateTo('RequestDeletion');
  await clearSession();
}

export function requestDeletion(input: RequestInput<'requestDeletion'>): Promise<void> {
  return sendSessionEndingCall('requested', (token) =>
    sendRequest('requestDeletion', input, token),
  );
}

export function expediteErasure(): Promise<void> {
  return sendSessionEndingCall('erasing', (token) => sendRequest('expediteErasure', {}, token));
}

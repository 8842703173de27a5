import { ApiError, hasErrorCode } from '@lintel/core/contract/errors';
import { getPorts } from '../../ports';
import { getCurrentUserId, useSessionStore } from '../../stores/session';
import { ConnectionError } from '../../utils/errors';
import { sendRequest } from './http';
import { expireSession, saveUser } from './session';

/** Tells one session from the next, also when both belong to the same user. */
let currentSessionNumber = 0;
let pendingRefresh: Promise<string> | undefined;

useSessionStore.subscribe((state, previousState) => {
  if (state.user?.id === previousState.user?.id) return;
  currentSessionNumber += 1;
  pendingRefresh = undefined;
});

/** Keeps one session's late response, or retry, out of the next session. */
function assertCurrentSession(sessionNumber: number): void {
  if (sessionNumber !== currentSessionNumber || !getCurrentUserId()) {
    throw new ApiError('signed_out', 'The session that made the request has ended');
  }
}

async function requestNewAccessToken(): Promise<string> {
  const sessionNumber = currentSessionNumber;
  const { tokenStore } = getPorts();
  const input = { refreshToken: (await tokenStore.load())?.refreshToken };
  const { accessToken, refreshToken, user } = await sendRequest('refreshSession', input).catch(
    async (error: unknown) => {
      assertCurrentSession(sessionNumber);
      // Only a rejection ends the session. No response, 429 and 5xx count as being offline.
      if (!hasErrorCode(error, 'signed_out')) {
        throw new ConnectionError('refreshSession failed', { cause: error });
      }
      await expireSession();
      throw error;
    },
  );
  assertCurrentSession(sessionNumber);
  await tokenStore.save({ accessToken, refreshToken });
  // The user can have signed out during the write to the keystore.
  assertCurrentSession(sessionNumber);
  await saveUser(user);
  return accessToken;
}

/**
 * Returns the stored access token, or a new one if there is none or it equals `rejectedToken`.
 * Concurrent callers share one refresh.
 */
export async function getAccessToken(rejectedToken?: string): Promise<string> {
  const tokens = await getPorts().tokenStore.load();
  if (tokens && tokens.accessToken !== rejectedToken) return tokens.accessToken;
  const sessionNumber = currentSessionNumber;
  pendingRefresh ??= requestNewAccessToken().finally(() => {
    if (sessionNumber === currentSessionNumber) pendingRefresh = undefined;
  });
  return pendingRefresh;
}

/** Runs `send` with the access token; after a `signed_out` error, refreshes once and runs it again. */
export async function sendWithAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const sessionNumber = currentSessionNumber;

  async function sendInCurrentSession(accessToken: string): Promise<Result> {
    assertCurrentSession(sessionNumber);
    const result = await send(accessToken);
    assertCurrentSession(sessionNumber);
    return result;
  }

  assertCurrentSession(sessionNumber);
  const accessToken = await getAccessToken();
  try {
    return await sendInCurrentSession(accessToken);
  } catch (error) {
    assertCurrentSession(sessionNumber);
    if (!hasErrorCode(error, 'signed_out')) throw error;
    return sendInCurrentSession(await getAccessToken(accessToken));
  }
}

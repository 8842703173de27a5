import { ApiError, hasErrorCode } from '@lintel/core/contract/errors';
import { getPorts } from '../../ports';
import { getCurrentUserId } from '../../stores/session';
import { ConnectionError } from '../../utils/errors';
import { sendRequest } from './http';
import { expireSession, saveSession } from './session';

let pendingRefresh: Promise<string> | undefined;

/** Keeps one user's late response, or retry, out of the next user's session. */
function assertCurrentUser(userId: string | undefined): void {
  if (!userId || userId !== getCurrentUserId()) {
    throw new ApiError('signed_out', 'The session that made the request has ended');
  }
}

async function requestNewAccessToken(): Promise<string> {
  const userId = getCurrentUserId();
  const tokens = await getPorts().tokenStore.load();
  const result = await sendRequest('refreshSession', { refreshToken: tokens?.refreshToken }).catch(
    async (error: unknown) => {
      assertCurrentUser(userId);
      // Only a rejection ends the session. No response, 429 and 5xx count as being offline.
      if (!hasErrorCode(error, 'signed_out'))
        throw new ConnectionError('refreshSession failed', { cause: error });
      await expireSession();
      throw error;
    },
  );
  assertCurrentUser(userId);
  await saveSession(result);
  return result.accessToken;
}

/**
 * Returns the stored access token, or a new one if there is none or it equals `rejectedToken`.
 * Concurrent callers share one refresh.
 */
export async function getAccessToken(rejectedToken?: string): Promise<string> {
  const tokens = await getPorts().tokenStore.load();
  if (tokens && tokens.accessToken !== rejectedToken) return tokens.accessToken;
  pendingRefresh ??= requestNewAccessToken().finally(() => {
    pendingRefresh = undefined;
  });
  return pendingRefresh;
}

/** Runs `send` with the access token; after a `signed_out` error, refreshes once and runs it again. */
export async function sendWithAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const userId = getCurrentUserId();

  async function sendAsCurrentUser(accessToken: string): Promise<Result> {
    assertCurrentUser(userId);
    const result = await send(accessToken);
    assertCurrentUser(userId);
    return result;
  }

  assertCurrentUser(userId);
  const accessToken = await getAccessToken();
  try {
    return await sendAsCurrentUser(accessToken);
  } catch (error) {
    assertCurrentUser(userId);
    if (!hasErrorCode(error, 'signed_out')) throw error;
    return sendAsCurrentUser(await getAccessToken(accessToken));
  }
}

import { createApiClient, type Backend } from './api-client';
import { PASSWORD } from './factories';

/** Returns a client with a new session of the user. */
export async function startAnotherSession(
  backend: Backend,
  { email }: { email: string },
  password = PASSWORD,
) {
  const tokens = await createApiClient(backend).call('signInWithPassword', { email, password });
  return createApiClient(backend, tokens);
}

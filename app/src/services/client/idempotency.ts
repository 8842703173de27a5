import type { EndpointName, RequestInput, ResponseBody } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import { randomUUID } from 'expo-crypto';
import { createUserStore } from '../../stores/user-stores';
import { callApi } from './api';

/** The last create whose outcome is unknown: it is in flight, or its response was lost. */
const useUnsettledRequestStore = createUserStore<{ request: { key: string; id: string } | null }>(
  'unsettled-request',
  { request: null },
);

function clearUnsettledRequest(): void {
  useUnsettledRequestStore.setState({ request: null });
}

/** Sends `input` with a new record id, or with the same id again if its outcome is still unknown. */
export async function sendIdempotently<Input extends object, Result>(
  input: Input,
  send: (input: Input & { id: string }) => Promise<Result>,
): Promise<Result> {
  const key = JSON.stringify(input);
  const { request } = useUnsettledRequestStore.getState();
  const id = request?.key === key ? request.id : randomUUID();
  useUnsettledRequestStore.setState({ request: { key, id } });
  try {
    const result = await send({ ...input, id });
    clearUnsettledRequest();
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) clearUnsettledRequest();
    throw error;
  }
}

/** `callApi` for an endpoint that creates a record under an id that the client chooses. */
export function callApiIdempotently<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name> & { id?: string },
): Promise<ResponseBody<Name>> {
  return sendIdempotently(input, (inputWithId) => callApi(name, inputWithId));
}

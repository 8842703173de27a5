import type { EndpointName, RequestInput, ResponseBody } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import { millisecondsInHour } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { createUserStore } from '../../stores/user-stores';
import { callApi } from './api';

/** After this, the same input means a new record, such as tomorrow's taxi request. */
const MAX_RETRY_AGE_MS = 12 * millisecondsInHour;

/** A create whose outcome is unknown: it is in flight, or its response was lost. */
interface UnsettledRequest {
  id: string;
  inputJson: string;
  sentAtMs: number;
}

const useRequestStore = createUserStore<{ requests: UnsettledRequest[] }>('unsettled-requests', {
  requests: [],
});

function listUnsettledRequests(): UnsettledRequest[] {
  const { requests } = useRequestStore.getState();
  return requests.filter(({ sentAtMs }) => Date.now() - sentAtMs < MAX_RETRY_AGE_MS);
}

function getOrCreateRequestId(inputJson: string): string {
  const requests = listUnsettledRequests();
  const earlierRequest = requests.find((request) => request.inputJson === inputJson);
  if (earlierRequest) return earlierRequest.id;
  const id = randomUUID();
  useRequestStore.setState({ requests: [...requests, { id, inputJson, sentAtMs: Date.now() }] });
  return id;
}

function settleRequest(id: string): void {
  const requests = listUnsettledRequests().filter((request) => request.id !== id);
  useRequestStore.setState({ requests });
}

/** Sends `input` with a new record id, or with the same id again if its outcome is still unknown. */
export async function sendIdempotently<Input extends object, Result>(
  input: Input,
  send: (input: Input & { id: string }) => Promise<Result>,
): Promise<Result> {
  const id = getOrCreateRequestId(JSON.stringify(input));
  try {
    const result = await send({ ...input, id });
    settleRequest(id);
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.status < 500) settleRequest(id);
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

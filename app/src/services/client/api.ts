import {
  endpoints,
  type EndpointName,
  type RequestInput,
  type ResponseBody,
} from '@lintel/core/contract/api';
import { ApiError, hasErrorCode } from '@lintel/core/contract/errors';
import { reportUnexpectedError } from '../../utils/errors';
import { sendWithAccessToken } from './access-token';
import { sendRequest, type RequestOptions } from './http';
import { invalidateQueries } from './query-client';
import { BUILDING_LIST_KEY } from './query-keys';
import { saveUser } from './session';

/** Calls an endpoint of the contract. Rejects with `ApiError` or `ConnectionError`. */
export async function callApi<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  options?: RequestOptions,
): Promise<ResponseBody<Name>> {
  if (endpoints[name].access === 'public') return sendRequest(name, input, undefined, options);
  try {
    return await sendWithAccessToken((accessToken) =>
      sendRequest(name, input, accessToken, options),
    );
  } catch (error) {
    // A 403 means that the user record is outdated, or the status or role in the building list.
    const isForbidden = error instanceof ApiError && error.status === 403;
    if (hasErrorCode(error, 'deletion_pending')) {
      callApi('getProfile', {}).then(saveUser).catch(reportUnexpectedError);
    } else if (isForbidden && name !== 'listBuildings') void invalidateQueries(BUILDING_LIST_KEY);
    throw error;
  }
}

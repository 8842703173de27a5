import { endpoints, type EndpointName, type RequestInput } from '@lintel/core/contract/api';
import { splitInput } from '@lintel/core/contract/endpoint';
import { ApiError, hasErrorCode, type ErrorCode } from '@lintel/core/contract/errors';
import { onlineManager } from '@tanstack/react-query';
import axios, { HttpStatusCode } from 'axios';
import type { TransferOptions } from '../file-store';
import { getPorts } from '../ports';
import { ConnectionError } from '../utils/errors';
import { sendWithAccessToken } from './client/access-token';
import { defineLocalFile, deleteLocalFile, type LocalFile, type LocalFileOptions } from './files';

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  [HttpStatusCode.Unauthorized]: 'signed_out',
  [HttpStatusCode.Forbidden]: 'not_found',
  [HttpStatusCode.NotFound]: 'not_found',
  [HttpStatusCode.TooManyRequests]: 'try_later',
  [HttpStatusCode.ServiceUnavailable]: 'unavailable',
};

/** Streams the response of a GET endpoint into `file`. Rejects like `callApi`. */
export async function downloadFile<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  file: LocalFile,
  options?: TransferOptions,
): Promise<void> {
  if (!onlineManager.isOnline()) {
    throw new ConnectionError(`${name} was not downloaded: the device is offline`);
  }

  const { apiUrl, fileStore } = getPorts();
  const { url: path, fields } = splitInput(endpoints[name], input);
  const url = axios.getUri({ baseURL: apiUrl, url: path, params: fields });
  await sendWithAccessToken(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };
    const status = await fileStore.download(file, { ...options, url, headers });
    if (status === HttpStatusCode.Ok) return;
    throw new ApiError(
      ERROR_CODE_BY_STATUS[status] ?? 'internal_error',
      `${name} returned ${status}`,
    );
  }).catch(async (error: unknown) => {
    // A download can complete after sign-out has cleared the store.
    if (hasErrorCode(error, 'signed_out')) await deleteLocalFile(file);
    throw error;
  });
}

/** Downloads a GET endpoint, then opens the share sheet on a phone or saves it in a browser. */
export async function exportFile<Name extends EndpointName>(
  name: Name,
  input: RequestInput<Name>,
  description: Pick<LocalFileOptions, 'fileName' | 'mimeType'>,
): Promise<void> {
  const buildingId = 'buildingId' in input ? String(input.buildingId) : null;
  // The file stays in the cache, because the receiving app may read it later.
  const file = defineLocalFile({ area: 'cache', buildingId, ...description });
  await downloadFile(name, input, file);
  await getPorts().fileStore.share(file);
}

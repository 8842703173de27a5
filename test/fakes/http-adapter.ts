import { endpoints, type EndpointName } from '@lintel/core/contract/api';
import type { Endpoint } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FakeContext } from './context';
import { executeCall } from './execute-call';

// Sorted so that a fixed segment, as in /members/counts, wins over a parameter.
const routes = Object.entries<Endpoint>(endpoints)
  .map(([name, endpoint]) => ({
    name: name as EndpointName,
    endpoint,
    pattern: new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    parameterCount: endpoint.path.split(':').length - 1,
  }))
  .sort((a, b) => a.parameterCount - b.parameterCount);

async function* readFileParts(form: FormData) {
  yield* form.getAll('file');
}

export function parseRequest({ method, url, params, data, headers }: InternalAxiosRequestConfig) {
  const route = routes.find(
    ({ endpoint, pattern }) => endpoint.method === method!.toUpperCase() && pattern.test(url!),
  );
  if (!route) throw new Error(`The contract has no endpoint for ${method} ${url}`);

  const hasJsonBody = typeof data === 'string' && headers.hasContentType('application/json');
  const queryEntries = Object.entries(params ?? {})
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => [key, String(value)]);
  const pathEntries = Object.entries(route.pattern.exec(url!)!.groups ?? {}).map(([key, value]) => [
    key,
    decodeURIComponent(value),
  ]);
  return {
    name: route.name,
    successStatus: route.endpoint.status ?? 200,
    accessToken: /^Bearer (\S+)$/.exec(String(headers.Authorization))?.[1],
    rawInput: {
      ...(hasJsonBody ? JSON.parse(data) : {}),
      ...(headers.hasContentType('text/csv') && { csv: Buffer.from(data).toString() }),
      ...(data instanceof FormData && {
        purpose: data.getAll('purpose')[0],
        file: readFileParts(data),
      }),
      ...Object.fromEntries([...queryEntries, ...pathEntries]),
    },
    rawBody: hasJsonBody ? undefined : data,
  };
}

/** Like axios's own adapters, throws unless `config.validateStatus` accepts `status`. */
function settleRequest(config: InternalAxiosRequestConfig, status: number, data: unknown) {
  const response = { config, status, data, statusText: '', headers: {} };
  if (config.validateStatus?.(status) ?? true) return response;
  throw new AxiosError(
    `Request failed with status code ${status}`,
    undefined,
    config,
    {},
    response,
  );
}

export function createHttpAdapter(context: FakeContext): AxiosAdapter {
  return async (config) => {
    const { successStatus, rawBody, ...call } = parseRequest(config);
    try {
      return settleRequest(config, successStatus, await executeCall({ ...context, rawBody }, call));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return settleRequest(config, error.status, error.toJSON());
    }
  };
}

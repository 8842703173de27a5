import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large', error.message);
  if (status === 415) return new ApiError('unsupported_type', error.message);
  if (status < 500) return new ApiError('invalid_input', error.message);
  return new ApiError('internal_error', 'The server failed to handle the request');
}

export function sendErrorResponse(
  reply: FastifyReply,
  error: FastifyError | ApiError,
): FastifyReply {
  const apiError = convertToApiError(error);
  if (apiError.details.retryAfterSeconds)
    reply.header('retry-after', apiError.details.retryAfterSeconds);
  return reply.status(apiError.status).type('application/json').send(apiError.toJSON());
}

/** Makes every failure a `{code, message}` response. */
export function registerErrorHandler(http: FastifyInstance, logger: Logger): void {
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  http.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal_error')
      logger.error({ error, route: request.routeOptions.url }, 'Request failed');
    return sendErrorResponse(reply, apiError);
  });
}

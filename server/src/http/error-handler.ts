import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ApiError } from '@lintel/core/contract/errors';
import type { ConnectionError, FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { createServerError } from '../outage';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large', error.message);
  if (status === 415) return new ApiError('unsupported_type', error.message);
  if (status < 500) return new ApiError('invalid_input', error.message);
  return createServerError(error);
}

export function sendErrorResponse(
  reply: FastifyReply,
  error: FastifyError | ApiError,
): FastifyReply {
  const apiError = convertToApiError(error);
  if (apiError.details.retryAfterSeconds) {
    reply.header('retry-after', apiError.details.retryAfterSeconds);
  }
  // Fastify closes the connection on an oversized body; a client still sending would miss the 413.
  if (apiError.code === 'too_large') reply.removeHeader('connection');
  return reply.status(apiError.status).type('application/json').send(apiError.toJSON());
}

/**
 * Answers a request that Node could not parse. Fastify's own answer lacks `Connection: close`, so
 * the client would lose its next request on the closed socket.
 */
export function rejectUnparsedRequest(error: ConnectionError, socket: Socket): void {
  const apiError =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('too_large', `The URL and headers exceed ${maxHeaderSize} bytes`)
      : new ApiError('invalid_input', 'The HTTP request is malformed or incomplete');
  const body = JSON.stringify(apiError);
  const headerLines = [
    `HTTP/1.1 ${apiError.status} ${STATUS_CODES[apiError.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

/** Makes every failure a `{code, message}` response. */
export function registerErrorHandler(http: FastifyInstance, logger: Logger): void {
  http.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });

  http.setErrorHandler<FastifyError | ApiError>((error, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error({ error, route: request.routeOptions.url }, 'Request failed');
    }
    return sendErrorResponse(reply, apiError);
  });
}

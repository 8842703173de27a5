import type { CookieSerializeOptions } from '@fastify/cookie';
import { TOKEN_TRANSPORT_HEADER } from '@lintel/core/contract/accounts';
import type { Endpoint } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerConfig } from '../context';
import { SESSION_IDLE_TIMEOUT_SECONDS } from '../domains/accounts/operations/sessions';

const COOKIE_NAME = 'lintel_refresh';

export function usesRefreshCookie(endpoint: Endpoint, request: FastifyRequest): boolean {
  return (
    endpoint.carriesRefreshToken === true && request.headers[TOKEN_TRANSPORT_HEADER] === 'cookie'
  );
}

/** Throws unless the request comes from the web app's own origin. */
export function readRefreshCookie(
  request: FastifyRequest,
  config: ServerConfig,
): string | undefined {
  const { origin } = new URL(config.appUrl);
  if (request.headers.origin !== origin) {
    throw new ApiError(
      'forbidden_origin',
      `A call that uses the cookie must have Origin ${origin}`,
    );
  }
  return request.cookies[COOKIE_NAME];
}

/** Returns `output` without its refresh token. An output that has none clears the cookie. */
export function moveRefreshTokenToCookie(
  reply: FastifyReply,
  { refreshToken, ...output }: { refreshToken?: string },
  config: ServerConfig,
): object {
  const options: CookieSerializeOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: new URL(config.publicUrl).protocol === 'https:',
  };
  if (refreshToken) {
    reply.setCookie(COOKIE_NAME, refreshToken, {
      ...options,
      maxAge: SESSION_IDLE_TIMEOUT_SECONDS,
    });
  } else {
    reply.clearCookie(COOKIE_NAME, options);
  }
  return output;
}

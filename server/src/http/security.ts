import { endpoints } from '@lintel/core/contract/api';
import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { isHttpsRequest, type ProxyTrust } from './proxy-trust';

// Photos and documents are fetched with the bearer token and then shown from blob URLs.
const BLOB_SOURCES = ["'self'", 'blob:', 'data:'];

export function registerSecurityHeaders(
  http: FastifyInstance,
  sentryOrigin: string | undefined,
): void {
  // Built once here; @fastify/helmet would rebuild and validate the policy on every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: sentryOrigin ? [...BLOB_SOURCES, sentryOrigin] : BLOB_SOURCES,
        fontSrc: ["'self'"],
        frameSrc: ['blob:'],
        imgSrc: BLOB_SOURCES,
        objectSrc: ['blob:'],
        // react-native-web creates its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  http.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
}

/** Refuses plain HTTP, except for the health check, which load balancers send directly. */
export function registerHttpsCheck(http: FastifyInstance, trustProxy: ProxyTrust): void {
  http.addHook('onRequest', (request, _reply, done) => {
    const isHealthCheck = request.routeOptions.url === endpoints.getHealth.path;
    if (isHealthCheck || isHttpsRequest(request.raw, trustProxy)) return done();
    done(
      new ApiError(
        'https_required',
        'Expected X-Forwarded-Proto: https from a proxy that TRUST_PROXY covers',
      ),
    );
  });
}

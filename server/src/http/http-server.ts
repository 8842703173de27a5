import cors from '@fastify/cors';
import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { registerAppLinks, type PhoneApps } from './app-links';
import { registerErrorHandler, rejectUnparsedRequest, sendErrorResponse } from './error-handler';
import { registerGracefulClose } from './graceful-close';
import { MAX_BODY_BYTES, registerJsonParser } from './json-body';
import type { ProxyTrust } from './proxy-trust';
import { registerHttpsCheck, registerSecurityHeaders } from './security';
import { registerWebApp } from './web-app';

/** The time allowed for receiving a request: enough for the largest upload at 35 kB/s. */
const REQUEST_TIMEOUT_MS = 600_000;

export interface HttpOptions {
  /** PEM text. */
  tls?: { cert: string; key: string };
  /** Identifies the proxies that terminate TLS. When set, plain HTTP is refused. */
  trustProxy?: ProxyTrust;
  webAppDirectory?: string;
  /** The origin of a web app that is served from another port or host. */
  corsOrigin?: string;
  /** The origin to which the web app may send crash reports. */
  sentryOrigin?: string;
  phoneApps?: PhoneApps;
}

/** Many HTTP clients send a JSON or form content type with every POST, also with no body. */
function acceptEmptyBody(http: FastifyInstance): void {
  http.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
    done();
  });
}

/** Logs the route pattern instead of the URL, which can hold search terms and tokens. */
function registerRequestLog(http: FastifyInstance, logger: Logger): void {
  http.addHook('onResponse', (request, reply, done) => {
    logger.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}

export async function createHttpServer(
  { tls, trustProxy, webAppDirectory, corsOrigin, sentryOrigin, phoneApps }: HttpOptions,
  logger: Logger,
): Promise<FastifyInstance> {
  const http: FastifyInstance = fastify({
    https: tls ?? null,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    clientErrorHandler: rejectUnparsedRequest,
    // The router reports a malformed URL here, not to the error handler.
    frameworkErrors: (error, _request, reply) => void sendErrorResponse(reply, error),
  });
  registerSecurityHeaders(http, sentryOrigin);
  if (trustProxy) registerHttpsCheck(http, trustProxy);
  if (corsOrigin) {
    await http.register(cors, {
      origin: corsOrigin,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  acceptEmptyBody(http);
  registerJsonParser(http);
  registerErrorHandler(http, logger);
  registerRequestLog(http, logger);
  registerGracefulClose(http);
  if (phoneApps) registerAppLinks(http, phoneApps);
  if (webAppDirectory) await registerWebApp(http, webAppDirectory);
  return http;
}

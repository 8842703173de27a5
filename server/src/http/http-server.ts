import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { fastify, type FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { registerErrorHandler } from './error-handler';
import { registerWebApp } from './web-app';

export interface HttpOptions {
  /** PEM text. */
  tls?: { cert: string; key: string };
  /** Comma-separated addresses or subnets of the proxies that terminate TLS. */
  trustProxy?: string;
  webAppDirectory?: string;
  /** The origin of a web app that is served from another port or host. */
  corsOrigin?: string;
}

export async function createHttpServer(
  { tls, trustProxy, webAppDirectory, corsOrigin }: HttpOptions,
  logger: Logger,
): Promise<FastifyInstance> {
  const http: FastifyInstance = fastify({ https: tls ?? null, trustProxy });
  // Photos and documents are fetched with the bearer token and then shown from blob URLs.
  const blobSources = ["'self'", 'blob:', 'data:'];
  await http.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: blobSources,
        connectSrc: blobSources,
        frameSrc: ['blob:'],
        objectSrc: ['blob:'],
      },
    },
  });
  await http.register(cookie);
  if (corsOrigin) {
    await http.register(cors, {
      origin: corsOrigin,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  registerErrorHandler(http, logger);

  // The route pattern is logged instead of the URL, which can hold search terms and tokens.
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
  if (webAppDirectory) await registerWebApp(http, webAppDirectory);
  return http;
}

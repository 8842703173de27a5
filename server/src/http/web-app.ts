import { basename } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[0-9a-f]{32}/;

/** Serves the exported web app at /app. */
export async function registerWebApp(http: FastifyInstance, directory: string): Promise<void> {
  await http.register(fastifyStatic, { root: directory, serve: false, preCompressed: true });

  for (const url of ['/', '/app']) http.get(url, (_request, reply) => reply.redirect('/app/'));

  http.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    // A path without an extension is a screen, which the app resolves itself.
    if (!basename(path).includes('.')) return reply.sendFile('index.html');
    // The worker also handles / and /app, which are outside its default scope.
    if (path === 'service-worker.js') reply.header('service-worker-allowed', '/');
    return reply.sendFile(path, CONTENT_HASH.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
}

import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyInstance } from 'fastify';
import { estimateMemoryBytes } from '../memory-estimate';

/** The largest valid body, a list of 1,000 pairs of ids, has about 100 kB. */
export const MAX_BODY_BYTES = 128 * 1024;
/** A body stays in memory until its response, so concurrent larger ones could fill the heap. */
const MAX_PARSED_BYTES = 512 * 1024;

/** Fastify's own JSON parser, with a limit on the memory of its result. */
export function registerJsonParser(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      void parseJson(request, text, (error, body: unknown) => {
        if (estimateMemoryBytes(body) <= MAX_PARSED_BYTES) return done(error, body);
        done(new ApiError('invalid_input', 'The body has more values than any call accepts'));
      }),
  );
}

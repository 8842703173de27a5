import { isUtf8 } from 'node:buffer';
import { MAX_CSV_BYTES } from '@lintel/core/contract/endpoint';
import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyInstance } from 'fastify';

/** Makes the routes of `scope` accept `text/csv` only, as a Buffer. */
export function registerCsvParser(scope: FastifyInstance): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'text/csv',
    { parseAs: 'buffer', bodyLimit: MAX_CSV_BYTES },
    (_request, body, done) => done(null, body),
  );
}

export function decodeCsvBody(body: unknown): string {
  if (!Buffer.isBuffer(body)) return '';
  // UTF-16 without a byte order mark passes as UTF-8, with a NUL beside each letter.
  if (!isUtf8(body) || body.includes(0)) {
    throw new ApiError('unsupported_type', 'The body is not UTF-8. Save the file as "CSV UTF-8".');
  }
  return body.toString();
}

import type { MultipartFile } from '@fastify/multipart';
import { ApiError } from '@lintel/core/contract/errors';
import type { FastifyRequest } from 'fastify';

// The handler limits the file's size, because the limit depends on the other fields.
const LIMITS = { fields: 10, fieldSize: 1000, files: 1, parts: 11, fileSize: Infinity };

function rejectMalformedBody(): never {
  throw new ApiError('invalid_input', 'The multipart body is malformed or incomplete');
}

async function* readChunks({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    rejectMalformedBody();
  }
}

/** Returns the body's first file, as an unread stream, and the text fields that precede it. */
export async function readMultipartFields(
  request: FastifyRequest,
): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_type', 'Content-Type must be multipart/form-data');
  }
  const filePart = await request.file({ limits: LIMITS }).catch(rejectMalformedBody);
  if (!filePart) {
    throw new ApiError('invalid_input', 'The body has no file', { fields: { file: 'required' } });
  }

  const fields: Record<string, unknown> = {};
  for (const part of Object.values(filePart.fields).flat()) {
    if (part?.type === 'field') fields[part.fieldname] = part.value;
  }
  return { ...fields, [filePart.fieldname]: readChunks(filePart) };
}

/** Browsers read a response only after they have sent the whole body, even a rejected one. */
export async function discardUnreadBody({ raw }: FastifyRequest): Promise<void> {
  raw.unpipe().resume();
}

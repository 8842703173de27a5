import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { fileResponseSchema, fileUploadSchema, idSchema } from './schemas';

const mediaPurposeSchema = z.enum(['photo', 'document']);
/** A `photo` is its uploader's personal data. A `document` belongs to the building. */
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

/** `dark` is a `document` image, such as a floor plan, recolored for the dark theme. */
const mediaVariantSchema = z.enum(['full', 'thumbnail', 'dark']);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

export const MAX_UPLOAD_BYTES: Record<MediaPurpose, number> = {
  photo: 1_000_000,
  document: 20 * 1024 * 1024,
};
export const MAX_PHOTO_SIDE_PIXELS = 1600;

/** A media URL is this prefix and the file's id, relative to the API's origin. */
export const MEDIA_URL_PREFIX = '/media/';

export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export const mediaUrlSchema = z
  .string()
  .toLowerCase()
  .refine(
    (url) => url.startsWith(MEDIA_URL_PREFIX) && idSchema.safeParse(getMediaId(url)).success,
    'Expected a url returned by POST /media',
  );

const mediaFileSchema = z.object({
  url: z.string(),
  /** This and the following fields describe the stored file, not the upload. */
  mimeType: z.string(),
  sizeBytes: z.int(),
  /** Null for a PDF. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export const mediaEndpoints = {
  uploadMedia: {
    summary: 'Stores a photo or a document. The `purpose` part must precede the `file` part.',
    method: 'POST',
    path: '/media',
    status: 201,
    access: 'user',
    bodyType: 'multipart/form-data',
    input: z.object({ purpose: mediaPurposeSchema, file: fileUploadSchema }),
    output: mediaFileSchema,
    errors: ['too_large', 'unsupported_type', 'try_later'],
  },
  getMedia: {
    summary: 'Returns a file, if the caller may see the record to which it is attached.',
    method: 'GET',
    path: '/media/:mediaId',
    access: 'user',
    input: z.object({ mediaId: idSchema, variant: mediaVariantSchema.default('full') }),
    output: fileResponseSchema,
    errors: ['not_found'],
  },
} as const satisfies EndpointTable;

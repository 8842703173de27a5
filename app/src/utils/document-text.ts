import { MAX_DOCUMENT_TITLE_LENGTH, type BuildingDocument } from '@lintel/core/contract/documents';
import { hasErrorCode } from '@lintel/core/contract/errors';
import { t } from 'i18next';
import { describeError } from './errors';
import { formatDateInZone } from './format-time';
import { joinDetails } from './text';

type FileProperties = Pick<BuildingDocument, 'mimeType' | 'sizeBytes'>;

const PDF_MIME_TYPE = 'application/pdf';
const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  [PDF_MIME_TYPE]: 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};
const KNOWN_EXTENSION = /\.(pdf|jpe?g|png|webp)$/i;
const BYTES_PER_KILOBYTE = 1024;

export const DOCUMENT_MIME_TYPES = Object.keys(EXTENSION_BY_MIME_TYPE);

export function isPdf({ mimeType }: { mimeType: string }): boolean {
  return mimeType === PDF_MIME_TYPE;
}

export function getDocumentFileName({ title, mimeType }: BuildingDocument): string {
  return `${title.replace(KNOWN_EXTENSION, '')}.${EXTENSION_BY_MIME_TYPE[mimeType]}`;
}

export function suggestTitle(fileName: string): string {
  const stem = fileName.normalize().replace(KNOWN_EXTENSION, '').replaceAll('_', ' ');
  return Array.from(stem).slice(0, MAX_DOCUMENT_TITLE_LENGTH).join('');
}

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return t('documents.kilobytes', { size: kilobytes });
  return t('documents.megabytes', { size: Number((kilobytes / BYTES_PER_KILOBYTE).toFixed(1)) });
}

export function formatFileDetails(file: FileProperties): string {
  return joinDetails(
    t(isPdf(file) ? 'documents.pdf' : 'documents.image'),
    formatFileSize(file.sizeBytes),
  );
}

export function formatUploadDate({ uploadedAt }: BuildingDocument, timeZone: string): string {
  return formatDateInZone(new Date(uploadedAt), timeZone, 'dateWithYear');
}

export function describeDocumentError(error: unknown): string {
  if (hasErrorCode(error, 'unsupported_type')) return t('documents.form.unreadable');
  if (hasErrorCode(error, 'too_large')) return t('documents.form.tooManyPixels');
  return describeError(error);
}

const RESERVED_CHARACTERS = /[\p{Cc}\\/:*?"<>|[\]^]|^\./gu;
/** A character takes up to 4 bytes, and file systems allow 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Makes a title usable as a file name, keeping its extension and its letters in any script. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, '_');
  const extension = /\.\w{1,8}$/.exec(safeName)?.[0] ?? '';
  const stem = safeName.slice(0, safeName.length - extension.length);
  return Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') + extension;
}

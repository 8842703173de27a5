import { LinkifyIt } from 'linkify-it';

interface TextSegment {
  text: string;
  /** An http, https or mailto URL. */
  url?: string;
}

const linkifier = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Splits `text` into consecutive segments, each of which is a link or plain text. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of linkifier.match(text) ?? []) {
    segments.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

import { useState, type ReactNode } from 'react';
import type { ThreadEntry } from '../../services/chat/messages';
import { PhotoGallery } from '../media/PhotoGallery';
import { getPhotoSource } from './MessageBubble';

interface ThreadGalleryProps {
  entries: ThreadEntry[];
  initialEntryId: string;
  onClose(): void;
}

/** Pages through the photos that were loaded when it opened, so that new messages do not shift it. */
export function ThreadGallery({ entries, initialEntryId, onClose }: ThreadGalleryProps): ReactNode {
  const [photoEntries] = useState(() => entries.filter(getPhotoSource));
  return (
    <PhotoGallery
      sources={photoEntries.flatMap((entry) => getPhotoSource(entry) ?? [])}
      initialIndex={photoEntries.findIndex(({ id }) => id === initialEntryId)}
      onClose={onClose}
    />
  );
}

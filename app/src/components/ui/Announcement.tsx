import type { ReactNode } from 'react';
import type { AnnouncementProps } from './announcement-props';
import { usePhoneAnnouncement } from './usePhoneAnnouncement';

/** Has a screen reader speak `text`, and shows nothing. */
export function Announcement({ id, text }: AnnouncementProps): ReactNode {
  usePhoneAnnouncement(text, id);
  return null;
}

import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { AnnouncementProps } from './announcement-props';

/** Has a screen reader speak `text`, and shows nothing. */
export function Announcement({ id, text }: AnnouncementProps): ReactNode {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [id, text]);
  return null;
}

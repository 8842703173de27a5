import type { ReactNode } from 'react';
import { Text } from './Text';
import { usePhoneAnnouncement } from './usePhoneAnnouncement';

/** A line of secondary text that a phone's screen reader speaks when it appears or changes. */
export function SpokenDetail({ children }: { children: string }): ReactNode {
  usePhoneAnnouncement(children);
  return <Text variant="detail">{children}</Text>;
}

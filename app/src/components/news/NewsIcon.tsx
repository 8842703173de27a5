import type { ReactNode } from 'react';
import { IconTile } from '../ui/IconTile';

export const NEWS_ICON = { icon: 'megaphone-outline', tone: 'pink' } as const;

export function NewsIcon(): ReactNode {
  return <IconTile {...NEWS_ICON} />;
}

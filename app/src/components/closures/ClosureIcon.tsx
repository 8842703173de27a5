import type { ClosureReason } from '@lintel/core/rules/closures';
import type { ReactNode } from 'react';
import { IconTile, type IconTileProps } from '../ui/IconTile';

const ICON_BY_REASON: Record<ClosureReason, Pick<IconTileProps, 'icon' | 'tone'>> = {
  repairs: { icon: 'construct-outline', tone: 'warning' },
  cleaning: { icon: 'water-outline', tone: 'info' },
  holiday: { icon: 'sunny-outline', tone: 'peach' },
  event: { icon: 'balloon-outline', tone: 'pink' },
  visitor: { icon: 'id-card-outline', tone: 'success' },
  member: { icon: 'bookmark-outline', tone: 'accent' },
  other: { icon: 'ban-outline', tone: 'neutral' },
};

export function ClosureIcon({ reason }: { reason: ClosureReason }): ReactNode {
  return <IconTile {...ICON_BY_REASON[reason]} />;
}

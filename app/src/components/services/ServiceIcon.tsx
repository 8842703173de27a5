import type { ServiceKind } from '@lintel/core/contract/services';
import type { ReactNode } from 'react';
import { IconTile, type IconTileProps } from '../ui/IconTile';

const ICON_BY_KIND: Record<ServiceKind, IconTileProps> = {
  canteen: { icon: 'restaurant-outline', tone: 'peach' },
  concierge: { icon: 'key-outline', tone: 'accent' },
  sport: { icon: 'barbell-outline', tone: 'success' },
  other: { icon: 'sparkles-outline', tone: 'info' },
};

export function ServiceIcon({
  kind,
  isMuted,
}: {
  kind: ServiceKind;
  isMuted?: boolean;
}): ReactNode {
  const { icon, tone } = ICON_BY_KIND[kind];
  return <IconTile icon={icon} tone={isMuted ? 'neutral' : tone} />;
}

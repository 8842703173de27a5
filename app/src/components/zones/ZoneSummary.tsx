import type { Zone } from '@lintel/core/contract/zones';
import type { ReactNode } from 'react';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ActivationStatus } from '../admin/ActivationStatus';
import { IconTile } from '../ui/IconTile';
import { ItemSummary } from '../ui/ItemSummary';

export const ZONE_ICON = { icon: 'map-outline', tone: 'info' } as const;

export function ZoneIcon({ zone }: { zone: Zone }): ReactNode {
  const { icon, tone } = ZONE_ICON;
  return <IconTile icon={icon} tone={zone.active ? tone : 'neutral'} />;
}

export function ZoneSummary({ zone, detail }: { zone: Zone; detail?: string }): ReactNode {
  return (
    <ItemSummary
      leading={<ZoneIcon zone={zone} />}
      title={zone.name}
      detail={joinDetails(formatFloor(zone), detail)}
      trailing={<ActivationStatus isActive={zone.active} />}
    />
  );
}

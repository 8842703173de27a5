import type { Zone } from '@lintel/core/contract/zones';
import type { ReactNode } from 'react';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { ActivationStatus } from '../admin/ActivationStatus';
import { IconTile } from '../ui/IconTile';
import { ItemSummary } from '../ui/ItemSummary';
import { subjectIcons } from '../ui/subject-icons';

export function ZoneIcon({ zone }: { zone: Zone }): ReactNode {
  const { icon, tone } = subjectIcons.zones;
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

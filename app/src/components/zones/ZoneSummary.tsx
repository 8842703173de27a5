import type { Zone } from '@lintel/core/contract/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ItemSummary } from '../ui/ItemSummary';
import { Pill } from '../ui/Pill';

export const ZONE_ICON = { icon: 'map-outline', tone: 'info' } as const;

export function ZoneSummary({ zone, detail }: { zone: Zone; detail?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemSummary
      leading={<IconTile icon={ZONE_ICON.icon} tone={zone.active ? ZONE_ICON.tone : 'neutral'} />}
      title={zone.name}
      detail={joinDetails(formatFloor(zone), detail)}
      trailing={
        zone.active ? (
          <Icon name="chevron-forward" color="secondary" />
        ) : (
          <Pill label={t('zones.inactive')} />
        )
      }
    />
  );
}

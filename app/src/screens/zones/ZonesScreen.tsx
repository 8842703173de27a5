import type { Zone } from '@lintel/core/contract/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createActivationColumn } from '../../components/admin/ActivationStatus';
import { AdminListScreen } from '../../components/admin/AdminListScreen';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { Text } from '../../components/ui/Text';
import { NoZones } from '../../components/zones/NoZones';
import { ZoneFormSheet } from '../../components/zones/ZoneFormSheet';
import { ZoneIcon, ZoneSummary } from '../../components/zones/ZoneSummary';
import { useZones } from '../../services/zones';
import { useBuilding } from '../../stores/building';
import { formatFloor } from '../../utils/resource-text';

export function ZonesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useZones(useBuilding().id);
  const [formSheet, setFormSheet] = useState<{ zoneId?: string }>();

  return (
    <>
      <AdminListScreen<Zone>
        title={t('zones.title')}
        addLabel={t('zones.add')}
        onAdd={() => setFormSheet({})}
        query={query}
        items={query.data}
        getOpenLabel={({ name }) => t('common.editItem', { name })}
        onOpen={({ id }) => setFormSheet({ zoneId: id })}
        tableColumns={[
          {
            title: t('zones.name'),
            weight: 6,
            renderCell: (zone) => (
              <ItemSummary leading={<ZoneIcon zone={zone} />} title={zone.name} />
            ),
          },
          {
            title: t('zones.floor'),
            weight: 5,
            renderCell: (zone) => <Text>{formatFloor(zone)}</Text>,
          },
          createActivationColumn(),
        ]}
        renderCardContent={(zone) => <ZoneSummary zone={zone} />}
        emptyState={<NoZones onSetUp={() => setFormSheet({})} />}
      />
      {formSheet && (
        <ZoneFormSheet
          zone={query.data?.find(({ id }) => id === formSheet.zoneId)}
          onClose={() => setFormSheet(undefined)}
        />
      )}
    </>
  );
}

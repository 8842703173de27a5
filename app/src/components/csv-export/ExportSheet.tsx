import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { exportResources } from '../../services/csv-export';
import { useBuilding } from '../../stores/building';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';
import { BookingExportSheet } from './BookingExportSheet';

/** Offers both of a manager's exports. */
export function ExportSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId } = useBuilding();
  const [isExportingBookings, setIsExportingBookings] = useState(false);
  const resourceExport = useAction(async () => {
    await exportResources(buildingId);
    onClose();
  });

  return (
    <Sheet title={t('csvExport.label')} subtitle={t('csvExport.subtitle')} onClose={onClose}>
      <RowGroup>
        <GroupRow
          leading={<IconTile icon="business-outline" />}
          title={t('csvExport.resources.title')}
          detail={t('csvExport.resources.detail')}
          trailing={
            resourceExport.isPending ? (
              <ActivityIndicator aria-label={t('common.loading')} />
            ) : (
              <Icon name="download-outline" color="secondary" />
            )
          }
          onPress={() => !resourceExport.isPending && resourceExport.run()}
        />
        <GroupRow
          leading={<IconTile icon="calendar-outline" />}
          title={t('csvExport.bookings.label')}
          detail={t('csvExport.bookings.detail')}
          onPress={() => setIsExportingBookings(true)}
        />
      </RowGroup>
      {isExportingBookings && <BookingExportSheet onClose={() => setIsExportingBookings(false)} />}
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';
import { CalendarFeedSheet } from './CalendarFeedSheet';

export function CalendarFeedRow(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <GroupRow
        leading={<IconTile icon="calendar-outline" tone="success" />}
        title={t('calendars.title')}
        detail={t('calendars.detail')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarFeedSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

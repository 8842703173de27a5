import { getDayRange, getLocalDate, type LocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { ClosureFormSheet } from '../closures/ClosureFormSheet';
import { BookingExportSheet } from '../csv-export/BookingExportSheet';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

/** The content width from which all actions fit beside the title. */
const MIN_EXPANDED_WIDTH = 1000;

interface BoardAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface BoardActionsProps {
  date: LocalDate;
  /** Undefined while there is nothing to book. */
  onBook?: () => void;
}

/** The manager's buttons in the board's header. Narrow screens put the secondary ones in a sheet. */
export function BoardActions({ date, onBook }: BoardActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const [openSheet, setOpenSheet] = useState<'menu' | 'export' | 'closure'>();
  const { timezone } = useBuilding();
  const isPastDate = date < getLocalDate(useNow(), timezone);
  const closeSheet = (): void => setOpenSheet(undefined);
  const actions: BoardAction[] = [
    {
      label: t('board.parkingList.title'),
      icon: 'car-outline',
      onPress: () => navigateTo('ParkingList'),
    },
    {
      label: t('csvExport.label'),
      icon: 'download-outline',
      onPress: () => setOpenSheet('export'),
    },
    { label: t('board.addClosure'), icon: 'ban-outline', onPress: () => setOpenSheet('closure') },
  ];
  const bookAction =
    onBook &&
    ({ label: t('board.book.title'), icon: 'add', onPress: onBook } satisfies BoardAction);

  return (
    <>
      {contentWidth >= MIN_EXPANDED_WIDTH ? (
        actions.map((action) => <Button key={action.label} {...action} variant="outline" isSmall />)
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('board.moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {bookAction &&
        (isCompact ? <IconButton {...bookAction} /> : <Button {...bookAction} isSmall />)}
      {openSheet === 'menu' && (
        <Sheet title={t('board.moreActions')} onClose={closeSheet}>
          <RowGroup>
            {actions.map(({ label, icon, onPress }) => (
              <GroupRow
                key={label}
                leading={<IconTile icon={icon} />}
                title={label}
                onPress={onPress}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'export' && (
        <BookingExportSheet
          initialPeriod={{ firstDate: date, lastDate: date }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'closure' && (
        <ClosureFormSheet
          prefill={isPastDate ? undefined : { period: getDayRange(date, timezone) }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

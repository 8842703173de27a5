import { getDayRange } from '@lintel/core/rules/building-time';
import { isAssignable } from '@lintel/core/rules/parking';
import { listFreeResources } from '@lintel/core/rules/schedules';
import { DEFAULT_HOURS, getDefaultSlot } from '@lintel/core/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/board/Board';
import {
  BookForMemberSheet,
  type MemberBookingDraft,
} from '../../components/board/BookForMemberSheet';
import { DayFigures } from '../../components/board/DayFigures';
import { MemberBookingSheet } from '../../components/board/MemberBookingSheet';
import { ClosureFormSheet } from '../../components/closures/ClosureFormSheet';
import { BookingExportSheet } from '../../components/csv-export/BookingExportSheet';
import { combineQueries } from '../../components/layout/combine-queries';
import { SecondaryActions, type HeaderAction } from '../../components/layout/HeaderActions';
import { useBoardView } from '../../hooks/useBoardView';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBoard } from '../../services/board';
import { useClosures } from '../../services/closures';
import { navigateTo, type ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { createManagerRows, type MemberBooking } from '../../utils/board-rows';

export function ManagerBoardScreen({ route, navigation }: ScreenProps<'ManagerBoard'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const user = useUser();
  const now = useNow();
  const view = useBoardView({
    params: route.params,
    onChange: navigation.setParams,
    showsPastDays: true,
  });
  const { type, date, today } = view;
  const [draft, setDraft] = useState<MemberBookingDraft>();
  const [openBooking, setOpenBooking] = useState<MemberBooking>();
  const [openSheet, setOpenSheet] = useState<'export' | 'closure'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const day = getDayRange(date, building.timezone);

  const boardQuery = useBoard(building, type, date);
  const scheduleQuery = useSchedules(building, type, date);
  const closureQuery = useClosures(building.id, day);
  const rows =
    boardQuery.data &&
    scheduleQuery.data &&
    closureQuery.data &&
    createManagerRows(boardQuery.data, scheduleQuery.data, closureQuery.data, user.id);
  const query = combineQueries([boardQuery, scheduleQuery, closureQuery], rows);

  const slot = getDefaultSlot(
    date < today ? today : date,
    DEFAULT_HOURS[type],
    now,
    building.timezone,
  );
  const schedules = scheduleQuery.data ?? [];
  const freeResources = listFreeResources(schedules, slot);
  // A space with a feature, such as an accessible one, is proposed only if no other is free.
  const ordinaryResource = freeResources.find(
    (option) => type !== 'parking' || isAssignable(option, null),
  );
  const resource = ordinaryResource ?? freeResources[0] ?? schedules[0]?.resource;

  const secondaryActions: HeaderAction[] = [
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
    { label: t('closures.add'), icon: 'ban-outline', onPress: () => setOpenSheet('closure') },
  ];

  return (
    <>
      <Board
        title={t('board.managerTitle')}
        parent="Admin"
        view={view}
        query={query}
        actions={<SecondaryActions actions={secondaryActions} />}
        mainAction={
          resource && {
            label: t('board.book.title'),
            icon: 'add',
            onPress: () => setDraft({ target: { resource, slot } }),
          }
        }
        summary={<DayFigures date={date} />}
        onBook={(target) => setDraft({ target, member: { ...user, userId: user.id } })}
        onOpenBooking={setOpenBooking}
      />
      {draft && <BookForMemberSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
      {openSheet === 'export' && (
        <BookingExportSheet
          initialPeriod={{ firstDate: date, lastDate: date }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'closure' && (
        <ClosureFormSheet
          prefill={date < today ? undefined : { period: day }}
          onClose={closeSheet}
        />
      )}
      {openBooking && (
        <MemberBookingSheet booking={openBooking} onClose={() => setOpenBooking(undefined)} />
      )}
    </>
  );
}

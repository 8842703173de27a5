import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/board/Board';
import { ConfirmBookingSheet } from '../../components/bookings/ConfirmBookingSheet';
import { useBoardView } from '../../hooks/useBoardView';
import { useSchedules } from '../../services/availability';
import { useMyBookings, useMyPastBookings } from '../../services/bookings';
import type { ScreenProps } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { createEmployeeRows } from '../../utils/board-rows';
import type { BookingDraft } from '../../utils/booking-draft';

/** The board for every member. It is drawn from availability, which names nobody. */
export function DayBoardScreen({ route, navigation }: ScreenProps<'DayBoard'>): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const view = useBoardView({ params: route.params, onChange: navigation.setParams });
  const query = useSchedules(building, view.type, view.date);
  const upcomingBookings = useMyBookings(building.id).data ?? [];
  const pastBookings = useMyPastBookings(building.id, view.date === view.today).data ?? [];
  const rows = query.data && createEmployeeRows(query.data, [...upcomingBookings, ...pastBookings]);
  const [draft, setDraft] = useState<BookingDraft>();

  return (
    <>
      <Board
        title={t('board.title')}
        parent="Book"
        view={view}
        query={{ ...query, data: rows }}
        onBook={setDraft}
      />
      {draft && <ConfirmBookingSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}

import { getDayRange } from '@lintel/core/rules/building-time';
import { isAssignable } from '@lintel/core/rules/parking';
import { listFreeResources } from '@lintel/core/rules/schedules';
import { DEFAULT_HOURS, getDefaultSlot } from '@lintel/core/rules/slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Board } from '../../components/board/Board';
import { BoardActions } from '../../components/board/BoardActions';
import {
  BookForMemberSheet,
  type MemberBookingDraft,
} from '../../components/board/BookForMemberSheet';
import { DayFigures } from '../../components/board/DayFigures';
import { MemberBookingSheet } from '../../components/board/MemberBookingSheet';
import { combineQueries } from '../../components/layout/combine-queries';
import { useBoardView } from '../../hooks/useBoardView';
import { useNow } from '../../hooks/useNow';
import { useSchedules } from '../../services/availability';
import { useBoard } from '../../services/board';
import { useClosures } from '../../services/closures';
import type { ScreenProps } from '../../services/navigation';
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

  const boardQuery = useBoard(building, type, date);
  const scheduleQuery = useSchedules(building, type, date);
  const closureQuery = useClosures(building.id, getDayRange(date, building.timezone));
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

  return (
    <>
      <Board
        title={t('board.managerTitle')}
        parent="Admin"
        view={view}
        query={query}
        actions={
          <BoardActions
            date={date}
            onBook={resource && (() => setDraft({ target: { resource, slot } }))}
          />
        }
        summary={<DayFigures date={date} />}
        onBook={(target) => setDraft({ target, member: { ...user, userId: user.id } })}
        onOpenBooking={setOpenBooking}
      />
      {draft && <BookForMemberSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
      {openBooking && (
        <MemberBookingSheet booking={openBooking} onClose={() => setOpenBooking(undefined)} />
      )}
    </>
  );
}

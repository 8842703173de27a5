import type { Closure } from '@lintel/core/contract/closures';
import { createBoardScale, proposeSlot } from '@lintel/core/rules/board-layout';
import { isSameFloor } from '@lintel/core/rules/floors';
import type { TimeRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardView } from '../../hooks/useBoardView';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import type { BoardBlock, BoardRow, MemberBooking } from '../../utils/board-rows';
import { listFloors } from '../../utils/floors';
import { formatDate, pickDateFormat } from '../../utils/format-time';
import { NoResources } from '../bookings/NoResources';
import type { BookingTarget } from '../bookings/TargetFields';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { ClosureSheet } from '../closures/ClosureSheet';
import { ListScreen } from '../layout/ListScreen';
import type { QueryState } from '../layout/QueryContent';
import type { ScreenHeaderProps } from '../layout/ScreenHeader';
import { ResourceFormSheet } from '../resources/ResourceFormSheet';
import { Text } from '../ui/Text';
import { BoardCard, CARD_INSET } from './BoardCard';
import { BoardControls } from './BoardControls';
import type { BoardRowProps } from './BoardTrack';
import { TimelineScreen } from './TimelineScreen';

/** Below this content width, an hour is too narrow for a name and resources become cards. */
const MIN_TIMELINE_WIDTH = 700;
const NAME_COLUMN_WIDTH = 164;

interface BoardProps extends Pick<ScreenHeaderProps, 'actions' | 'mainAction'> {
  title: string;
  parent: 'Admin' | 'Book';
  view: BoardView;
  query: QueryState<BoardRow[]>;
  /** Shown between the header and the filters. */
  summary?: ReactNode;
  onBook(target: BookingTarget): void;
  onOpenBooking?: (booking: MemberBooking) => void;
}

/** Resources by hours, for managers and employees alike. The rows decide how much they reveal. */
export function Board({
  title,
  parent,
  view,
  query,
  actions,
  mainAction,
  summary,
  onBook,
  onOpenBooking,
}: BoardProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const now = useNow();
  const { contentWidth } = useLayout();
  const [isAddingResource, setIsAddingResource] = useState(false);
  const [openClosure, setOpenClosure] = useState<Closure>();
  const { date, today, type } = view;

  const allRows = query.data ?? [];
  const floors = listFloors(allRows.map(({ resource }) => resource)).filter(Boolean);
  const floor = floors.find((option) => option === view.floor);
  const rows = allRows.filter(
    ({ resource }) => floor === undefined || isSameFloor(resource.floor, floor),
  );

  const isTimeline = contentWidth >= MIN_TIMELINE_WIDTH;
  const axis = {
    ...createBoardScale(
      building,
      date,
      rows.flatMap(({ busyRanges }) => busyRanges),
      now,
    ),
    width: contentWidth - (isTimeline ? NAME_COLUMN_WIDTH : CARD_INSET),
  };

  function getBlockAction({ ownBookingId, booking }: BoardBlock): (() => void) | undefined {
    if (ownBookingId) return () => navigateTo('Booking', { bookingId: ownBookingId });
    return booking && onOpenBooking && (() => onOpenBooking(booking));
  }

  function getRowProps(row: BoardRow): BoardRowProps {
    const { resource } = row;
    function bookSlot(slot?: TimeRange): void {
      onBook({ resource, slot: slot ?? proposeSlot(row, date, now, building.timezone) });
    }
    return {
      row,
      axis,
      getBlockAction,
      onOpenClosure: setOpenClosure,
      onBook: resource.active && date >= today ? bookSlot : undefined,
    };
  }

  const dateText = formatDate(date, pickDateFormat(date, today, 'longDate'));
  const screenProps = {
    parent,
    actions,
    mainAction,
    query,
    items: rows,
    controls: (
      <>
        {summary}
        <BoardControls view={{ ...view, floor }} floors={floors} />
        <TimeZoneNote instants={[axis.start, axis.end]} />
      </>
    ),
    emptyState: <NoResources type={type} onAdd={() => setIsAddingResource(true)} />,
  };
  const parentTitle = t(parent === 'Admin' ? 'admin.title' : 'bookings.book.title');

  return (
    <>
      {isTimeline ? (
        <TimelineScreen
          {...screenProps}
          title={dateText}
          pageTitle={title}
          aboveTitle={
            <Text variant="detail">{t('board.breadcrumb', { parent: parentTitle, title })}</Text>
          }
          axis={axis}
          getRowProps={getRowProps}
        />
      ) : (
        <ListScreen
          {...screenProps}
          title={title}
          subtitle={dateText}
          getKey={({ resource }) => resource.id}
          renderCard={(row) => <BoardCard {...getRowProps(row)} />}
        />
      )}
      {openClosure && (
        <ClosureSheet closure={openClosure} onClose={() => setOpenClosure(undefined)} />
      )}
      {isAddingResource && (
        <ResourceFormSheet type={type} onClose={() => setIsAddingResource(false)} />
      )}
    </>
  );
}

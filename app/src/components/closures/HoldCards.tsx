import type { Booking } from '@lintel/core/contract/bookings';
import type { Closure } from '@lintel/core/contract/closures';
import type { Resource, ResourceType } from '@lintel/core/contract/resources';
import { hasOverlap, parseIsoRange, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveBooking } from '../../hooks/useMoveBooking';
import { useNow } from '../../hooks/useNow';
import { useMyBookings } from '../../services/bookings';
import { useClosures } from '../../services/closures';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { isEditable } from '../../utils/booking-state';
import { findBlockingClosure } from '../../utils/closure-search';
import { formatClosurePeriod, formatClosureReason } from '../../utils/closure-text';
import { formatFloor } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Text } from '../ui/Text';
import { ClosureIcon } from './ClosureIcon';

interface HoldCardsProps {
  closures: Closure[];
  /** The user's upcoming bookings, earliest first. */
  bookings: Booking[];
  /** Limits the cards to the holds of one type during a range. */
  filter?: { type: ResourceType; range: TimeRange };
}

interface HoldCardProps extends Omit<HoldCardsProps, 'filter'> {
  hold: Closure;
  resource: Resource;
}

function HoldCard({ hold, resource, closures, bookings }: HoldCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { id: userId } = useUser();
  const now = useNow();
  const move = useMoveBooking();
  const period = parseIsoRange(hold);
  const blockingClosure = findBlockingClosure(closures, resource, period, userId);
  const replacedBooking = bookings.find(
    (booking) =>
      booking.resource.type === resource.type &&
      booking.resourceId !== resource.id &&
      new Date(booking.end) > now &&
      hasOverlap(parseIsoRange(booking), period),
  );
  const canMove = replacedBooking !== undefined && isEditable(replacedBooking, now);

  function describeUse(): string {
    if (!replacedBooking) return t('closures.hold.use');
    // A booking that has started cannot move, and the daily limit forbids a second one.
    const key = canMove ? 'closures.hold.move' : 'closures.hold.useInstead';
    return t(key, { name: replacedBooking.resource.name });
  }

  return (
    <Card isHighlighted>
      <ItemSummary
        leading={<ClosureIcon reason="member" />}
        title={t('closures.hold.title', { name: resource.name })}
        detail={joinDetails(formatClosurePeriod(hold, now, timezone), formatFloor(resource))}
      />
      {hold.note !== '' && <Text>{hold.note}</Text>}
      {(canMove || !blockingClosure) && <Text variant="detail">{describeUse()}</Text>}
      {blockingClosure && (
        <Banner
          text={joinDetails(
            formatClosureReason(blockingClosure),
            formatClosurePeriod(blockingClosure, now, timezone),
          )}
        />
      )}
      {canMove && (
        <Button
          variant="soft"
          isSmall
          label={t('bookings.move.here')}
          isBusy={move.isPending}
          onPress={() => move.run({ booking: replacedBooking, resource })}
        />
      )}
    </Card>
  );
}

/** One card for each of `closures` that is held for the user and has not ended. */
export function HoldCards({ closures, bookings, filter }: HoldCardsProps): ReactNode {
  const { id: userId } = useUser();
  const now = useNow();
  const holds = closures
    .filter(({ heldFor, end }) => heldFor?.id === userId && new Date(end) > now)
    .filter(
      (hold) =>
        !filter ||
        (hold.resource?.type === filter.type && hasOverlap(parseIsoRange(hold), filter.range)),
    );
  return holds.map(
    (hold) =>
      hold.resource && (
        <HoldCard
          key={hold.id}
          hold={hold}
          resource={hold.resource}
          closures={closures}
          bookings={bookings}
        />
      ),
  );
}

/** `HoldCards` that load their own data. */
export function MyHolds({ filter }: Pick<HoldCardsProps, 'filter'>): ReactNode {
  const { id: buildingId } = useBuilding();
  const { data: closures = [] } = useClosures(buildingId);
  const { data: bookings = [] } = useMyBookings(buildingId);
  return <HoldCards closures={closures} bookings={bookings} filter={filter} />;
}

import { findSharedClosedRange } from '@lintel/core/rules/schedules';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnySpace } from '../../hooks/useAnySpace';
import { useOwnParking } from '../../hooks/useOwnParking';
import type { ResourceSearch } from '../../hooks/useResourceSearch';
import { useWeeklyParkingLimit } from '../../hooks/useWeeklyParkingLimit';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ItemSummary, type ItemSummaryProps } from '../ui/ItemSummary';
import { Sheet } from '../ui/Sheet';
import { WaitlistForm, WaitlistIcon } from './WaitlistForm';

interface ParkingDayCardProps {
  search: ResourceSearch;
  onPickAnySpace(): void;
}

/** The main action of the chosen day: see the booked space, book any, or join the waitlist. */
export function ParkingDayCard({ search, onPickAnySpace }: ParkingDayCardProps): ReactNode {
  const { t } = useTranslation();
  const { timezone, maxParkingDaysPerWeek: maxDays } = useBuilding();
  const { date, slot, schedules } = search;
  const { feature } = search.filters;
  const { bookingByDate, waitlistEntryByDate } = useOwnParking();
  const isOverWeeklyLimit = useWeeklyParkingLimit();
  const anySpace = useAnySpace(schedules, { ...slot, feature });
  const [isJoining, setIsJoining] = useState(false);

  function createSummary(): ItemSummaryProps | undefined {
    const booking = bookingByDate.get(date);
    if (booking) {
      return {
        leading: <IconTile icon="checkmark-circle-outline" tone="success" />,
        title: t('parking.held', { name: booking.resource.name }),
        detail: formatDateAndTimeRange(parseIsoRange(booking), timezone),
        trailing: (
          <Button
            variant="soft"
            isSmall
            label={t('parking.view')}
            onPress={() => navigateTo('Booking', { bookingId: booking.id })}
          />
        ),
      };
    }
    const closedRange = findSharedClosedRange(schedules, slot);
    if (closedRange) {
      return {
        leading: <IconTile icon="ban-outline" tone="neutral" />,
        title: t(`closures.status.${closedRange.reason}`),
        detail: closedRange.note || t('bookings.conflict.editTime'),
      };
    }
    if (isOverWeeklyLimit(date)) {
      return {
        leading: <IconTile icon="calendar-outline" tone="neutral" />,
        title: t('errors.weekly_parking_limit'),
        detail: t('bookings.conflict.weekly_parking_limit', { maxDays }),
      };
    }
    if (anySpace.space) {
      return {
        leading: <IconTile icon="sparkles-outline" />,
        title: t('parking.anySpace'),
        detail: anySpace.description,
        trailing: (
          <Button
            isSmall
            label={t('bookings.book.action')}
            accessibilityLabel={t('parking.bookAnySpace')}
            onPress={onPickAnySpace}
          />
        ),
      };
    }
    if (waitlistEntryByDate.has(date)) return undefined;
    return {
      leading: <WaitlistIcon />,
      title: t('parking.full.title'),
      detail: t('parking.full.detail'),
      trailing: <Button isSmall label={t('waitlist.join')} onPress={() => setIsJoining(true)} />,
    };
  }

  const summary = createSummary();
  return (
    <>
      {summary && (
        <Card isHighlighted={summary.trailing !== undefined}>
          <ItemSummary {...summary} />
        </Card>
      )}
      {isJoining && (
        <Sheet
          leading={<WaitlistIcon />}
          title={t('waitlist.joinTitle')}
          subtitle={formatDateAndTimeRange(slot, timezone)}
          onClose={() => setIsJoining(false)}
        >
          <WaitlistForm request={{ ...slot, feature }} onDone={() => setIsJoining(false)} />
        </Sheet>
      )}
    </>
  );
}

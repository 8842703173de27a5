import type { Booking } from '@lintel/core/contract/bookings';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { navigateTo } from '../../services/navigation';
import { useBuilding } from '../../stores/building';
import { getBookingState } from '../../utils/booking-state';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { formatLocation } from '../../utils/resource-text';
import { IconTile } from '../ui/IconTile';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { subjectIcons } from '../ui/subject-icons';

/** Opens the help form with the booking's details filled in. */
export function BookingHelpLinks({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const state = getBookingState(booking, now);
  const startsToday =
    getLocalDate(new Date(booking.start), timezone) === getLocalDate(now, timezone);
  const location = formatLocation(booking.resource);

  function reportOccupiedSpace(): void {
    const description = t('help.booking.occupied.description', {
      name: booking.resource.name,
      time: formatDateAndTimeRange(parseIsoRange(booking), timezone),
    });
    navigateTo('NewHelpRequest', { category: 'other', location, description });
  }

  if (state === 'cancelled') return null;
  return (
    <RowGroup>
      <GroupRow
        leading={<IconTile {...subjectIcons.help} />}
        title={t('help.booking.problem.title')}
        detail={t('help.booking.problem.detail')}
        onPress={() => navigateTo('NewHelpRequest', { category: 'maintenance', location })}
      />
      {(state === 'running' || (state === 'upcoming' && startsToday)) && (
        <GroupRow
          leading={<IconTile {...subjectIcons.help} icon="hand-left-outline" />}
          title={t('help.booking.occupied.title')}
          detail={t('help.booking.occupied.detail')}
          onPress={reportOccupiedSpace}
        />
      )}
    </RowGroup>
  );
}

import type { Home } from '@lintel/core/contract/home';
import { addLocalDays, getLocalDate } from '@lintel/core/rules/building-time';
import { fitSlotToOpeningHours } from '@lintel/core/rules/open-slots';
import { isWithinOpeningHours } from '@lintel/core/rules/opening-hours';
import { exceedsWeeklyLimit, getPrimaryFeature } from '@lintel/core/rules/parking';
import { getOccurrenceRange } from '@lintel/core/rules/recurrence';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useParkingByDate } from '../../hooks/useOwnParking';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import type { BookingDraft } from '../../utils/booking-draft';
import { findBlockingClosure } from '../../utils/closure-search';
import { formatTimeRange } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { ConfirmBookingSheet } from '../bookings/ConfirmBookingSheet';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Button } from '../ui/Button';
import { GroupRow, RowGroup } from '../ui/RowGroup';

function UsualSpaceRow({
  home,
  onPick,
}: {
  home: Home;
  onPick(draft: BookingDraft): void;
}): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { timezone, maxParkingDaysPerWeek } = building;
  const { id: userId } = useUser();
  const now = useNow();
  const { usualParking: usual, bookings, waitlistEntries } = home;
  const { bookingByDate, waitlistEntryByDate } = useParkingByDate(bookings.items, waitlistEntries);
  const tomorrow = addLocalDays(getLocalDate(now, timezone), 1);
  const isArranged = bookingByDate.has(tomorrow) || waitlistEntryByDate.has(tomorrow);
  if (!usual || isArranged) return null;

  const slot = fitSlotToOpeningHours(getOccurrenceRange(usual, tomorrow, timezone), building, now);
  const canPark =
    isWithinOpeningHours(building, slot) &&
    !findBlockingClosure(home.closures, usual.resource, slot, userId) &&
    !exceedsWeeklyLimit(home.parkingDays, { parkingDate: tomorrow }, maxParkingDaysPerWeek);
  if (!canPark) return null;

  // "Any free space" prefers the usual one, and still succeeds if that is taken.
  const draft = { resource: null, feature: getPrimaryFeature(usual.resource), slot };
  return (
    <RowGroup>
      <GroupRow
        leading={<ResourceIcon type="parking" />}
        title={t('parking.tomorrow.title')}
        detail={joinDetails(
          t('parking.tomorrow.usual', { name: usual.resource.name }),
          formatTimeRange(slot, timezone),
        )}
        trailing={
          <Button
            variant="soft"
            isSmall
            label={t('bookings.book.action')}
            accessibilityLabel={t('parking.tomorrow.action')}
            onPress={() => onPick(draft)}
          />
        }
      />
    </RowGroup>
  );
}

/** Offers tomorrow's parking to a user who has a usual space and nothing arranged yet. */
export function ParkTomorrowCard({ home }: { home: Home }): ReactNode {
  const [draft, setDraft] = useState<BookingDraft>();
  return (
    <>
      <UsualSpaceRow home={home} onPick={setDraft} />
      {draft && <ConfirmBookingSheet initialDraft={draft} onClose={() => setDraft(undefined)} />}
    </>
  );
}

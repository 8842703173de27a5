import type { Home } from '@lintel/core/contract/home';
import { addLocalDays, getLocalDate } from '@lintel/core/rules/building-time';
import { getPrimaryFeature } from '@lintel/core/rules/parking';
import { getOccurrenceRange } from '@lintel/core/rules/recurrence';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useParkingByDate } from '../../hooks/useOwnParking';
import { useBuilding } from '../../stores/building';
import type { BookingDraft } from '../../utils/booking-draft';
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
  const { timezone } = useBuilding();
  const { usualParking: usual, bookings, waitlistEntries } = home;
  const { bookingByDate, waitlistEntryByDate } = useParkingByDate(bookings.items, waitlistEntries);
  const tomorrow = addLocalDays(getLocalDate(useNow(), timezone), 1);
  const isArranged = bookingByDate.has(tomorrow) || waitlistEntryByDate.has(tomorrow);
  if (!usual || isArranged) return null;

  const slot = getOccurrenceRange(usual, tomorrow, timezone);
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

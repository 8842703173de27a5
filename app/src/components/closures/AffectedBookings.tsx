import type { ClosureImpact } from '@lintel/core/contract/closures';
import { hasStarted } from '@lintel/core/rules/booking-rules';
import { parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { formatDateAndTimeRange } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { InlineQueryStatus } from '../layout/InlineQueryStatus';
import { Banner } from '../ui/Banner';
import { Pill } from '../ui/Pill';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const COLLAPSED_BOOKING_COUNT = 3;

/** The bookings that overlap a closure. */
export function AffectedBookings({ query }: { query: UseQueryResult<ClosureImpact> }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);

  if (query.isPaused || !query.isSuccess) {
    return (
      <InlineQueryStatus
        query={query}
        loadingText={t('closures.impact.checking')}
        offlineText={t('closures.impact.offline')}
      />
    );
  }

  const { bookings, upcomingCount, startedCount } = query.data;
  const totalCount = upcomingCount + startedCount;
  if (totalCount === 0) {
    return (
      <Banner tone="success" icon="checkmark-circle-outline" text={t('closures.impact.none')} />
    );
  }

  const shownBookings = isExpanded ? bookings : bookings.slice(0, COLLAPSED_BOOKING_COUNT);
  const unlistedCount = totalCount - shownBookings.length;
  const expandAction = { label: t('closures.impact.showMore'), onPress: () => setIsExpanded(true) };

  return (
    <Section
      title={t('closures.impact.title', { count: totalCount })}
      action={shownBookings.length < bookings.length ? expandAction : undefined}
    >
      <RowGroup>
        {shownBookings.map((booking) => {
          const range = parseIsoRange(booking);
          return (
            <GroupRow
              key={booking.id}
              title={joinDetails(booking.ownerName, booking.resourceName)}
              detail={formatDateAndTimeRange(range, timezone)}
              trailing={hasStarted(range, now) && <Pill label={t('closures.impact.started')} />}
            />
          );
        })}
      </RowGroup>
      {isExpanded && unlistedCount > 0 && (
        <Text variant="detail">{t('closures.impact.unlisted', { count: unlistedCount })}</Text>
      )}
      {startedCount > 0 && (
        <Text variant="detail">{t('closures.impact.startedStay', { count: startedCount })}</Text>
      )}
    </Section>
  );
}

import type { BookingDetail } from '@lintel/core/contract/bookings';
import { getDurationMinutes, parseIsoRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { createDayScale } from '../../utils/day-scale';
import {
  formatDate,
  formatDateAndTime,
  formatDateInZone,
  formatDuration,
  formatTimeRange,
} from '../../utils/format-time';
import { formatRecurrence } from '../../utils/recurrence-text';
import { formatResourceDetails } from '../../utils/resource-text';
import { joinDetails } from '../../utils/text';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { ResourceIcon } from '../resources/ResourceIcon';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { GroupRow, RowGroup } from '../ui/RowGroup';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BookingStatusPill } from './BookingStatusPill';
import { DayStrip } from './DayStrip';

export function BookingFacts({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { plate } = useUser();
  const { resource, series, cancellation } = booking;
  const range = parseIsoRange(booking);

  return (
    <>
      <Card>
        <Column gap="xxs">
          <Text variant="title">{formatTimeRange(range, timezone)}</Text>
          <Row gap="sm" justify="space-between" wraps>
            <Text color="secondary">
              {joinDetails(
                formatDateInZone(range.start, timezone, 'longDate'),
                formatDuration(getDurationMinutes(range)),
              )}
            </Text>
            <BookingStatusPill
              booking={booking}
              fallback={<Pill tone="success" label={t('bookings.status.upcoming')} />}
            />
          </Row>
        </Column>
        {booking.status === 'confirmed' && (
          <DayStrip scale={createDayScale(range, timezone)} busyRanges={[]} slot={range} />
        )}
        <TimeZoneNote instants={[range.start]} />
      </Card>
      <RowGroup>
        <GroupRow
          leading={<ResourceIcon type={resource.type} />}
          title={resource.name}
          detail={formatResourceDetails(resource)}
        />
        {series && (
          <GroupRow
            leading={<IconTile icon="repeat-outline" tone="neutral" />}
            title={formatRecurrence(series)}
            detail={
              series.lastDate < series.firstDate
                ? t('series.cancelled')
                : t('series.untilDate', { date: formatDate(series.lastDate, 'longDate') })
            }
          />
        )}
        {resource.type === 'parking' && plate ? (
          <GroupRow
            leading={<IconTile icon="card-outline" tone="neutral" />}
            title={plate}
            detail={t('parking.plate.title')}
          />
        ) : null}
        {cancellation && (
          <GroupRow
            leading={<IconTile icon="close-circle-outline" tone="danger" />}
            title={t(`bookings.detail.cancelled.${cancellation.cause}`, {
              name: cancellation.cancelledByName,
            })}
            detail={formatDateAndTime(new Date(cancellation.cancelledAt), timezone)}
          />
        )}
      </RowGroup>
      <Banner tone="neutral" icon="chatbox-outline" text={cancellation?.reason ?? undefined} />
    </>
  );
}

import { getLocalDate } from '@lintel/core/rules/building-time';
import { fitSlotToOpeningHours } from '@lintel/core/rules/open-slots';
import { moveSlotToDate } from '@lintel/core/rules/slots';
import { getDurationMinutes, type TimeRange } from '@lintel/core/rules/time-ranges';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { spacing } from '../../theme/metrics';
import { createDayScale } from '../../utils/day-scale';
import { formatDateAndTimeRange, formatDuration } from '../../utils/format-time';
import { TimeZoneNote } from '../buildings/TimeZoneNote';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { DateStrip } from './DateStrip';
import { DayStripPicker } from './DayStripPicker';
import { SlotFields } from './SlotFields';

interface SlotCardProps {
  slot: TimeRange;
  busyRanges: TimeRange[];
  onChange(slot: TimeRange): void;
  /** When set, a link that calls it replaces the date and time fields. */
  onExpand?: () => void;
}

/** The time of a booking that is being made or changed. */
export function SlotCard({ slot, busyRanges, onChange, onExpand }: SlotCardProps): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { timezone } = building;
  const now = useNow();

  function pickSlot(pickedSlot: TimeRange): void {
    onChange(fitSlotToOpeningHours(pickedSlot, building, now));
  }

  return (
    <Column gap="sm">
      <Card>
        <Row>
          <Row gap="none" align="baseline" fills wraps style={styles.summary}>
            <Text variant="strong">{formatDateAndTimeRange(slot, timezone)}</Text>
            <Text variant="detail">{formatDuration(getDurationMinutes(slot))}</Text>
          </Row>
          {onExpand && <TextLink label={t('bookings.change.label')} onPress={onExpand} />}
        </Row>
        <DayStripPicker
          scale={createDayScale(slot, timezone)}
          busyRanges={busyRanges}
          slot={slot}
          onPick={pickSlot}
        />
        <TimeZoneNote instants={[slot.start]} />
      </Card>
      {!onExpand && (
        <>
          <DateStrip
            value={getLocalDate(slot.start, timezone)}
            onChange={(date) => pickSlot(moveSlotToDate(slot, date, now, timezone))}
          />
          <FieldRow>
            <SlotFields slot={slot} onChange={onChange} />
          </FieldRow>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { columnGap: spacing.sm } });

import type { MeasuredHours, TypeUsage } from '@lintel/core/contract/usage';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { formatMinuteOfDay } from '../../utils/format-time';
import { formatWeekday } from '../../utils/recurrence-text';
import { formatShare } from '../../utils/usage-text';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_TICK_COUNT = 4;
const LEGEND_SHARES = [0, 0.25, 0.5, 0.75, 1];
/** Keeps a small share distinguishable from none. */
const MIN_OPACITY = 0.1;

interface HeatMapProps {
  heatMap: TypeUsage['heatMap'];
  measuredHours: MeasuredHours;
  tone: Tone;
}

interface Cell {
  day: string;
  hour: number;
  share: number;
}

function formatHourStart(hour: number): string {
  return formatMinuteOfDay(hour * minutesInHour);
}

/** The measured hours, extended to every hour that has a booking. */
function listShownHours(measuredHours: MeasuredHours, bookedCells: Cell[]): number[] {
  const startMinute = Math.min(...measuredHours.map((day) => day.startMinute));
  const endMinute = Math.max(...measuredHours.map((day) => day.endMinute));
  const bookedHours = bookedCells.map(({ hour }) => hour);
  const firstHour = Math.min(Math.floor(startMinute / minutesInHour), ...bookedHours);
  const lastHour = Math.max(Math.ceil(endMinute / minutesInHour) - 1, ...bookedHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

function ShareCell({ share, tone }: { share: number; tone: Tone }): ReactNode {
  const { colors } = useTheme();
  const fill =
    share === 0
      ? { backgroundColor: colors.inset }
      : { backgroundColor: colors[tone], opacity: MIN_OPACITY + share * (1 - MIN_OPACITY) };
  return <View style={[styles.cell, fill]} />;
}

export function HeatMap({ heatMap, measuredHours, tone }: HeatMapProps): ReactNode {
  const { t } = useTranslation();
  const rows = heatMap.map((shares, dayIndex) => ({ day: formatWeekday(dayIndex + 1), shares }));
  const bookedCells = rows.flatMap(({ day, shares }) =>
    shares.flatMap((share, hour): Cell[] => (share ? [{ day, hour, share }] : [])),
  );
  const [peak] = [...bookedCells].sort((a, b) => b.share - a.share);
  const hours = listShownHours(measuredHours, bookedCells);
  const tickInterval = Math.ceil(hours.length / MAX_TICK_COUNT);

  function describeRow(day: string): string {
    const parts = bookedCells
      .filter((cell) => cell.day === day)
      .map(({ hour, share }) => `${formatHourStart(hour)} ${formatShare(share)}`);
    return parts.length === 0
      ? t('usage.heatMap.emptyRow', { day })
      : t('usage.heatMap.row', { day, hours: parts.join(', ') });
  }

  return (
    <Card>
      <Text variant="strong">
        {peak
          ? t('usage.heatMap.peak', {
              day: peak.day,
              time: formatHourStart(peak.hour),
              share: formatShare(peak.share),
            })
          : t('usage.heatMap.none')}
      </Text>
      <Column gap="xxs">
        <Row aria-hidden gap="none" style={styles.ticks}>
          {hours.map(
            (hour, index) =>
              index % tickInterval === 0 && (
                <Text
                  key={hour}
                  variant="caption"
                  numberOfLines={1}
                  style={[styles.tick, { left: `${(100 * index) / hours.length}%` }]}
                >
                  {formatHourStart(hour)}
                </Text>
              ),
          )}
        </Row>
        {rows.map(({ day, shares }) => (
          <Row
            key={day}
            accessible
            role="img"
            aria-label={describeRow(day)}
            gap="xxs"
            style={styles.row}
          >
            <Text variant="caption" numberOfLines={1} style={styles.day}>
              {day}
            </Text>
            {hours.map((hour) => (
              <ShareCell key={hour} share={shares[hour] ?? 0} tone={tone} />
            ))}
          </Row>
        ))}
      </Column>
      <Row aria-hidden gap="sm" justify="flex-end">
        <Text variant="caption">{formatShare(0)}</Text>
        <Row gap="xxs" style={styles.legend}>
          {LEGEND_SHARES.map((share) => (
            <ShareCell key={share} share={share} tone={tone} />
          ))}
        </Row>
        <Text variant="caption">{formatShare(1)}</Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticks: { height: spacing.xl, marginLeft: sizes.tile + spacing.xxs },
  tick: { position: 'absolute', width: sizes.tileLarge },
  row: { minHeight: spacing.xxl },
  day: { width: sizes.tile },
  cell: { flex: 1, alignSelf: 'stretch', borderRadius: spacing.xs },
  legend: { width: sizes.photoTile, height: spacing.md },
});

import type { Usage, UsagePeriod } from '@lintel/core/contract/usage';
import { addLocalDays, type LocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles } from '../../theme/define-styles';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/format-time';
import { Card } from '../ui/Card';
import { ItemSummary } from '../ui/ItemSummary';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 88;

interface UnmetParkingChartProps {
  unmetParking: Usage['unmetParking'];
  period: UsagePeriod;
}

export function countUnmetRequests(unmetParking: Usage['unmetParking']): number {
  return unmetParking.reduce((sum, { requestCount }) => sum + requestCount, 0);
}

function listDates({ from, to }: UsagePeriod): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = from; date <= to; date = addLocalDays(date, 1)) dates.push(date);
  return dates;
}

function DailyBars({ unmetParking, period }: UnmetParkingChartProps): ReactNode {
  const styles = useStyles();
  const countByDate = new Map(unmetParking.map(({ date, requestCount }) => [date, requestCount]));
  const maxCount = Math.max(...countByDate.values());
  const description = unmetParking
    .map(({ date, requestCount }) => `${formatDate(date, 'longDate')}: ${requestCount}`)
    .join(', ');

  return (
    <Column accessible role="img" aria-label={description} gap="xs">
      <Text variant="caption">{maxCount}</Text>
      <Row gap="none" align="flex-end" style={styles.plot}>
        {listDates(period).map((date) => (
          <Column key={date} fills align="center">
            <View
              style={[
                styles.bar,
                { height: (PLOT_HEIGHT * (countByDate.get(date) ?? 0)) / maxCount },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        <Text variant="caption">{formatDate(period.from, 'dayAndMonth')}</Text>
        <Text variant="caption">{formatDate(period.to, 'dayAndMonth')}</Text>
      </Row>
    </Column>
  );
}

export function UnmetParkingChart(props: UnmetParkingChartProps): ReactNode {
  const { t } = useTranslation();
  const count = countUnmetRequests(props.unmetParking);
  return (
    <Card>
      <ItemSummary
        title={count === 0 ? t('usage.unmet.none') : t('usage.unmet.summary', { count })}
        detail={t('usage.unmet.explanation')}
      />
      {count > 0 && <DailyBars {...props} />}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  plot: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopColor: colors.hairline,
    borderBottomColor: colors.busy,
  },
  bar: {
    width: '70%',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.warning,
  },
}));

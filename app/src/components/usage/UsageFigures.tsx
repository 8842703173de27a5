import { RESOURCE_TYPES } from '@lintel/core/contract/resources';
import type { Usage } from '@lintel/core/contract/usage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { formatDate } from '../../utils/format-time';
import { formatMeasuredHours, formatShare } from '../../utils/usage-text';
import { FigureCard } from '../ui/FigureCard';
import { Grid } from '../ui/Grid';
import { subjectIcons } from '../ui/subject-icons';
import { Text } from '../ui/Text';
import { countUnmetRequests } from './UnmetParkingChart';

const MIN_SINGLE_ROW_WIDTH = 840;

export function UsageFigures({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const basis = useBuilding().openingHours ? 'openingHours' : 'standardWeek';
  const unmetCount = countUnmetRequests(usage.unmetParking);
  return (
    <>
      <Grid columnCount={contentWidth < MIN_SINGLE_ROW_WIDTH ? 2 : 4}>
        {RESOURCE_TYPES.map((type) => (
          <FigureCard
            key={type}
            {...subjectIcons[type]}
            value={formatShare(usage.types[type].share)}
            label={t(isCompact ? `usage.shortLabels.${type}` : `usage.bookedShare.${type}`)}
          />
        ))}
        <FigureCard
          icon="hourglass-outline"
          tone="warning"
          value={String(unmetCount)}
          label={
            isCompact
              ? t('usage.shortLabels.unmet')
              : t('usage.unmet.figure', { count: unmetCount })
          }
        />
      </Grid>
      <Text variant="detail">
        {t(`usage.basis.${basis}`, { hours: formatMeasuredHours(usage.measuredHours) })}
        {usage.hoursChangedOn &&
          ` ${t('usage.hoursChanged', { date: formatDate(usage.hoursChangedOn, 'dayAndMonth') })}`}
      </Text>
    </>
  );
}

import type { LocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useDaySummary } from '../../services/board';
import { useBuilding } from '../../stores/building';
import { useLayout } from '../../theme/useLayout';
import { formatShare } from '../../utils/usage-text';
import { FigureCard } from '../ui/FigureCard';
import { Grid } from '../ui/Grid';
import { subjectIcons } from '../ui/subject-icons';

const MIN_FOUR_COLUMN_WIDTH = 900;

/** Keeps the cards' size while the figures are loading or cannot be loaded. */
const NO_VALUE = '–';

/** How full the building is on `date`. Phones show rooms and parking only. */
export function DayFigures({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const { isCompact, contentWidth } = useLayout();
  const isToday = date === useToday();
  const summary = useDaySummary(building, date).data;
  const waitingCount = isToday ? summary?.nextDayWaitingCount : summary?.waitingCount;
  const fractionKey = isCompact ? 'board.figures.shortFraction' : 'board.figures.fraction';
  const shortLabels = isToday ? 'board.figures.today' : 'board.figures.otherDay';

  return (
    <Grid columnCount={contentWidth >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2}>
      <FigureCard
        {...subjectIcons.room}

        value={summary ? formatShare(summary.roomShare) : NO_VALUE}
        label={t(isCompact ? `${shortLabels}.room` : 'board.figures.room')}
      />
      {!isCompact && (
        <FigureCard
          {...subjectIcons.office}
          value={summary ? t(fractionKey, summary.office) : NO_VALUE}
          label={t('board.figures.office')}
        />
      )}
      <FigureCard
        {...subjectIcons.parking}

        value={summary ? t(fractionKey, summary.parking) : NO_VALUE}
        label={t(isCompact ? `${shortLabels}.parking` : 'board.figures.parking')}
      />
      {!isCompact && (
        <FigureCard
          icon="hourglass-outline"
          tone="warning"
          value={String(waitingCount ?? NO_VALUE)}
          label={t(isToday ? 'board.figures.waitingTomorrow' : 'board.figures.waiting')}
        />
      )}
    </Grid>
  );
}

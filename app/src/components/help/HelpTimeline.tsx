import type { HelpRequest } from '@lintel/core/contract/help';
import { HELP_STATUSES, REOPEN_WINDOW_DAYS } from '@lintel/core/rules/help-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useBuilding } from '../../stores/building';
import { useUser } from '../../stores/session';
import { formatTimestamp } from '../../utils/format-timestamp';
import { joinDetails } from '../../utils/text';
import { Timeline } from '../ui/Timeline';

/** Everything that has happened to the request, followed by the statuses that remain. */
export function HelpTimeline({ request }: { request: HelpRequest }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const now = useNow();
  const isOwnRequest = useUser().id === request.userId;
  const formatInstant = (instant: string): string =>
    formatTimestamp(new Date(instant), now, timezone);

  const firstStep = { title: t('help.statuses.open'), detail: formatInstant(request.createdAt) };
  const changeSteps = request.statusChanges.map(({ status, actorName, note, createdAt }) => ({
    title: status === 'open' ? t('help.detail.reopened') : t(`help.statuses.${status}`),
    detail: joinDetails(
      actorName ?? t('help.detail.closedAutomatically'),
      formatInstant(createdAt),
    ),
    note,
  }));
  const remainingSteps = HELP_STATUSES.slice(HELP_STATUSES.indexOf(request.status) + 1).map(
    (status) => ({
      title: t(`help.statuses.${status}`),
      detail:
        status === 'resolved' && isOwnRequest
          ? t('help.detail.reopenWindow', { count: REOPEN_WINDOW_DAYS })
          : undefined,
    }),
  );

  const steps = [firstStep, ...changeSteps, ...remainingSteps];
  return (
    <Timeline
      steps={steps}
      currentIndex={request.status === 'closed' ? steps.length : changeSteps.length}
    />
  );
}

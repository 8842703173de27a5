import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDeviceDateAndTime } from '../../utils/format-device-time';
import { Card } from '../ui/Card';
import { Timeline } from '../ui/Timeline';

interface DeletionTimelineProps {
  requestedAt: Date;
  eraseAt: Date;
  isErasing: boolean;
}

export function DeletionTimeline({
  requestedAt,
  eraseAt,
  isErasing,
}: DeletionTimelineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Timeline
        currentIndex={isErasing ? 2 : 1}
        steps={[
          { title: t('deletion.steps.requested'), detail: formatDeviceDateAndTime(requestedAt) },
          { title: t('deletion.steps.hidden'), detail: t('deletion.steps.hiddenDetail') },
          {
            title: t('deletion.steps.erased'),
            detail: t('deletion.steps.erasedDetail', { time: formatDeviceDateAndTime(eraseAt) }),
          },
        ]}
      />
    </Card>
  );
}

import type { SpaceRequest } from '@lintel/core/rules/parking';
import { formatIsoRange } from '@lintel/core/rules/time-ranges';
import { listExpiryTimes } from '@lintel/core/rules/waitlist';
import { addHours } from 'date-fns/addHours';
import { closestTo } from 'date-fns/closestTo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { joinWaitlist } from '../../services/parking';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDateAndTime } from '../../utils/format-time';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TimeField } from '../ui/TimeField';

const DEFAULT_WAIT_HOURS = 2;

export function WaitlistIcon(): ReactNode {
  return <IconTile icon="hourglass-outline" tone="warning" />;
}

export function WaitlistForm({
  request,
  onDone,
}: {
  request: SpaceRequest;
  onDone(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id: buildingId, timezone } = useBuilding();
  const expiryTimes = listExpiryTimes(request, useNow());
  const [chosenExpiry, setChosenExpiry] = useState(addHours(request.start, DEFAULT_WAIT_HOURS));
  const expiresAt = closestTo(chosenExpiry, expiryTimes) ?? chosenExpiry;

  const join = useAction(async () => {
    const entry = await joinWaitlist({
      buildingId,
      ...formatIsoRange(request),
      feature: request.feature,
      expiresAt: expiresAt.toISOString(),
    });
    const position = entry && t('waitlist.position', { count: entry.position, ordinal: true });
    showToast(position ? t('waitlist.joined', { position }) : t('waitlist.granted'));
    onDone();
  });

  return (
    <Column gap="lg">
      <Text color="secondary">{t('waitlist.explanation')}</Text>
      <Column gap="sm">
        <TimeField
          label={t('waitlist.expiry')}
          timeZone={timezone}
          options={expiryTimes.map((value) => ({
            value,
            label: formatDateAndTime(value, timezone),
          }))}
          value={expiresAt}
          onChange={setChosenExpiry}
        />
        <Text variant="detail">{t('waitlist.expiryHint')}</Text>
      </Column>
      <Button label={t('waitlist.join')} isBusy={join.isPending} onPress={join.run} />
    </Column>
  );
}

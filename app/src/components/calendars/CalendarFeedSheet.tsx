import { getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { createCalendarFeed, deleteCalendarFeed, useCalendarFeed } from '../../services/calendars';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDate } from '../../utils/format-time';
import { QueryContent } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { FeedInstructions } from './FeedInstructions';

export function CalendarFeedSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useCalendarFeed(building.id);
  const [url, setUrl] = useState<string | null>(null);
  const [actionToConfirm, setActionToConfirm] = useState<'replace' | 'turnOff' | null>(null);

  const creation = useAction(async () => {
    setUrl(await createCalendarFeed(building.id));
    setActionToConfirm(null);
  });
  const deletion = useAction(async () => {
    await deleteCalendarFeed(building.id);
    setActionToConfirm(null);
    showToast(t('calendars.turnedOff'));
  });
  const confirmedAction = actionToConfirm === 'replace' ? creation : deletion;

  function renderControls(createdAt: string | null): ReactNode {
    if (!createdAt) {
      return (
        <Button
          label={t('calendars.createLink')}
          isBusy={creation.isPending}
          onPress={creation.run}
        />
      );
    }
    const date = formatDate(getLocalDate(new Date(createdAt), building.timezone), 'dateWithYear');
    return (
      <Column gap="sm">
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          text={t('calendars.activeSince', { date })}
        />
        <Button
          variant="outline"
          label={t('calendars.replace.label')}
          onPress={() => setActionToConfirm('replace')}
        />
        <Button
          variant="dangerOutline"
          label={t('calendars.turnOff.label')}
          onPress={() => setActionToConfirm('turnOff')}
        />
      </Column>
    );
  }

  return (
    <Sheet
      title={t('calendars.title')}
      leading={<IconTile icon="calendar-outline" tone="success" />}
      onClose={onClose}
    >
      {url ? (
        <FeedInstructions url={url} />
      ) : (
        <>
          <Text color="secondary">{t('calendars.introduction', { name: building.name })}</Text>
          <QueryContent query={query} skeletonRowCount={1}>
            {({ createdAt }) => renderControls(createdAt)}
          </QueryContent>
        </>
      )}
      {actionToConfirm && (
        <ConfirmSheet
          title={t(`calendars.${actionToConfirm}.title`)}
          message={t(`calendars.${actionToConfirm}.message`)}
          confirmLabel={t(`calendars.${actionToConfirm}.label`)}
          isBusy={confirmedAction.isPending}
          onConfirm={confirmedAction.run}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </Sheet>
  );
}

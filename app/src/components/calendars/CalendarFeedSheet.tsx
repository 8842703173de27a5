import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { createCalendarFeed, deleteCalendarFeed, useCalendarFeed } from '../../services/calendars';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDateInZone } from '../../utils/format-time';
import { ConfirmButton } from '../layout/ConfirmButton';
import { QueryContent } from '../layout/QueryContent';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Sheet } from '../ui/Sheet';
import { SheetActions } from '../ui/SheetActions';
import { Text } from '../ui/Text';
import { FeedInstructions } from './FeedInstructions';

export function CalendarFeedSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const building = useBuilding();
  const query = useCalendarFeed(building.id);
  const [url, setUrl] = useState<string>();

  async function createFeed(): Promise<void> {
    setUrl(await createCalendarFeed(building.id));
  }

  async function deleteFeed(): Promise<void> {
    await deleteCalendarFeed(building.id);
    showToast(t('calendars.turnedOff'));
  }

  const creation = useAction(createFeed);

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
    const date = formatDateInZone(new Date(createdAt), building.timezone, 'dateWithYear');
    return (
      <>
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          text={t('calendars.activeSince', { date })}
        />
        <SheetActions>
          <ConfirmButton
            variant="outline"
            label={t('calendars.replace.label')}
            confirmation={{
              title: t('calendars.replace.title'),
              message: t('calendars.replace.message'),
              confirmLabel: t('calendars.replace.label'),
            }}
            onConfirm={createFeed}
          />
          <ConfirmButton
            variant="dangerOutline"
            label={t('calendars.turnOff.label')}
            confirmation={{
              title: t('calendars.turnOff.title'),
              message: t('calendars.turnOff.message'),
              confirmLabel: t('calendars.turnOff.label'),
            }}
            onConfirm={deleteFeed}
          />
        </SheetActions>
      </>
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
    </Sheet>
  );
}

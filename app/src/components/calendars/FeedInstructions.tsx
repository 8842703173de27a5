import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/clipboard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const CALENDAR_APPS = ['outlook', 'google', 'apple'] as const;
type CalendarApp = (typeof CALENDAR_APPS)[number];

/** A new feed's URL, and how to subscribe to it in each calendar app. */
export function FeedInstructions({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const [calendarApp, setCalendarApp] = useState<CalendarApp>('outlook');
  return (
    <>
      <Banner icon="lock-closed-outline" text={t('calendars.linkWarning')} />
      <Card>
        <Text variant="detail" selectable>
          {url}
        </Text>
        <Button
          icon="link-outline"
          label={t('common.copyLink')}
          onPress={() => void copyText(url)}
        />
      </Card>
      <Column>
        <SegmentedControl<CalendarApp>
          label={t('calendars.appChoice')}
          options={CALENDAR_APPS.map((value) => ({
            value,
            label: t(`calendars.apps.${value}.name`),
          }))}
          value={calendarApp}
          onChange={setCalendarApp}
        />
        <Text>{t(`calendars.apps.${calendarApp}.steps`)}</Text>
        <Text variant="detail">{t('calendars.delay')}</Text>
      </Column>
    </>
  );
}

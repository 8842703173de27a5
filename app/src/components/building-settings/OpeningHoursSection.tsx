import type { DailyHours } from '@lintel/core/rules/opening-hours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWeekday, ISO_WEEKDAYS, MONDAY_TO_FRIDAY } from '../../utils/recurrence-text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { FieldMessage } from '../ui/FieldMessage';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { DailyHoursRow, DEFAULT_DAILY_HOURS } from './DailyHoursRow';

const DEFAULT_WEEK = MONDAY_TO_FRIDAY.map((weekday) => ({ weekday, ...DEFAULT_DAILY_HOURS }));

interface WeekFieldsProps {
  week: DailyHours[];
  onChange(week: DailyHours[]): void;
}

function WeekFields({ week, onChange }: WeekFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [firstDay] = week;
  const hasDifferentHours = week.some(
    (day) => day.startMinute !== firstDay?.startMinute || day.endMinute !== firstDay.endMinute,
  );

  function changeDay(weekday: number, hours: DailyHours | undefined): void {
    const days = week.filter((day) => day.weekday !== weekday);
    if (hours) days.push(hours);
    onChange(days.sort((a, b) => a.weekday - b.weekday));
  }

  return (
    <Column gap="sm">
      {ISO_WEEKDAYS.map((weekday) => (
        <DailyHoursRow
          key={weekday}
          weekday={weekday}
          hours={week.find((day) => day.weekday === weekday)}
          onChange={(hours) => changeDay(weekday, hours)}
        />
      ))}
      {!firstDay && <FieldMessage error={t('buildingSettings.hours.required')} />}
      {firstDay && hasDifferentHours && (
        <Button
          variant="soft"
          isSmall
          icon="copy-outline"
          label={t('buildingSettings.hours.copy', { weekday: formatWeekday(firstDay.weekday) })}
          onPress={() => onChange(week.map(({ weekday }) => ({ ...firstDay, weekday })))}
        />
      )}
    </Column>
  );
}

interface OpeningHoursSectionProps {
  value: DailyHours[] | null;
  onChange(openingHours: DailyHours[] | null): void;
}

export function OpeningHoursSection({ value, onChange }: OpeningHoursSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('buildingSettings.hours.title')}>
      <Card>
        <Checkbox
          label={t('buildingSettings.hours.enable')}
          isChecked={value !== null}
          onChange={(isEnabled) => onChange(isEnabled ? DEFAULT_WEEK : null)}
        />
        {value ? (
          <WeekFields week={value} onChange={onChange} />
        ) : (
          <FieldMessage hint={t('buildingSettings.hours.off')} />
        )}
      </Card>
    </Section>
  );
}

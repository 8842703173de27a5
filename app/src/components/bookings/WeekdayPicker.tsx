import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles } from '../../theme/define-styles';
import { radii, sizes } from '../../theme/metrics';
import { useFontScale } from '../../theme/useFontScale';
import { formatWeekday, ISO_WEEKDAYS } from '../../utils/recurrence-text';
import { toggleItem } from '../../utils/toggle-item';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface WeekdayPickerProps {
  value: number[];
  onChange(weekdays: number[]): void;
}

/** At least one weekday stays selected. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const minWidth = sizes.touchTarget * Math.max(1, useFontScale());

  function toggleWeekday(weekday: number): void {
    const weekdays = toggleItem(value, weekday);
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <Row gap="xs" wraps role="group" aria-label={t('series.weekdays')}>
      {ISO_WEEKDAYS.map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, { minWidth }, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'label' : 'detail'}
              color={isSelected ? 'onAccent' : undefined}
            >
              {formatWeekday(weekday)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  weekday: {
    flexGrow: 1,

    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.accent },
}));

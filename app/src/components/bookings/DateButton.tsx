import type { LocalDate } from '@lintel/core/rules/building-time';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { defineStyles } from '../../theme/define-styles';
import { radii, spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/format-time';
import { joinDetails } from '../../utils/text';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MIN_WIDTH = 58;
const MAX_WIDTH = 96;

export interface DateCaption {
  text: string;
  tone: Tone;
}

interface DateButtonProps {
  date: LocalDate;
  /** Replaces the weekday. */
  dayName?: string;
  captionText?: string;
  captionTone?: Tone;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

export function DateButton({
  date,
  dayName,
  captionText,
  captionTone,
  isSelected,
  onSelect,
}: DateButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(formatDate(date, 'longDate'), captionText)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text variant="caption" color={color}>
        {dayName ?? formatDate(date, 'weekday')}
      </Text>
      <Text variant="figure" color={color}>
        {new Date(date).getUTCDate()}
      </Text>
      {captionText !== undefined && (
        <Text variant="captionStrong" color={color ?? captionTone} numberOfLines={1}>
          {captionText}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    minWidth: MIN_WIDTH,
    maxWidth: MAX_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    outlineOffset: -spacing.xxs,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));

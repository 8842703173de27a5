import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';

/** Chips that wrap. Their touch targets already keep the lines apart. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={styles.row} />;
}

/** One choice among a few, as chips that wrap. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + spacing.xxs },
});

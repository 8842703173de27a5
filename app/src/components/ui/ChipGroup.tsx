import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { ChoiceProps } from './choice';
import { Row } from './Stack';

/** One choice among a few, as chips that wrap. */
export function ChipGroup<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row gap="xs" wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

import type { ReactNode } from 'react';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { GroupRow, RowGroup } from './RowGroup';

interface OptionRowsProps<Value> extends Pick<ChoiceProps<Value>, 'options' | 'onChange'> {
  value: Value | null;
}

export function OptionRows<Value extends string | number>({
  options,
  value,
  onChange,
}: OptionRowsProps<Value>): ReactNode {
  return (
    <RowGroup>
      {options.map((option) => (
        <GroupRow
          key={option.value}
          title={option.label}
          detail={option.detail}
          trailing={option.value === value && <Icon name="checkmark" color="accent" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}

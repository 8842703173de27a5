import { useState, type ReactNode } from 'react';
import type { SelectFieldProps } from './choice';
import { FieldTile } from './FieldTile';
import { OptionRows } from './OptionRows';
import { Sheet } from './Sheet';

export function SelectField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  placeholder = '',
  showsChevron,
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FieldTile
        label={label}
        value={selectedOption?.label ?? placeholder}
        showsChevron={showsChevron}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <OptionRows
            options={options}
            value={value}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

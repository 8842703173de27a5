import { useState, type ReactNode } from 'react';
import type { SelectFieldProps } from './choice';
import { FieldTile } from './FieldTile';
import { Icon } from './Icon';
import { GroupRow, RowGroup } from './RowGroup';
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
          <RowGroup>
            {options.map((option) => (
              <GroupRow
                key={option.value}
                title={option.label}
                detail={option.detail}
                trailing={option === selectedOption && <Icon name="checkmark" color="accent" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

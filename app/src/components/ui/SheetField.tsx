import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldTile } from './FieldTile';
import { Sheet } from './Sheet';

interface SheetFieldProps {
  label: string;
  /** Undefined until something is chosen. */
  valueLabel: string | undefined;
  children(closeSheet: () => void): ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SheetField({ label, valueLabel, children }: SheetFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldTile
        showsChevron
        label={label}
        value={valueLabel ?? t('pickers.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {children(() => setIsOpen(false))}
        </Sheet>
      )}
    </>
  );
}

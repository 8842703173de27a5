import { bookingTitleSchema } from '@lintel/core/contract/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../theme/metrics';
import { FieldCell } from '../ui/FieldRow';
import { TextTile } from '../ui/TextTile';

interface TitleFieldProps {
  value: string;
  onChange(title: string): void;
  onSubmit(): void;
}

/** A cell for a `FieldRow`. */
export function TitleField({ value, onChange, onSubmit }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldCell minWidth={sizes.wideField}>
      <TextTile
        label={t('bookings.confirm.title')}
        placeholder={t('bookings.confirm.titlePlaceholder')}
        maxLength={bookingTitleSchema.maxLength ?? undefined}
        returnKeyType="go"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </FieldCell>
  );
}

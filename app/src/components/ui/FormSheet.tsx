import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { SheetActions } from './SheetActions';
import type { SubmittableForm } from './SubmitButton';

interface FormSheetProps extends Omit<SheetProps, 'hasUnsavedChanges'> {
  form: SubmittableForm & { isDirty: boolean };
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  secondaryButton?: ReactNode;
}

/** A sheet whose `children` are the fields of `form`. It asks before it discards changes. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  secondaryButton,
  children,
  ...sheet
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} hasUnsavedChanges={form.isDirty}>
      {children}
      <Banner tone="danger" text={form.errorMessage} />
      <SheetActions>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel ?? t('common.save')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
        {secondaryButton}
      </SheetActions>
    </Sheet>
  );
}

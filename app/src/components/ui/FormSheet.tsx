import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { SheetActions } from './SheetActions';

interface FormSheetProps extends Omit<SheetProps, 'hasUnsavedChanges'> {
  form: { isDirty: boolean; isSubmitting: boolean; errorMessage?: string; submit(): void };
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  secondaryButton?: ReactNode;
}

/** A sheet whose `children` are the fields of `form`. It asks before it discards changes. */
export function FormSheet({
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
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
          disabled={isSubmitDisabled}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
        {secondaryButton}
      </SheetActions>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';

export interface SubmittableForm {
  isSubmitting: boolean;
  errorMessage?: string;
  submit(): void;
}

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  form: SubmittableForm;
}

/** A form's main button, below the error of its last submission. */
export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactNode {
  return (
    <>
      <Banner tone="danger" text={form.errorMessage} />
      <Button {...button} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useErrorText } from './useErrorText';

export interface Submission {
  /** Ignored while an earlier call is in flight. */
  submit(): void;
  isSubmitting: boolean;
  error: Error | null;
  errorText: string | undefined;
  clearError(): void;
}

/** Runs the write of a booking sheet, which shows a failure itself and offers a way out of it. */
export function useSubmission(
  send: () => Promise<void>,
  describeFailure?: (error: unknown) => string,
): Submission {
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: send });
  const errorText = useErrorText(error, describeFailure);

  return {
    submit: () => {
      if (!isPending) mutate();
    },
    isSubmitting: isPending,
    error,
    errorText,
    clearError: () => {
      if (error) reset();
    },
  };
}

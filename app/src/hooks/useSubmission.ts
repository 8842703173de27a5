import { useMutation } from '@tanstack/react-query';

export interface Submission {
  /** Ignored while an earlier call is in flight. */
  submit(): void;
  isSubmitting: boolean;
  error: Error | null;
  clearError(): void;
}

/** Runs the write of a booking sheet, which shows a failure itself and offers a way out of it. */
export function useSubmission(send: () => Promise<void>): Submission {
  const { mutate, reset, error, isPending } = useMutation({ mutationFn: send });

  return {
    submit: () => {
      if (!isPending) mutate();
    },
    isSubmitting: isPending,
    error,
    clearError: () => {
      if (error) reset();
    },
  };
}

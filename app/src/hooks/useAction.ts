import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../stores/toast';

interface Action<Input> {
  run(input: Input): void;
  isPending: boolean;
}

/** Runs a write from a button: tracks its progress and shows its failure in a toast. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
): Action<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: showErrorToast,
  });
  return { run: mutate, isPending };
}

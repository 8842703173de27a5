import type { AxiosResponse } from 'axios';

export function runInParallel<Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Counts `responses` by error code; those without one count as "success". */
export function countOutcomes(responses: AxiosResponse[]) {
  const counts = {};
  for (const { data } of responses) {
    const outcome = data.code ?? 'success';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Resolves to "success", or to the code of the error with which `call` rejects. */
export function getOutcome(call: Promise<unknown>) {
  return call.then(
    () => 'success',
    (error) => error.code ?? Promise.reject(error),
  );
}

/**
 * Calls `operation` every `intervalMs`, except while its previous call is in progress. The
 * returned function stops the timer and waits for that call.
 */
export function startInterval(
  intervalMs: number,
  operation: () => Promise<void>,
): () => Promise<void> {
  let currentCall: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentCall ??= operation().finally(() => (currentCall = undefined));
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await currentCall;
  };
}

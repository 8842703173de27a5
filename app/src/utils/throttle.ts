/**
 * Returns a function that runs `task` at once, or `intervalMs` after its previous run has finished.
 * All calls in between share that one run, and runs never overlap. `task` must not reject.
 */
export function throttleTask(task: () => Promise<void>, intervalMs: number): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
    }
    isRunning = false;
  }

  return function requestRun() {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}

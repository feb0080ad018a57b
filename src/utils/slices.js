const SLICE_MS = 30;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

export class Cancelled extends Error {}

/**
 * Runs a generator that yields its progress (0 to 1), pausing now and then so
 * that the screen stays alive. Resolves to what it returns.
 */
export async function runInSlices(steps, { signal, onProgress } = {}) {
  let deadline = performance.now() + SLICE_MS;
  for (;;) {
    const step = signal?.aborted ? steps.throw(new Cancelled()) : steps.next();
    if (step.done) return step.value;
    if (performance.now() >= deadline) {
      onProgress?.(step.value);
      await nextTurn();
      deadline = performance.now() + SLICE_MS;
    }
  }
}

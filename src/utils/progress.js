const WORK_MS = 30;

export class Cancelled extends Error {}

/**
 * Makes `progress(done)`, which long work awaits often with its share done, from
 * 0 to 1. Now and then that lets the screen draw. Once `signal` aborts, it throws.
 */
export function createProgress({ signal, onProgress } = {}) {
  let deadline = performance.now() + WORK_MS;
  return async (done) => {
    if (performance.now() >= deadline) {
      onProgress?.(done);
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = performance.now() + WORK_MS;
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

/** The progress of one of `count` equal steps. */
export const stepOf = (progress, index, count) => (done) =>
  progress((index + done) / count);

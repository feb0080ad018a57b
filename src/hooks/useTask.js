import { useEffect, useRef, useState } from "react";

import { Refusal } from "../utils/Refusal";
import { Cancelled, runInSlices } from "../utils/slices";

const painted = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));

/**
 * Runs one long job at a time, for TaskStatus to show. `start(job, failureText)`
 * calls `job({ slice, step })`: `slice(title, generator)` runs work that reports
 * progress, and `step(title, work)` runs work that can't. Both can be cancelled
 * until they finish. What the job returns, or why it failed, becomes `outcome`.
 */
export function useTask() {
  const [progress, setProgress] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);

  async function start(job, failureText) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;

    const slice = (title, steps) =>
      runInSlices(steps, {
        signal,
        onProgress: (done) => setProgress({ title, done }),
      }).finally(() => setProgress(null));

    async function step(title, work) {
      setProgress({ title });
      await painted();
      if (signal.aborted) throw new Cancelled();
      return work();
    }

    setOutcome(null);
    try {
      setOutcome((await job({ slice, step })) ?? null);
    } catch (error) {
      if (!(error instanceof Cancelled))
        setOutcome({
          tone: "red",
          text: error instanceof Refusal ? error.message : failureText,
        });
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { start, progress, outcome, cancel: () => running.current?.abort() };
}

import { useEffect, useRef, useState } from "react";

import { errorText } from "../../components/wording/errors";
import { useServices } from "../context/ServicesContext";
import { Cancelled, createProgress } from "../utils/progress";
import { createSignal } from "../utils/signal";

/**
 * Runs one long job at a time, for TaskStatus to show. `start(job, failureTitle)` calls
 * `job(step)`, and `step(title)` gives the `progress` for the next piece of work, which Cancel
 * makes throw. What the job returns, or why it failed, becomes `outcome`.
 */
export function useTask() {
  const { device } = useServices();
  // Apart from React's state, so that only the progress dialog is drawn again.
  const [progress] = useState(() => createSignal(null));
  const [outcome, setOutcome] = useState(null);
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);

  async function start(job, failureTitle) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    // Android stops timers while the screen sleeps.
    const allowSleep = device.stayAwake();

    function step(title) {
      progress.set(title && { title, done: 0 });
      return createProgress({
        signal,
        onProgress(done) {
          if (done >= progress.get()?.done + 0.01)
            progress.set({ title, done });
        },
      });
    }

    setOutcome(null);
    try {
      setOutcome((await job(step)) ?? null);
    } catch (error) {
      if (!(error instanceof Cancelled))
        setOutcome({
          tone: "red",
          title: failureTitle,
          text: errorText(error),
        });
    } finally {
      running.current = null;
      progress.set(null);
      allowSleep();
    }
  }

  return { start, progress, outcome, cancel: () => running.current?.abort() };
}

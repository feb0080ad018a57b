import { createSignal } from "../utils/signal";
import { deviceMoment } from "../utils/time";
import { gradeAccuracy } from "./fixes";

const LONGEST_WAIT_MS = 30_000;

/**
 * From a press of Save to a stored place. The stage is "idle" (with `unsaved`
 * if a wait ended early), "waiting" for a fix, "confirming" a poor one, or
 * "failed". `store(place)` throws on failure, and `onSaved(place)` follows success.
 */
export function createSaveFlow(fixFeed, averager) {
  const stage = createSignal({ name: "idle" });
  let endWait = null;

  function moveTo(next) {
    endWait?.();
    endWait = null;
    stage.set(next);
  }

  const giveUp = (unsaved) => moveTo({ name: "idle", unsaved });

  function commit({ fix, place }, { store, onSaved }) {
    try {
      store(place);
    } catch {
      return moveTo({ name: "failed", fix, place });
    }
    fixFeed.markStored(fix);
    averager.stop();
    moveTo({ name: "idle" });
    onSaved(place);
  }

  function take(fix, job) {
    if (averager.get()?.hasMoved)
      return giveUp("Not saved: you moved while averaging.");
    const place = { ...(averager.get()?.average ?? fix), ...deviceMoment() };
    if (gradeAccuracy(place.accuracyM, job.limits) === "red")
      moveTo({ name: "confirming", fix, place });
    else commit({ fix, place }, job);
  }

  function wait(job) {
    moveTo({ name: "waiting" });
    const timer = setTimeout(
      () => giveUp("Not saved: no fresh fix came in 30 seconds."),
      LONGEST_WAIT_MS,
    );
    const unsubscribe = fixFeed.subscribe(() => {
      const { blocker, since } = fixFeed.getState();
      if (blocker || since === null)
        giveUp("Not saved: the wait for a fix was interrupted.");
      else if (fixFeed.storableFix()) take(fixFeed.storableFix(), job);
    });
    endWait = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    get: stage.get,
    subscribe: stage.subscribe,
    save(job) {
      if (stage.get().name !== "idle") return;
      const fix = fixFeed.storableFix();
      if (fix) take(fix, job);
      else wait(job);
    },
    /** Save anyway and Retry: both store the fix and time of the first press. */
    saveAnyway(job) {
      if (stage.get().place) commit(stage.get(), job);
    },
    cancel: () => giveUp(),
    interruptWait(why) {
      if (stage.get().name === "waiting") giveUp(why);
    },
  };
}

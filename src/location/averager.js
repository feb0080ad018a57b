import { createSignal } from "../utils/signal";
import { averageFixes, gatherFix, NOTHING_GATHERED } from "./averaging";
import { isFresh } from "./fixes";

/** Gathers the feed's fixes while it is on. Its state is null, or `{ average, hasMoved }`. */
export function createAverager(fixFeed) {
  const state = createSignal(null);
  let unsubscribe = null;

  function stop() {
    unsubscribe?.();
    state.set(null);
  }

  function start() {
    stop();
    let gathered = NOTHING_GATHERED;
    let previous = null;
    function gather() {
      const { fix } = fixFeed.getState();
      // After a gap in the signal, the surveyor could be anywhere.
      if (!fix || (previous && !isFresh(previous))) gathered = NOTHING_GATHERED;
      previous = fix;
      if (fixFeed.storableFix()) gathered = gatherFix(gathered, fix);
      const { fixes, hasMoved } = gathered;
      state.set({
        average: fixes.length > 0 ? averageFixes(fixes) : null,
        hasMoved,
      });
    }
    unsubscribe = fixFeed.subscribe(gather);
    gather();
  }

  return { get: state.get, subscribe: state.subscribe, start, stop };
}

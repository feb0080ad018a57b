import { averageFixes, hasWalkedAway } from "../../utils/averaging";
import { isFresh } from "../../utils/fixes";
import { createSignal } from "../../utils/signal";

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
    let fixes = [];
    function gather() {
      const { fix } = fixFeed.getState();
      // After a gap in the signal, the surveyor could be anywhere.
      if (!fix || (fixes.length > 0 && !isFresh(fixes.at(-1)))) fixes = [];
      if (fixFeed.storableFix()) fixes.push(fix);
      state.set({
        average: fixes.length > 0 ? averageFixes(fixes) : null,
        hasMoved: hasWalkedAway(fixes),
      });
    }
    unsubscribe = fixFeed.subscribe(gather);
    gather();
  }

  return { get: state.get, subscribe: state.subscribe, start, stop };
}

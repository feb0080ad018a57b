import { createSignal } from "../utils/signal";
import { isFresh } from "./fixes";
import { watchLocation } from "./locationWatch";

// `blocker` is "denied", "approximate", "off" or null. `since` is when watching began.
const IDLE = { fix: null, blocker: null, since: null };

/**
 * The app's one stream of fixes. It runs only while a screen watches it and the
 * app is in front, and it outlives screens so that no fix is stored twice.
 */
export function createFixFeed(location) {
  const state = createSignal(IDLE);
  const watchers = new Set();
  let stop = null;

  let isInFront = true;
  let hasAsked = false;
  let lastStored = null;
  let beforeLeaving = null;

  const publish = (changes) => state.set({ ...state.get(), ...changes });

  const isNewer = (fix, than) =>
    !than || (fix.timestamp !== than.timestamp && fix.takenAt >= than.takenAt);

  function start() {
    publish({ since: performance.now() });
    return watchLocation(location, {
      shouldAsk(access) {
        // iOS's "Allow Once" expires to undetermined.
        const isWorthAsking =
          access === "undetermined" || (access === "denied" && !hasAsked);
        if (!isWorthAsking || ![...watchers].some(({ mayAsk }) => mayAsk))
          return false;
        hasAsked = true;
        return true;
      },
      onBlocker: (blocker) =>
        blocker !== state.get().blocker &&
        publish({ blocker, fix: null, since: performance.now() }),
      onFix: (fix) =>
        !state.get().blocker &&
        isNewer(fix, state.get().fix) &&
        publish({ fix }),
    });
  }

  function settle() {
    const isWanted = isInFront && watchers.size > 0;
    if (isWanted && !stop) stop = start();
    if (!isWanted && stop) stopWatching();
  }

  function stopWatching() {
    stop();
    stop = null;
    beforeLeaving =
      watchers.size > 0 ? (state.get().fix ?? beforeLeaving) : null;
    // The monotonic clock may stand still while the phone sleeps, so the fix can't be aged.
    publish(IDLE);
  }

  return {
    getState: state.get,
    subscribe: state.subscribe,
    /** Gives the function that lets go. */
    watch(mayAsk) {
      const watcher = { mayAsk };
      // A watch that could not ask starts again, so that the question comes at once.
      if (mayAsk && state.get().blocker === "denied") stopWatching();
      watchers.add(watcher);
      settle();
      return () => {
        watchers.delete(watcher);
        settle();
      };
    },
    setInFront(value) {
      isInFront = value;
      settle();
    },
    /** The current fix, if it is fresh and newer than the last one stored. */
    storableFix() {
      const { fix } = state.get();
      return fix && isFresh(fix) && isNewer(fix, lastStored) ? fix : null;
    },
    /** The latest fix, however old, even from before a switch to another app. */
    lastKnown: () => state.get().fix ?? beforeLeaving,

    markStored(fix) {
      lastStored = fix;
    },
  };
}

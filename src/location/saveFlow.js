import { placeOf } from "../catalog/observation";
import { metresBetween } from "../utils/geometry";
import { createSignal } from "../utils/signal";
import { deviceMoment } from "../utils/time";
import { averageFixes } from "./averaging";
import { gradeAccuracy } from "./fixes";
import { fixesBeforeWalk } from "./walking";

const LONGEST_WAIT_MS = 30_000;
const LONGEST_GAP_MS = 10_000;
const LEAST_JUMP_M = 10;
// Further than anyone steps aside to type or to take a photo.
const FAR_FROM_HELD_M = 100;

// Someone else's position, with no accuracy given.
const USUAL_ACCURACY_M = 10;

const IDLE = {
  stage: "idle",
  question: null,
  unsaved: null,
  error: null,
  isHolding: false,
};

/**
 * Which position Save would store, and the way from a press to a stored place. Its state has:
 * - `held`, a place that stands in for the live fix, or `averaging`, `{ average }`;
 * - `stage`: "idle" (with `unsaved`, a code, if a press came to nothing), "waiting" for a fix,
 *   "asking" a `question` about the held place, or "failed" with an `error`.
 * A job is `{ limits, isRetry, expected, store(place), onSaved(place) }`. `expected` is where a visit should be, and `store` throws on failure.
 */
export function createSaveFlow(fixFeed) {
  const state = createSignal({ ...IDLE, held: null, averaging: null });
  const set = (changes) => state.set({ ...state.get(), ...changes });
  let [endWait, endAveraging, onYes, pressedNear] = [];

  /** What to tell the user when something ends a wait or a question early. */
  function cutShort(code) {
    if (!isBusy()) return null;
    return state.get().isHolding
      ? code === "cancelled"
        ? null
        : "notHeld"
      : code;
  }

  function moveTo(changes) {
    endWait?.();
    endWait = null;
    if ("held" in changes) endAveraging?.();
    set({ ...IDLE, ...("held" in changes && { averaging: null }), ...changes });
  }

  function ask(question, place, next) {
    onYes = next;
    moveTo({
      stage: "asking",
      question,
      held: place,
      isHolding: question.isHolding,
    });
  }

  function commit(place, { store, onSaved }) {
    try {
      store(place);
    } catch (error) {
      return moveTo({
        stage: "failed",
        error,
        held: { ...place, isAccidental: false },
      });
    }
    moveTo({ held: null });
    onSaved(place);
  }

  /** Takes the fix and time now, asking about a poor one or one far from `last`, and hands them to `use`. */
  function take(fix, last, { limits, isHolding }, onPlace) {
    const place = {
      ...placeOf(state.get().averaging?.average ?? fix),
      ...deviceMoment(),
    };
    function accept() {
      fixFeed.markStored(fix);
      onPlace(place);
    }
    const checkAccuracy = () =>
      gradeAccuracy(place.accuracyM, limits) === "red"
        ? ask({ code: "poor", isHolding }, place, accept)
        : accept();
    const distance = last ? metresBetween(last, fix) : 0;
    if (
      last &&
      distance >
        Math.max(LEAST_JUMP_M, Math.hypot(last.accuracyM, fix.accuracyM))
    )
      ask({ code: "jumped", distance, isHolding }, place, checkAccuracy);
    else checkAccuracy();
  }

  function takeWhenFresh(rules, onPlace) {
    // An entry that is tried again belongs where Save was first pressed.
    if (!rules.isRetry)
      pressedNear = fixFeed.storableFix() ? null : fixFeed.lastKnown();
    const last = pressedNear;
    if (fixFeed.storableFix())
      return take(fixFeed.storableFix(), last, rules, onPlace);

    moveTo({ stage: "waiting", isHolding: rules.isHolding });
    const timer = setTimeout(
      () => moveTo({ unsaved: cutShort("noFix") }),
      LONGEST_WAIT_MS,
    );
    const unsubscribe = fixFeed.subscribe(() => {
      const { blocker, since } = fixFeed.getState();
      // Averaging hears of a fix first, and may have ended this wait.
      if (state.get().stage !== "waiting") return;
      if (blocker || since === null)
        moveTo({ unsaved: cutShort("interrupted") });
      else if (fixFeed.storableFix())
        take(fixFeed.storableFix(), last, rules, onPlace);
    });
    endWait = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  function startAveraging() {
    moveTo({ held: null, unsaved: cutShort("cancelled") });
    const fixes = [];
    function gather() {
      const fix = fixFeed.storableFix();
      if (!fix || fix.timestamp === fixes.at(-1)?.timestamp) return;
      // By the wall clock, since the monotonic one may stand still while the phone sleeps.
      const isAfterGap =
        Date.now() - Date.parse(fixes.at(-1)?.capturedAt) > LONGEST_GAP_MS;
      fixes.push({ ...fix, ...deviceMoment() });
      const count = isAfterGap ? fixes.length - 1 : fixesBeforeWalk(fixes);
      if (count === null)
        return set({ averaging: { average: averageFixes(fixes) } });
      // What was gathered is kept, but the user did not ask for a hold, so Save will ask.
      moveTo({
        unsaved: cutShort("cancelled"),
        held: {
          ...placeOf({
            ...fixes[count - 1],
            ...averageFixes(fixes.slice(0, count)),
          }),
          isAccidental: true,
        },
      });
    }
    endAveraging = fixFeed.subscribe(gather);
    set({ averaging: { average: null } });
    gather();
  }

  const isBusy = () => ["waiting", "asking"].includes(state.get().stage);

  return {
    get: state.get,
    subscribe: state.subscribe,
    startAveraging,
    save(job) {
      if (isBusy()) return;
      const { held } = state.get();
      function store(place) {
        const { expected } = job;
        const gap = expected ? metresBetween(expected, place) : 0;
        if (
          gap <=
          Math.max(
            LEAST_JUMP_M,
            place.accuracyM + (expected?.accuracyM ?? USUAL_ACCURACY_M),
          )
        )
          return commit(place, job);
        ask(
          { code: "elsewhere", distance: gap, keepsHold: Boolean(held) },
          place,
          () => commit(place, job),
        );
      }
      if (!held) return takeWhenFresh(job, store);
      const { fix } = fixFeed.getState();
      const distance = fix && metresBetween(held, fix);
      if (
        held.isAccidental ||
        held.isUnconfirmed ||
        distance > FAR_FROM_HELD_M + held.accuracyM
      )
        ask({ code: "away", distance, keepsHold: true }, held, () =>
          store(held),
        );
      else store(held);
    },
    hold({ limits }) {
      if (!isBusy())
        takeWhenFresh({ limits, isHolding: true }, (held) => moveTo({ held }));
    },
    /** Holds a place that a draft kept. */
    holdAt: (held) => moveTo({ held }),
    /** Back to the live fix, from holding or averaging. */
    release: (unsaved = null) => moveTo({ held: null, unsaved }),
    confirm() {
      if (state.get().stage === "asking") onYes();
    },
    /** Ends a wait or a question unsaved. A place that was taken only for that press is let go. */
    cancel() {
      const { question } = state.get();
      if (isBusy())
        moveTo({
          unsaved: cutShort("cancelled"),
          ...(question && !question.keepsHold && { held: null }),
        });
    },
  };
}

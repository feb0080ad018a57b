import { createReadingDater, isUsableReading } from "../utils/fixes";

const POLL_MS = 1000;
// Short enough that a new subscription can answer before the last fix goes stale.
const SILENCE_MS = 8000;

/**
 * Keeps a LocationSource delivering until the returned function is called. It
 * polls, because no event says that permission or services changed, and it
 * subscribes again after an error or a silence.
 */
export function watchLocation(location, { shouldAsk, onBlocker, onFix }) {
  const dateReading = createReadingDater();
  let subscription = null;
  let heardAt = -Infinity;
  let isChecking = false;
  let isStopped = false;

  const distrust = () => {
    heardAt = -Infinity;
  };

  function replaceSubscription(next) {
    subscription?.remove();
    subscription = next;
  }

  function hear(reading) {
    if (isStopped) return;
    heardAt = performance.now();
    const takenAt = isUsableReading(reading)
      ? dateReading(reading.timestamp)
      : null;
    if (takenAt !== null) onFix({ ...reading, takenAt });
  }

  async function findBlocker() {
    let access = await location.readAccess();
    if (access === "denied" && !isStopped && shouldAsk())
      access = await location.askAccess();
    // Services come first: while they are off, iOS reports the permission as denied.
    if (!(await location.servicesOn())) return "off";
    return access === "granted" ? null : access;
  }

  async function check() {
    if (isChecking) return;
    isChecking = true;
    try {
      const blocker = await findBlocker();
      if (isStopped) return;
      onBlocker(blocker);
      if (blocker) {
        replaceSubscription(null);
        distrust();
      } else if (performance.now() - heardAt >= SILENCE_MS) {
        heardAt = performance.now();
        // The old one goes only once the new one is up, so the receiver keeps its lock.
        replaceSubscription(await location.watch(hear, distrust));
        if (isStopped) replaceSubscription(null);
      }
    } catch {
      distrust();
    } finally {
      isChecking = false;
    }
  }

  const timer = setInterval(check, POLL_MS);
  check();
  return () => {
    isStopped = true;
    clearInterval(timer);
    replaceSubscription(null);
  };
}

import { createReadingDater, isUsableReading } from "./fixes";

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
  let lastReadingAt = -Infinity;
  let hasAsked = false;
  let isChecking = false;
  let isStopped = false;

  const resubscribeSoon = () => {
    lastReadingAt = -Infinity;
  };

  function replaceSubscription(next) {
    subscription?.remove();
    subscription = next;
  }

  function onReading(reading) {
    if (isStopped) return;
    lastReadingAt = performance.now();
    const takenAt = isUsableReading(reading)
      ? dateReading(reading.timestamp)
      : null;
    if (takenAt !== null) onFix({ ...reading, takenAt });
  }

  async function findBlocker() {
    // Services come first: while they are off, iOS shows no prompt and reports the permission as denied.
    if (!(await location.servicesOn())) return "off";
    let access = await location.readAccess();
    if (!hasAsked && !isStopped && shouldAsk(access)) {
      hasAsked = true;
      access = await location.askAccess();
    }
    if (access === "granted") return null;
    return access === "approximate" ? access : "denied";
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
        resubscribeSoon();
      } else if (performance.now() - lastReadingAt >= SILENCE_MS) {
        lastReadingAt = performance.now();
        // The old one goes only once the new one is up, so the receiver keeps its lock.
        replaceSubscription(await location.watch(onReading, resubscribeSoon));
        if (isStopped) replaceSubscription(null);
      }
    } catch {
      resubscribeSoon();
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

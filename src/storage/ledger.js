import { groupBy } from "../utils/collections";
import { parseJson } from "../utils/text";

// Named JSON documents over get/set/remove, changed all together or not at all.
// docs/architecture.md describes the keys.
const FORMAT = 1;
const HEAD = "head";
const SLOT = /^(.+)\/[ab]$/;
const SET_ASIDE = /^damaged\/\d+\/(.+)$/;

export class NewerFormat extends Error {}

const wrap = (commit, data) => JSON.stringify({ format: FORMAT, commit, data });

function scan(storage, isSound) {
  const found = { head: undefined, sound: [], broken: [], setAside: [] };
  for (const key of storage.keys()) {
    const text = storage.get(key);
    if (text === undefined) continue;
    if (SET_ASIDE.test(key)) {
      found.setAside.push(SET_ASIDE.exec(key)[1]);
      continue;
    }
    const { format, commit, data } = parseJson(text) ?? {};
    if (format > FORMAT) throw new NewerFormat();
    const isWrapped = format === FORMAT && Number.isInteger(commit);
    const name = SLOT.exec(key)?.[1];
    if (key === HEAD && isWrapped) found.head = commit;
    else if (name && isWrapped && (data === null || isSound(name, data)))
      found.sound.push({ key, name, commit, data });
    else if (name) found.broken.push({ key, name, text });
  }
  return found;
}

/**
 * Reads everything and writes nothing. `isSound(name, data)` judges a document;
 * `salvage(name, text)` gives what can be had from a broken one, or undefined.
 */
export function openLedger(storage, { isSound, salvage }) {
  const { head, sound, broken, setAside } = scan(storage, isSound);
  const newest = sound.reduce((most, entry) => Math.max(most, entry.commit), 0);
  // At most one change is ever unfinished, so a head further behind is itself wrong.
  let committed = head >= newest - 1 ? head : newest;

  const documents = new Map();
  const liveKeys = new Map();
  // Tidying that has to be done, in this order, before anything else is written.
  const cleanup = new Set();
  const discard = (key) => cleanup.add(() => storage.remove(key));

  if (committed !== head) cleanup.add(() => storage.set(HEAD, wrap(committed)));

  for (const [name, slots] of groupBy(sound, (entry) => entry.name)) {
    const live = slots
      .sort((a, b) => b.commit - a.commit)
      .find((slot) => slot.commit <= committed);
    for (const slot of slots) if (slot !== live) discard(slot.key);
    if (live?.data === null) discard(live.key);
    else if (live) {
      documents.set(name, live.data);
      liveKeys.set(name, live.key);
    }
  }

  broken.forEach(({ key, name, text }, index) => {
    cleanup.add(() =>
      storage.set(`damaged/${setAside.length + index}/${name}`, text),
    );
    const data = documents.has(name) ? undefined : salvage(name, text);
    if (data === undefined) return discard(key);
    documents.set(name, data);
    liveKeys.set(name, key);
    cleanup.add(() => storage.set(key, wrap(committed, data)));
  });

  if (broken.length > 0 && documents.size === 0)
    throw new Error("Nothing stored can be read");

  function runCleanup() {
    for (const step of cleanup) {
      step();
      cleanup.delete(step);
    }
  }

  function writeInPlace(name, data) {
    const key = liveKeys.get(name) ?? `${name}/a`;
    storage.set(key, wrap(committed, data));
    liveKeys.set(name, key);
  }

  function writeThenSwitch(changes) {
    const spares = [];
    try {
      for (const [name, data] of changes) {
        const spare = `${name}/${liveKeys.get(name)?.endsWith("a") ? "b" : "a"}`;
        storage.set(spare, wrap(committed + 1, data));
        spares.push(spare);
      }
      storage.set(HEAD, wrap(committed + 1));
      committed++;
      changes.forEach(([name, data], index) => {
        if (liveKeys.has(name)) discard(liveKeys.get(name));
        liveKeys.delete(name);
        if (data === null) discard(spares[index]);
        else liveKeys.set(name, spares[index]);
      });
    } catch (error) {
      spares.forEach(discard);
      throw error;
    } finally {
      try {
        runCleanup();
      } catch {
        // The outcome is settled. What is left is done before the next write.
      }
    }
  }

  /** Takes `[name, data]` pairs; null data deletes. Throws if nothing was changed. */
  function write(changes) {
    if (changes.length === 0) return;
    runCleanup();
    if (changes.length === 1 && changes[0][1] !== null)
      writeInPlace(...changes[0]);
    else writeThenSwitch(changes);
  }

  return {
    documents,
    damaged: [...setAside, ...broken.map((entry) => entry.name)],
    write,
  };
}

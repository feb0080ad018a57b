import { FORMAT } from "../catalog/migrations";
import { parseJson } from "../utils/text";
import { UserError } from "../utils/UserError";

// Named texts, kept in two copies and changed all together or not at all. A text is
// written once, under "<name>@<commit>", and counts when a head reaches its commit.
const HEAD = "head";
const KEY = /^([^@]+)@((\d+)\.\w+)$/;
const DELETED = "null";

/** The two storage files behind a ledger. MMKV can discard one if killed while compacting it. */
const copyNames = (name) => [`${name}-1`, `${name}-2`];

export const openCopies = (storage, name) => copyNames(name).map(storage.open);

export const hasCopies = (storage, name) =>
  copyNames(name).some(storage.exists);

function scan(copy) {
  const { format, commit } = parseJson(copy.get(HEAD)) ?? {};
  if (format > FORMAT) throw new UserError("newerStore");
  const versions = copy.keys().flatMap((key) => {
    const [, name, commitId, number] = KEY.exec(key) ?? [];
    return name ? { key, name, commitId, number: Number(number) } : [];
  });
  // Oldest first, so that a deletion's mark is removed after what it deleted.
  versions.sort((a, b) => a.number - b.number);
  return { copy, versions, head: Number.isInteger(commit) ? commit : -1 };
}

/** The last commit's number, and the key that holds each name. */
function findLive(scans, confirmedId) {
  const top = Math.max(...scans.map(({ head }) => head));
  const newest = Math.max(
    ...scans.map(({ versions }) => versions.at(-1)?.number ?? 0),
  );
  const known = Math.max(top, parseInt(confirmedId ?? "0", 10));
  // At most one change is ever unfinished, so a head further behind is itself wrong.
  const isHeadLost = top < 0 || newest > known + 1;
  const counted = scans
    .flatMap(({ head, versions }) =>
      versions.filter(
        ({ number, commitId }) =>
          isHeadLost ||
          commitId === confirmedId ||
          (head === top && number <= top),
      ),
    )
    .sort((a, b) => a.number - b.number);
  return {
    number: isHeadLost ? Math.max(known, newest) : known,
    keys: new Map(counted.map(({ name, key }) => [name, key])),
  };
}

/**
 * Opens a ledger by its keys alone, and writes nothing. `confirmedId` is a commit
 * that another ledger vouches for, though no head here may have reached it.
 */
export function openLedger(copies, confirmedId) {
  const scans = copies.map(scan);
  const live = findLive(scans, confirmedId);
  // What has to be done, in this order, before anything else is written.
  const cleanup = new Set();
  let current = null;

  const setHead = (copy, commit) =>
    copy.set(HEAD, JSON.stringify({ format: FORMAT, commit }));
  const inEachCopy = (step) =>
    copies.forEach((copy) => cleanup.add(() => step(copy)));

  scans.forEach(({ copy, head, versions }, index) => {
    const held = new Set(versions.map(({ key }) => key));
    for (const key of live.keys.values()) {
      if (!held.has(key))
        cleanup.add(() => copy.set(key, copies[1 - index].get(key)));
    }
    const spare = versions.filter(
      ({ name, key }) => live.keys.get(name) !== key,
    );
    const remove = ({ key }) => cleanup.add(() => copy.remove(key));
    // Before the head moves, only what it would wrongly bring to life.
    const isReplaced = ({ name, number }) =>
      number <= head && live.keys.has(name);
    spare.filter((version) => !isReplaced(version)).forEach(remove);
    if (head !== live.number) cleanup.add(() => setHead(copy, live.number));
    spare.filter(isReplaced).forEach(remove);
  });

  function runCleanup(most = Infinity) {
    let count = 0;
    for (const step of cleanup) {
      if (count++ === most) return;
      step();
      cleanup.delete(step);
    }
  }

  /** Does up to `most` steps of the cleanup, and says whether to go on. What fails is done before the next write. */
  function tryCleanup(most) {
    try {
      runCleanup(most);
      return cleanup.size > 0;
    } catch {
      return false;
    }
  }

  /**
   * `{ value, text }` from the first copy whose text `parse` accepts. If it gives
   * undefined for both, there is no value, but both `texts`, which are kept under "damaged/".
   */
  function read(name, parse) {
    const key = live.keys.get(name);
    if (!key) return {};
    const texts = [];
    for (const copy of copies) {
      const text = copy.get(key) ?? "";
      const value = text === DELETED ? null : parse(text);
      if (value !== undefined) {
        if (texts.length > 0) cleanup.add(() => copies[0].set(key, text));
        return { value, text };
      }
      texts.push(text);
    }
    texts.forEach((text, index) =>
      cleanup.add(() =>
        copies[index].set(`damaged/${key.replace("@", "/")}`, text),
      ),
    );
    return { text: texts[0] || texts[1], texts };
  }

  /** Starts a change, and discards any other that is unfinished. */
  function begin() {
    current?.discard();
    runCleanup();
    // The random part tells a commit from an earlier attempt at the same number.
    const id = `${live.number + 1}.${Math.random().toString(36).slice(2, 8)}0`;
    const written = new Map();

    function end() {
      current = null;
      tryCleanup();
    }

    const transaction = {
      id,
      isCurrent: () => current === transaction,
      set(name, text = DELETED) {
        if (!transaction.isCurrent()) throw new UserError("changedMeanwhile");
        written.set(name, text !== DELETED);
        for (const copy of copies) copy.set(`${name}@${id}`, text);
      },
      /** The text under a name as this change leaves it so far, if any. */
      get(name) {
        const key = written.has(name) ? `${name}@${id}` : live.keys.get(name);
        return key && copies[0].get(key);
      },
      /** Makes the change count. Throws if it does not. */
      commit() {
        setHead(copies[0], live.number + 1);
        transaction.confirm();
      },
      /** For a change that already counts, because another ledger has stored its id. */
      confirm() {
        live.number++;
        inEachCopy((copy) => setHead(copy, live.number));
        for (const [name, isKept] of written) {
          const [old, key] = [live.keys.get(name), `${name}@${id}`];
          if (old) inEachCopy((copy) => copy.remove(old));
          live.keys.delete(name);
          if (isKept) live.keys.set(name, key);
          else inEachCopy((copy) => copy.remove(key));
        }
        end();
      },
      discard() {
        if (!transaction.isCurrent()) return;
        for (const name of written.keys())
          inEachCopy((copy) => copy.remove(`${name}@${id}`));
        end();
      },
    };
    current = transaction;
    return transaction;
  }

  return { names: () => [...live.keys.keys()], read, begin, tryCleanup };
}

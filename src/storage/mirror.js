import { parseJson } from "../utils/text";

// A stored value is "<version>:<text>". With no text it marks a removed key,
// so that a copy which has rolled back can't bring that key back.
const STAMP = /^(\d+):/;

function unwrap(stored) {
  const stamp = stored && STAMP.exec(stored);
  if (!stamp) return { stored, version: 0, text: stored };
  return {
    stored,
    version: Number(stamp[1]),
    text: stored.slice(stamp[0].length) || undefined,
  };
}

const isSound = ({ version, text }) =>
  version > 0 && (text === undefined || parseJson(text) !== undefined);

/**
 * One store of JSON texts, kept in two and written in turn. A write succeeds
 * once the first holds it; the second is owed it until it takes it.
 */
export function mirror(first, second) {
  const versions = new Map();
  const owed = new Map();

  function get(key) {
    const a = unwrap(first.get(key));
    const b = unwrap(second.get(key));
    versions.set(key, Math.max(a.version, b.version));
    if (a.stored === b.stored) return a.text;
    const best = (b.version > a.version ? [b, a] : [a, b]).find(isSound);
    if (!best) return a.text ?? b.text;
    owed.set(key, [best === a ? second : first, best.stored]);
    return best.text;
  }

  /** Writes what either copy was found to lack. Reading alone never writes. */
  function heal() {
    try {
      for (const [key, [copy, stored]] of owed) {
        copy.set(key, stored);
        owed.delete(key);
      }
    } catch {
      // The other copy holds it, and the next write or launch tries again.
    }
  }

  function set(key, text) {
    if (!versions.has(key)) get(key);
    const version = versions.get(key) + 1;
    const stored = `${version}:${text}`;
    first.set(key, stored);
    versions.set(key, version);
    owed.delete(key);
    owed.set(key, [second, stored]);
    heal();
  }

  return {
    get,
    set,
    remove: (key) => set(key, ""),
    keys: () => [...new Set([...first.keys(), ...second.keys()])],
    heal,
  };
}

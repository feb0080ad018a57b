import { parseJson } from "../utils/text";

// Reads the store that format 1 kept: two copies of "<version>:<text>" values, whose
// texts are `{ format, commit, data }` under the keys "<name>/a" and "<name>/b".

export const FORMAT_1_FILES = "records";

const SLOT = /^(.+)\/[ab]$/;
const COMMIT = /^\{"format":1,"commit":(\d+)/;
// Quotes inside JSON strings are escaped, so this matches only where an observation starts.
const OBSERVATION_START = /,?"[0-9a-f-]{36}":(?=\{)/;

/** The texts that the copies hold for a key, the later first. "" means removed. */
const textsOf = (copies, key) =>
  [...new Set(copies.map((copy) => copy.get(key)))]
    .filter((stored) => stored !== undefined)
    .sort((a, b) => (parseInt(b, 10) || 0) - (parseInt(a, 10) || 0))
    .map((stored) => stored.replace(/^\d+:/, ""));

function readSlot(copies, key) {
  const texts = textsOf(copies, key);
  for (const text of texts) {
    if (text === "") return {};
    const json = parseJson(text);
    if (Number.isInteger(json?.commit)) return { ...json, text };
  }
  return { text: texts[0], isBroken: texts.length > 0 };
}

// The last observation is followed by up to two closing braces of the page.
export const salvageFormat1Page = (text) =>
  text
    .split(OBSERVATION_START)
    .map(
      (piece) =>
        parseJson(piece) ??
        parseJson(piece.slice(0, -1)) ??
        parseJson(piece.slice(0, -2)),
    );

/** `read(name)` gives `{ data, text }`, `{ isBroken, text }`, or nothing for a name that is not there. */
export async function openFormat1Store(copies, progress) {
  const keys = [...new Set(copies.flatMap((copy) => copy.keys()))];
  const isSetAside = (key) => key.startsWith("damaged/");
  const slots = keys.filter((key) => SLOT.test(key) && !isSetAside(key));
  let newest = 0;
  for (const [index, key] of slots.entries()) {
    newest = Math.max(newest, COMMIT.exec(textsOf(copies, key)[0])?.[1] ?? 0);
    await progress(index / slots.length);
  }
  const head = readSlot(copies, "head").commit;
  const committed = head >= newest - 1 ? head : newest;

  return {
    names: [...new Set(slots.map((key) => SLOT.exec(key)[1]))],
    setAside: keys
      .filter(isSetAside)
      .map((key) => [key, textsOf(copies, key)[0]]),
    read(name) {
      const both = [
        readSlot(copies, `${name}/a`),
        readSlot(copies, `${name}/b`),
      ];
      const [live] = both
        .filter(({ commit }) => commit <= committed)
        .sort((a, b) => b.commit - a.commit);
      if (!live) return both.find(({ isBroken }) => isBroken);
      return live.data === null ? undefined : live;
    },
  };
}

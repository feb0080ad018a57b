import { widerKind } from "../catalog/survey";
import { EMPTY_TALLY, storedCount, tallyWith } from "../catalog/tally";
import { sumOf } from "../utils/collections";
import { PAGE_SIZE, withoutMarkers } from "./pages";
import { createPlaceIndexer } from "./placeIndex";

// A page whose kept cells are this long takes no further batch, so that none is slow to read or write.
const LONG_PAGE = 100_000;

const isLong = (entries) =>
  sumOf(entries, ({ cells }) => cells?.join("").length ?? 0) > LONG_PAGE;

const filledCellsIn = (entries) =>
  entries.reduce(
    (sum, { cells }) => (cells ? sum + cells.filter(Boolean).length : sum),
    0,
  );

/**
 * A survey as an import is changing it, once `addStoredPage` has been given each page. New pages
 * are staged as they fill, and `onGrowth(sizes)` may throw to refuse. Nothing counts until the staging is saved.
 */
export function createStagedSurvey({ survey, staging, onGrowth }) {
  const pages = [];
  const headings = [...survey.headings];
  const headingIndexes = new Map(
    headings.map(({ name }, index) => [name, index]),
  );
  const slots = new Map();
  const originals = new Map();
  const writers = new Map();
  const changed = new Set();
  // Who was writing from which slot on.
  const turns = [];
  const stored = [];
  const places = createPlaceIndexer();
  let havePlacesChanged = false;
  let tally = EMPTY_TALLY;
  let [added, removed] = [[], []];
  let [storedEnd, flushed, filledCells] = [0, 0, 0];
  // How many more entries the last page takes.
  let room = 0;

  // New pages are let go once they are staged, and read back if a later row needs one.
  const entriesOn = (number) =>
    (pages[number] ??= staging.readPage(survey.id, number));

  const entryAt = (slot) =>
    entriesOn(Math.floor(slot / PAGE_SIZE))[slot % PAGE_SIZE];

  function noteChange(entry, number) {
    changed.add(number);
    if (!entry.isEarlier) return;
    places.add(entry, number);
    havePlacesChanged = true;
  }

  function append(entry) {
    if (room === 0) {
      pages.push([]);
      room = PAGE_SIZE;
    }
    room--;
    const number = pages.length - 1;
    slots.set(entry.id, number * PAGE_SIZE + pages[number].push(entry) - 1);
    noteChange(entry, number);
  }

  function replace(slot, entry) {
    const replaced = entryAt(slot);
    const number = Math.floor(slot / PAGE_SIZE);
    removed.push(replaced);
    writers.set(entry.id, turns.at(-1).name);
    if (!originals.has(entry.id)) originals.set(entry.id, replaced);
    pages[number][slot % PAGE_SIZE] = entry;
    noteChange(entry, number);
    return replaced;
  }

  function write(number) {
    staging.writePage(survey.id, number, pages[number]);
    changed.delete(number);
  }

  function flush() {
    for (; flushed < pages.length - 1; flushed++) {
      if (!changed.has(flushed)) continue;
      write(flushed);
      pages[flushed] = null;
    }
    if (room > 0 && added.length > 0 && isLong(pages.at(-1))) room = 0;
    filledCells += filledCellsIn(added) - filledCellsIn(removed);
    const hasGrown = added.length > removed.length;
    tally = tallyWith(tally, withoutMarkers(added), withoutMarkers(removed));
    [added, removed] = [[], []];
    if (hasGrown || headings.length > survey.headings.length)
      onGrowth({
        total: storedCount(tally),
        filledCells,
        headings: headings.length,
        bytes: staging.contentsOf(survey.id).bytes,
      });
  }

  return {
    headings,

    /** The entries before the import. */
    entries: () => stored,
    addStoredPage({ entries, isDamaged }) {
      entries.forEach((entry, at) => {
        slots.set(entry.id, pages.length * PAGE_SIZE + at);
        if (entry.isEarlier) places.add(entry, pages.length);
      });
      storedEnd = pages.length * PAGE_SIZE + entries.length;
      flushed = pages.length;
      if (isDamaged) changed.add(pages.length);
      pages.push(entries);
      room =
        entries.length >= PAGE_SIZE || isLong(entries)
          ? 0
          : PAGE_SIZE - entries.length;
      filledCells += filledCellsIn(entries);
      stored.push(...entries);
      tally = tallyWith(tally, withoutMarkers(entries));
    },
    findHeading: (name) => headingIndexes.get(name) ?? -1,
    addHeading(name, kind) {
      if (!headingIndexes.has(name)) headingIndexes.set(name, headings.length);
      const index = headingIndexes.get(name);
      headings[index] = {
        name,
        kind: widerKind(headings[index]?.kind, kind) ?? "text",
      };
      return index;
    },
    get(id) {
      const slot = slots.get(id);
      return slot === undefined ? undefined : entryAt(slot);
    },
    original: (id) =>
      slots.get(id) < storedEnd
        ? (originals.get(id) ?? entryAt(slots.get(id)))
        : undefined,
    setWriter: (name) =>
      turns.push({
        name,
        from:
          Math.max(pages.length - 1, 0) * PAGE_SIZE +
          (pages.at(-1)?.length ?? 0),
      }),
    /** Who added this entry, or last replaced it. */
    writerOf: (id) =>
      writers.get(id) ??
      turns.findLast(({ from }) => from <= slots.get(id))?.name,
    /** Gives the entry that it replaces, if any. */
    put(entry) {
      const slot = slots.get(entry.id);
      added.push(entry);
      return slot === undefined ? append(entry) : replace(slot, entry);
    },
    flush,
    async finish(progress) {
      const count = changed.size;
      for (const number of changed) {
        write(number);
        await progress(1 - changed.size / count);
      }
      flush();
      let part = 0;
      for (const lines of havePlacesChanged ? places.parts() : []) {
        staging.writePlaces(survey.id, part++, lines);
        await progress(1);
      }
      staging.writeSurvey({ id: survey.id, headings });
      return tally;
    },
  };
}

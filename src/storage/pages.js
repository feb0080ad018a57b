import { weakMemo } from "../utils/memo";

// A survey's keyed map of observations is cut into pages, and surveys are
// shelved by the first character of their id. A change then copies and writes
// little, however much is stored: shelves[character][sessionId][page][id].
export const PAGE_SIZE = 64;

const NO_PAGES = [];
const NOTHING = {};

export const pagesOf = (shelves, sessionId) =>
  shelves[sessionId[0]]?.[sessionId] ?? NO_PAGES;

/** With no pages given, the survey is taken off its shelf. */
export function withPages(shelves, sessionId, pages) {
  const shelf = { ...shelves[sessionId[0]], [sessionId]: pages };
  if (!pages) delete shelf[sessionId];
  return { ...shelves, [sessionId[0]]: shelf };
}

export const observationsOf = weakMemo(Object.values);

// What is known about each version of a survey's pages. Observations never change page,
// so a version hands its `index` on to the next; an entry may outlive its observation,
// and the page has the last word. `touched` lists the pages that differ from
// those of the version whose `mark` is `parent`.
const notesOn = weakMemo(() => ({
  mark: Symbol(),
  index: null,
  parent: null,
  touched: [],
}));

function indexOf(pages) {
  if (pages.length === 0) return new Map();
  const notes = notesOn(pages);
  if (!notes.index) {
    notes.index = new Map();
    pages.forEach((page, number) =>
      observationsOf(page).forEach((observation) =>
        notes.index.set(observation.id, number),
      ),
    );
  }
  return notes.index;
}

export const findObservation = (pages, id) =>
  pages[indexOf(pages).get(id)]?.[id];

function copyOnWrite(pages) {
  const next = pages.slice();
  const { index, touched } = Object.assign(notesOn(next), {
    index: indexOf(pages),
    parent: notesOn(pages).mark,
  });
  function open(number) {
    if (next[number] === pages[number]) {
      // With no prototype it starts as a dictionary, and the engine builds no shape for each id.
      next[number] = Object.assign(Object.create(null), pages[number]);
      touched.push(number);
    }
    return next[number];
  }
  return { next, index, open };
}

/** Replaces the observations that are there, and adds the others at the end. */
export function withObservations(pages, observations) {
  const { next, index, open } = copyOnWrite(pages);
  let last = pages.length - 1;
  let room = last < 0 ? 0 : PAGE_SIZE - observationsOf(pages[last]).length;
  for (const observation of observations) {
    if (!next[index.get(observation.id)]?.[observation.id]) {
      if (room <= 0) {
        last++;
        room = PAGE_SIZE;
      }
      room--;
      index.set(observation.id, last);
    }
    open(index.get(observation.id))[observation.id] = observation;
  }
  return next;
}

export function withoutObservations(pages, ids) {
  const { next, index, open } = copyOnWrite(pages);
  for (const id of ids) {
    if (next[index.get(id)]?.[id]) delete open(index.get(id))[id];
  }
  return next;
}

/** Calls `visit(key, before, after)` for each entry of a keyed map that differs. */
export function forEachChange(before = NOTHING, after = NOTHING, visit) {
  if (before === after) return;
  for (const key in after)
    if (before[key] !== after[key]) visit(key, before[key], after[key]);
  for (const key in before)
    if (!(key in after)) visit(key, before[key], undefined);
}

/** Calls `visit(sessionId, number, before, after)` for each page that differs. */
export function forEachChangedPage(shelvesBefore, shelvesAfter, visit) {
  forEachChange(shelvesBefore, shelvesAfter, (_, shelfBefore, shelfAfter) =>
    forEachChange(
      shelfBefore,
      shelfAfter,
      (sessionId, before = NO_PAGES, after = NO_PAGES) => {
        const { parent, touched } = notesOn(after);
        const longer = after.length > before.length ? after : before;
        for (const number of parent === notesOn(before).mark
          ? touched
          : longer.keys()) {
          if (before[number] !== after[number])
            visit(sessionId, number, before[number], after[number]);
        }
      },
    ),
  );
}

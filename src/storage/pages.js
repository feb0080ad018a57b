import { EMPTY_TALLY, tallyWith } from "../catalog/tally";
import { forEachChange } from "../utils/collections";
import { stepOf } from "../utils/progress";
import { sortInSteps } from "../utils/sortInSteps";

// A survey's keyed map of observations is cut into pages, so that a change copies
// and writes little however much is stored. An entry is an observation, an earlier visit or a deletion marker.
export const PAGE_SIZE = 64;

export function pageOf(entries) {
  // With no prototype it starts as a dictionary, and the engine builds no shape for each id.
  const page = Object.create(null);
  entries.forEach((entry) => (page[entry.id] = entry));
  return page;
}

export const withoutMarkers = (entries) =>
  entries.filter((entry) => !entry.deletedAt);

export const isObservation = (entry) => !entry.deletedAt && !entry.isEarlier;

export const observationsIn = (page) =>
  Object.values(page ?? {}).filter(isObservation);

// Shared by every version of a survey's pages. Entries never change page, so `numbers`
// holds for all; one may outlive a failed save, and the page has the last word.
// `list` is the observations of the version `listed`, oldest first.
const indexes = new WeakMap();

function withIndex(pages, index, from = pages.length) {
  for (let number = from; number < pages.length; number++)
    for (const id in pages[number]) index.numbers.set(id, number);
  indexes.set(pages, index);
  return pages;
}

const newIndex = () => ({
  numbers: new Map(),
  listed: [],
  list: [],
  earlier: [],
});

// Observations with no time count as the oldest.
export const timeOf = (observation) => observation.capturedAt ?? "";

/** Pages of which only the last is at hand. That is enough to add to them. */
export function lastPageOnly(count, last) {
  const pages = new Array(count).fill(undefined);
  if (count > 0) pages[count - 1] = last;
  return withIndex(pages, newIndex(), Math.max(count - 1, 0));
}

/** The pages at hand, and for show those of `others`, a sparse list, that are not. */
export const withPagesShown = (pages, others) =>
  withIndex(
    pages.map((page, number) => page ?? others[number]),
    indexes.get(pages),
  );

/** Reads, indexes, counts and orders the first `count` pages. */
export async function loadPages(count, readPage, progress) {
  const index = newIndex();
  const observations = [];
  let tally = EMPTY_TALLY;
  for (let number = 0; number < count; number++) {
    const { page, entries } = readPage(number);
    index.listed.push(page);
    entries.forEach((entry) => {
      // An earlier visit is only ever found through its place.
      if (entry.isEarlier) return index.earlier.push(entry);
      index.numbers.set(entry.id, number);
      if (!entry.deletedAt) observations.push(entry);
    });
    tally = tallyWith(tally, withoutMarkers(entries));
    await progress((0.9 * number) / count);
  }
  index.list = await sortInSteps(observations, timeOf, stepOf(progress, 9, 10));
  return { pages: withIndex(index.listed, index), tally };
}

/** What `loadPages` gave, followed by the pages of `current` that were already at hand. */
export function joinPages({ pages, tally }, current) {
  const rest = current.slice(pages.length);
  const found = withoutMarkers(
    rest.flatMap((page) => Object.values(page ?? {})),
  );
  indexes
    .get(pages)
    .earlier.push(...found.filter(({ isEarlier }) => isEarlier));
  return {
    pages: withIndex(pages.concat(rest), indexes.get(pages), pages.length),
    tally: tallyWith(tally, found),
  };
}

export const findEntry = (pages, id) =>
  pages[indexes.get(pages).numbers.get(id)]?.[id];

/** Replaces the entries that are there, and adds the others at the end. */
export function withEntries(pages, entries) {
  const index = indexes.get(pages);
  const next = pages.slice();
  let last = pages.length - 1;
  let room = last < 0 ? 0 : PAGE_SIZE - Object.keys(pages[last]).length;
  for (const entry of entries) {
    if (!next[index.numbers.get(entry.id)]?.[entry.id]) {
      if (room <= 0) {
        last++;
        room = PAGE_SIZE;
      }
      room--;
      index.numbers.set(entry.id, last);
    }
    const number = index.numbers.get(entry.id);
    if (next[number] === pages[number])
      next[number] = Object.assign(pageOf([]), pages[number]);
    next[number][entry.id] = entry;
  }
  return withIndex(next, index);
}

function insertInOrder(list, observation) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timeOf(list[middle]) <= timeOf(observation)) low = middle + 1;
    else high = middle;
  }
  list.splice(low, 0, observation);
}

const FEW_CHANGES = 16;

/** A copy of the list with each key of `replaced` changed to its value, or left out if that is false. */
function withReplaced(list, replaced) {
  if (replaced.size > FEW_CHANGES)
    return list.map((old) => replaced.get(old) ?? old).filter(Boolean);
  // The engine's own search looks into no observation, and so is far quicker.
  const next = list.slice();
  replaced.forEach((observation, old) => {
    const at = next.indexOf(old);
    if (at >= 0) next.splice(at, 1, ...(observation ? [observation] : []));
  });
  return next;
}

/** The observations, oldest first. The last list is amended, so nothing is sorted twice. */
export function oldestFirst(pages) {
  const index = indexes.get(pages);
  if (index.listed === pages) return index.list;
  const replaced = new Map();
  const inserted = [];
  // A save that failed may have taken its page away again.
  (pages.length < index.listed.length ? index.listed : pages).forEach(
    (_, number) =>
      forEachChange(
        index.listed[number] ?? {},
        pages[number] ?? {},
        (id, entry) => {
          const old = index.listed[number]?.[id];
          const observation = entry && isObservation(entry) ? entry : undefined;
          const staysPut =
            old &&
            observation &&
            !old.deletedAt &&
            timeOf(old) === timeOf(observation);
          if (old) replaced.set(old, staysPut ? observation : false);
          if (observation && !staysPut) inserted.push(observation);
        },
      ),
  );
  const list = withReplaced(index.list, replaced);
  inserted.forEach((observation) => insertInOrder(list, observation));
  return Object.assign(index, { listed: pages, list }).list;
}

/** The observation that was added last, among the pages at hand. */
export const lastAdded = (pages) =>
  observationsIn(pages.findLast((page) => observationsIn(page).length > 0)).at(
    -1,
  );

/** A loaded survey's earlier visits, which only an import changes. */
export const earlierVisitsIn = (pages) => indexes.get(pages).earlier;

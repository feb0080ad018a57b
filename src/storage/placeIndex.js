import { placeFrom } from "../catalog/places";
import { nearestFew } from "../utils/geometry";
import { ascending } from "../utils/numbers";
import { parseJson } from "../utils/text";
import { FIRST_ROWS } from "./newestPages";
import { isObservation, PAGE_SIZE } from "./pages";

// So that a repeat survey can list its nearest places before it is loaded, an import also stores a short
// line for each place: `[key, lat, lon, ...pages]`, with the page of each of its earlier visits.

const LINES_IN_PART = 4096;

/** Enough of a place's id to tell whether it has been visited. */
const keyOf = (placeId = "") => parseInt(placeId.slice(-12), 16);

const toCentimetres = (degrees) => Math.round(degrees * 1e7) / 1e7;

export function parsePlaceLines(text) {
  const lines = parseJson(text);
  return Array.isArray(lines) && lines.every(Array.isArray) ? lines : undefined;
}

/** Gathers a survey's earlier visits as they are stored, and gives its index in `parts()`. */
export function createPlaceIndexer() {
  const byPlace = new Map();
  return {
    add({ id, placeId, lat, lon, capturedAt, notFound }, page) {
      const others =
        byPlace.get(placeId)?.filter((visit) => visit.id !== id) ?? [];
      byPlace.set(
        placeId,
        others.concat({ id, lat, lon, capturedAt, notFound, page }),
      );
    },
    *parts() {
      const lines = [];
      for (const [placeId, visits] of byPlace) {
        const { lat, lon } = placeFrom(visits);
        lines.push([
          keyOf(placeId),
          toCentimetres(lat),
          toCentimetres(lon),
          ...visits.map(({ page }) => page),
        ]);
        if (lines.length === LINES_IN_PART) yield lines.splice(0);
      }
      yield lines;
    },
  };
}

async function readVisitedKeys(lines, pageCount, readPage, progress) {
  const earlierCounts = new Uint8Array(pageCount);
  lines.forEach((line) => {
    for (let at = 3; at < line.length; at++) earlierCounts[line[at]]++;
  });
  const keys = new Set();
  for (let number = 0; number < pageCount; number++) {
    if (earlierCounts[number] === PAGE_SIZE) continue;
    for (const entry of readPage(number).entries)
      if (entry.placeId && isObservation(entry)) keys.add(keyOf(entry.placeId));
    await progress(0);
  }
  return keys;
}

/**
 * Reads the index and the survey's visits. Gives `{ count, toVisit, nearestTo(origin) }`, or null if a part is
 * unreadable. `nearestTo` reads the first places of the list, which with no origin are in their stored order.
 */
export async function openPlaceIndex(
  { pageCount, placeParts },
  readPart,
  readPage,
  progress,
) {
  const lines = [];
  for (let number = 0; number < placeParts; number++) {
    const part = readPart(number);
    if (!part) return null;
    lines.push(...part);
    await progress(0);
  }
  const visited = await readVisitedKeys(lines, pageCount, readPage, progress);
  const unvisited = lines
    .filter((line) => !visited.has(line[0]))
    .map((line) => ({ line, lat: line[1], lon: line[2] }));

  function readPlace({ line: [key, , , ...pages] }) {
    const visits = [...new Set(ascending(pages))]
      .filter((page) => page < pageCount)
      .flatMap((page) => readPage(page).entries)
      .filter(({ isEarlier, placeId }) => isEarlier && keyOf(placeId) === key);
    return visits.length > 0 ? placeFrom(visits) : [];
  }

  return {
    count: lines.length,
    toVisit: unvisited.length,
    nearestTo: (origin) =>
      (origin
        ? nearestFew(unvisited, origin, FIRST_ROWS)
        : unvisited.slice(0, FIRST_ROWS)
      ).flatMap(readPlace),
  };
}

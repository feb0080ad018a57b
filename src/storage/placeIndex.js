import { placeFrom } from "../catalog/places";
import { nearestFew } from "../utils/geometry";
import { weakMemo } from "../utils/memo";
import { ascending, rounded } from "../utils/numbers";
import { parseJson } from "../utils/text";
import { isObservation, PAGE_SIZE } from "./pages";

// So that a repeat survey can list its nearest places before it is loaded, an import also stores a short
// line for each place: `[key, lat, lon, ...pages]`, with the page of each of its earlier visits.

const LINES_IN_PART = 4096;

/** Enough of a place's id to tell whether it has been visited. */
const keyOf = (placeId = "") => parseInt(placeId.slice(-12), 16);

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
          rounded(lat, 7),
          rounded(lon, 7),
          ...visits.map(({ page }) => page),
        ]);
        if (lines.length === LINES_IN_PART) yield lines.splice(0);
      }
      yield lines;
    },
  };
}

/** The survey's own observations, which are on the pages that earlier visits do not fill. */
async function readObservations(lines, pageCount, readPage, progress) {
  const earlierCounts = new Uint8Array(pageCount);
  lines.forEach((line) => {
    for (let at = 3; at < line.length; at++) earlierCounts[line[at]]++;
  });
  const observations = [];
  for (let number = 0; number < pageCount; number++) {
    if (earlierCounts[number] === PAGE_SIZE) continue;
    observations.push(...readPage(number).entries.filter(isObservation));
    await progress(0);
  }
  return observations;
}

function readPlace([key, , , ...pages], readPage) {
  try {
    const visits = [...new Set(ascending(pages))]
      .flatMap((page) => readPage(page).entries)
      .filter(({ isEarlier, placeId }) => isEarlier && keyOf(placeId) === key);
    return visits.length > 0 ? placeFrom(visits) : undefined;
  } catch {
    // The load comes to the same page, and reports it.
    return undefined;
  }
}

/**
 * Reads the index and the survey's visits, or gives null if a part is unreadable. The result reads a place when it
 * is asked for one: by `find(placeId)`, or among the `nearest(origin, count)` still to visit, which with no origin are the first.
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
  const points = lines.map((line) => ({
    line,
    key: line[0],
    lat: line[1],
    lon: line[2],
  }));
  const placeAt = weakMemo(({ line }) => readPlace(line, readPage));
  const found = new Map();

  function find(placeId) {
    const wanted = keyOf(placeId);
    if (!found.has(wanted))
      found.set(
        wanted,
        points.find(({ key }) => key === wanted),
      );
    return found.get(wanted) && placeAt(found.get(wanted));
  }

  const indexOf = (unvisited) => ({
    count: points.length,
    toVisit: unvisited.length,
    find,
    nearest: (origin, count) =>
      (origin
        ? nearestFew(unvisited, origin, count)
        : unvisited.slice(0, count)
      )
        .map(placeAt)
        .filter(Boolean),
    withVisits(observations) {
      const visited = new Set(
        observations.map(({ placeId }) => keyOf(placeId)),
      );
      return indexOf(unvisited.filter(({ key }) => !visited.has(key)));
    },
  });
  return indexOf(points).withVisits(
    await readObservations(lines, pageCount, readPage, progress),
  );
}

import { evenSample } from "../../utils/collections";
import { isOnEarth } from "../../utils/geometry";
import { ascending, decimalsOf, quantileOf } from "../../utils/numbers";
import { knownSystem, WGS84 } from "../coordinateSystems";
import { datumNamed } from "../datums";
import { candidatesIn } from "./positionColumns";
import { doubtAbout } from "./positionDoubts";
import { pairAt } from "./positionReader";
import {
  lacksMinusOf,
  letterOIn,
  lettersSaySwapped,
  proposeSigns,
} from "./proposeSigns";
import { mostly, samplesOf } from "./samples";
import { findSystemColumn, findZoneColumn, namesGrid } from "./systemColumn";

export const samplePairs = (table, source) =>
  evenSample([...table.rows.keys()], 400)
    .map((index) => pairAt(table, index, source))
    .filter(
      (pair) =>
        typeof pair !== "string" &&
        !Number.isNaN(pair[0] + pair[1]) &&
        (pair[0] || pair[1]),
    );

const MINUTE = 1 / 60;

/** Whether `source` has degrees and minutes without their signs, and `other` the same places with them. */
const isUnsignedCopy = (table, source, other) =>
  (source.parts ||
    mostly(samplesOf(table, source.lat, 20), (cell) =>
      /^\d+[^\d.,]+\d/.test(cell),
    )) &&
  [0, 1].some((at) => lacksMinusOf(table, source, other, at, MINUTE));

/** Metres on a plot can pass for degrees, but are not given to four decimals, nor all within a few units. */
function looksLikeDegrees(pairs) {
  const spreadOf = (at) => {
    const sorted = ascending(pairs.map((pair) => pair[at]));
    return quantileOf(sorted, 0.9) - quantileOf(sorted, 0.1);
  };
  return (
    mostly(pairs, ([y, x]) => Math.max(decimalsOf(y), decimalsOf(x)) >= 4) &&
    spreadOf(0) < 3 &&
    spreadOf(1) < 3
  );
}

/** A position's source, with what the table says of its hemispheres. */
export function withSigns(table, source) {
  const signs = proposeSigns(table, source, samplePairs(table, source));
  // Each number is followed by the other axis's letter.
  const isCrossed =
    source.lat !== source.lon &&
    signs?.lat === source.lon + 1 &&
    signs.lon === source.lat + 1;
  const signed = { ...source, signs, isSwapped: source.isSwapped || isCrossed };
  return { ...signed, letterO: letterOIn(table, signed) };
}

/** Where a table's positions seem to be, by headers and values. `system` is "" unless the file says or shows it. */
export function proposePosition(table) {
  const candidates = candidatesIn(table);
  const fits = (pairs, isSwapped) =>
    mostly(pairs, ([a, b]) => (isSwapped ? isOnEarth(b, a) : isOnEarth(a, b)));
  const systemColumn = !table.geometries ? findSystemColumn(table) : undefined;
  let unknown = null;

  for (const {
    lat,
    lon,
    parts,
    areSizes,
    isSwapped: isNamedSwapped,
    isNamed,
    isGrid,
    isOrderOpen,
    stated: inCells,
  } of candidates) {
    const columns = { lat, lon, parts };
    if (areSizes && unknown) continue;
    if (candidates.some((other) => isUnsignedCopy(table, columns, other)))
      continue;
    const isSwapped = isNamedSwapped || lettersSaySwapped(table, columns);
    const pairs = samplePairs(table, columns);
    // A file with two pairs has its column of systems for one of them.
    const isOtherPair =
      systemColumn?.system &&
      systemColumn.system !== WGS84 &&
      isNamed &&
      (datumNamed(table.headers[lat]) ||
        (namesGrid(systemColumn.system) && fits(pairs)));
    const inColumn = isOtherPair ? undefined : systemColumn;
    const stated = inCells ?? table.system ?? inColumn?.system;
    const others = candidates
      .filter(
        (other) =>
          other.isNamed &&
          !other.areSizes &&
          ![lat, lon].includes(other.lat) &&
          other.lon - other.lat === lon - lat,
      )
      // A form with two branches fills one pair or the other. A pair that is filled as well is some other place.
      .filter(
        (other) =>
          fits(samplePairs(table, other)) &&
          table.rows.every((row) => !(row[lat] && row[other.lat])),
      )
      .map((other) => ({ lat: other.lat, lon: other.lon, parts: other.parts }));
    const source = {
      ...columns,
      others,
      isSwapped,
      inColumn,
      zoneColumn: table.geometries ? undefined : findZoneColumn(table, pairs),
      isOrderOpen: isOrderOpen && fits(pairs, false) && fits(pairs, true),
    };

    if (stated && knownSystem(stated)?.key !== WGS84)
      return withSigns(table, { ...source, system: stated });
    const swap = [isSwapped, !isSwapped].find((each) => fits(pairs, each));
    if (swap !== undefined && !(isGrid && !isNamed)) {
      const areDegrees =
        ((isNamed && !areSizes && stated !== "") || looksLikeDegrees(pairs)) &&
        !doubtAbout(table, source, pairs);
      return withSigns(table, {
        ...source,
        isSwapped: swap,
        system: areDegrees ? WGS84 : "",
      });
    }
    if (pairs.length > 0) unknown ??= { ...source, system: "" };
  }
  // With no position in the sample, the names alone may still tell.
  const { lat, lon, isNamed } = (table.isSampled && candidates[0]) || {};
  return (
    unknown ?? { lat, lon, isSwapped: false, system: isNamed ? WGS84 : "" }
  );
}

import { evenSample, sortedBy } from "../../utils/collections";
import { isOnEarth } from "../../utils/geometry";
import { ascending, decimalsOf, quantileOf } from "../../utils/numbers";
import { headerWords } from "../../utils/text";
import { isOtherGeometry, readPair } from "../coordinates";
import { knownSystem, WGS84 } from "../coordinateSystems";
import { withOAsEast } from "../hemispheres";
import { pairAt } from "./positionReader";
import { letterOIn, lettersSaySwapped, proposeSigns } from "./proposeSigns";
import { mostly, samplesOf } from "./samples";
import { findSystemColumn } from "./systemColumn";

// Best names first. Those of the first two lines say that a column is in degrees.
const LAT_NAMES = [
  /^(lat|latitude?)$/,
  /\b(lat|breite|breitengrad|szerokosc)\b|latitud|緯度|纬度|위도|широта/,
  /\by\b|ycoord|coordy/,
  /northing|\b(north|nord|norte|hoch|hochwert|nordwert)\b/,
];
const LON_NAMES = [
  /^(lon|lng|long|longitude?)$/,
  /\b(lon|lng|long|lange|laenge|langengrad|dlugosc)\b|longitud|経度|經度|经度|경도|долгота/,
  /\bx\b|xcoord|coordx/,
  /easting|\b(east|est|este|ost|rechts|rechtswert|ostwert)\b/,
];

const PAIR_NAMES = /wkt|geom|shape|coord|location|position|gps|\blat/;

const wordsIn = (header) => headerWords(header).join(" ").normalize("NFC");

/** Whether a row reads as a header, by naming both parts of a position. */
export function namesPosition(row) {
  const words = row.map(wordsIn);
  const [lat, lon] = [LAT_NAMES, LON_NAMES].map((patterns) =>
    words.findIndex((cell) => patterns.some((pattern) => pattern.test(cell))),
  );
  return lat >= 0 && lon >= 0 && lat !== lon;
}

export const samplePairs = (table, source) =>
  evenSample([...table.rows.keys()], 400)
    .map((index) => pairAt(table, index, source))
    .filter(
      (pair) =>
        typeof pair !== "string" &&
        !Number.isNaN(pair[0] + pair[1]) &&
        (pair[0] || pair[1]),
    );

// Two whole numbers are more likely the stems of a tree than a place.
const looksLikePlace = (cell) =>
  isOtherGeometry(cell) ||
  readPair(withOAsEast(cell))?.some((part) => part % 1 || /point/i.test(cell));

function* candidatesIn(table) {
  if (table.geometries) return yield { isNamed: true };
  const headers = table.headers.map(wordsIn);
  const named = (patterns) =>
    [
      ...new Set(
        patterns.flatMap((pattern) =>
          headers.flatMap((header, index) =>
            pattern.test(header) ? index : [],
          ),
        ),
      ),
    ].slice(0, 8);
  const [lats, lons] = [named(LAT_NAMES), named(LON_NAMES)];
  // What is left of two names once the axis is taken out says whether they belong together.
  const restOf = (index, patterns) =>
    patterns
      .slice(1)
      .reduce((rest, pattern) => rest.replace(pattern, ""), headers[index]);
  const pairs = lats.flatMap((lat) =>
    lons.filter((lon) => lon !== lat).map((lon) => ({ lat, lon })),
  );
  for (const { lat, lon } of sortedBy(pairs, (pair) =>
    Number(restOf(pair.lat, LAT_NAMES) !== restOf(pair.lon, LON_NAMES)),
  ))
    yield {
      lat,
      lon,
      isNamed: LAT_NAMES[1].test(headers[lat]),
      isGrid: LAT_NAMES[3].test(headers[lat]),
    };

  for (const index of new Set([...named([PAIR_NAMES]), ...headers.keys()])) {
    const samples = samplesOf(table, index, 20);
    const isWkt = /point/i.test(samples[0]);
    // WKT has one order, whatever its header says.
    const isSwapped =
      !isWkt && /\b(lon|lng|x\b).*(lat|\by\b)/.test(headers[index]);
    if (mostly(samples, looksLikePlace))
      yield {
        lat: index,
        lon: index,
        isSwapped,
        isNamed: !isWkt,
        // A list in brackets may be GeoJSON's, with the longitude first.
        isOrderOpen:
          samples[0][0] === "[" && !/lat|geolocation/.test(headers[index]),
        stated: /^SRID=(\d+)/.exec(samples[0])?.[1],
      };
  }
}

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
  const candidates = [...candidatesIn(table)];
  const fits = (pairs, isSwapped) =>
    mostly(pairs, ([a, b]) => (isSwapped ? isOnEarth(b, a) : isOnEarth(a, b)));
  const inColumn = !table.geometries ? findSystemColumn(table) : undefined;
  let unknown = null;

  for (const {
    lat,
    lon,
    isSwapped: isNamedSwapped,
    isNamed,
    isGrid,
    isOrderOpen,
    stated = table.system ?? inColumn?.system,
  } of candidates) {
    const isSwapped = isNamedSwapped || lettersSaySwapped(table, { lat, lon });
    const pairs = samplePairs(table, { lat, lon });
    const others = candidates
      .filter(
        (other) =>
          other.isNamed &&
          ![lat, lon].includes(other.lat) &&
          other.lon - other.lat === lon - lat,
      )
      // A form with two branches fills one pair or the other. A pair that is filled as well is some other place.
      .filter(
        (other) =>
          fits(samplePairs(table, other)) &&
          table.rows.every((row) => !(row[lat] && row[other.lat])),
      )
      .map((other) => ({ lat: other.lat, lon: other.lon }));
    const source = {
      lat,
      lon,
      others,
      isSwapped,
      inColumn,
      isOrderOpen: isOrderOpen && fits(pairs, false) && fits(pairs, true),
    };

    if (stated && knownSystem(stated)?.key !== WGS84)
      return withSigns(table, { ...source, system: stated });
    const swap = [isSwapped, !isSwapped].find((each) => fits(pairs, each));
    if (swap !== undefined && !(isGrid && !isNamed))
      return withSigns(table, {
        ...source,
        isSwapped: swap,
        system:
          (isNamed && stated !== "") || looksLikeDegrees(pairs) ? WGS84 : "",
      });
    if (pairs.length > 0) unknown ??= { ...source, system: "" };
  }
  // With no position in the sample, the names alone may still tell.
  const { lat, lon, isNamed } = (table.isSampled && candidates[0]) || {};
  return (
    unknown ?? { lat, lon, isSwapped: false, system: isNamed ? WGS84 : "" }
  );
}

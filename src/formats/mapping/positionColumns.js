import { sortedBy } from "../../utils/collections";
import { weakMemo } from "../../utils/memo";
import { decimalsOf } from "../../utils/numbers";
import { headerWords } from "../../utils/text";
import { isOtherGeometry, readDegrees, readPair } from "../coordinates";
import { letterFor, withOAsEast } from "../hemispheres";
import { isNameless } from "../readers/table";
import { otherFormIn } from "./positionDoubts";
import { isNoValue, mostly, samplesOf } from "./samples";

// Best names first. Those of the first two lines say that a column is in degrees.
const NAMES = {
  lat: [
    /^(lat|latitude?)$/,
    /\b(lat|breite|breitengrad|szerokosc)\b|latitud|緯度|纬度|위도|широта/,
    /\by\b|ycoord|coordy/,
    /northing|\b(north|nord|norte|hoch|hochwert|nordwert)\b/,
  ],
  lon: [
    /^(lon|lng|long|longitude?)$/,
    /\b(lon|lng|long|lange|laenge|langengrad|dlugosc)\b|longitud|経度|經度|经度|경도|долгота/,
    /\bx\b|xcoord|coordx/,
    /easting|\b(east|est|este|ost|rechts|rechtswert|ostwert)\b/,
  ],
};
const PAIR_NAMES = /wkt|geom|shape|coord|location|position|gps|\blat/;
// These also mean width or length.
const SIZE_NAMES = /\b(breite|szerokosc|lange|laenge|dlugosc|longitud)\b/;
const MINUTES = /\bm+\b|(\b|lat|long?|tude?)min(s|ut\w*)?\b|['′’´]|分|мин/;
const SECONDS =
  /\bs+\b|(\b|lat|long?|tude?)se[cgk](s|[ou]nd\w*)?\b|["″”]|['′’´]{2}|秒|сек/;

// Each candidate is compared with every other.
const MOST_SINGLE_COLUMNS = 30;

const wordsIn = (header) => headerWords(header).join(" ").normalize("NFC");

/** Whether a row reads as a header, by naming both parts of a position. */
export function namesPosition(row) {
  const words = row.map(wordsIn);
  const [lat, lon] = [NAMES.lat, NAMES.lon].map((patterns) =>
    words.findIndex((cell) => patterns.some((pattern) => pattern.test(cell))),
  );
  return lat >= 0 && lon >= 0 && lat !== lon;
}

/** The columns of an axis's degrees and, if those are whole, of its minutes and seconds. */
function partsOf(table, source, axis) {
  const { headers } = table;
  function holds(index, pattern) {
    const cells = samplesOf(table, index).filter((cell) => !isNoValue(cell));
    const odd = cells.filter((cell) => !pattern.test(cell)).length;
    return odd < cells.length / 2 && odd <= Math.max(cells.length / 10, 1);
  }
  const names = (index, which) => NAMES[which][1].test(wordsIn(headers[index]));
  const namesPart = (index, name) =>
    name.test(`${wordsIn(headers[index])} ${headers[index]}`);
  const isFree = (index) =>
    index < headers.length &&
    index !== source.lat &&
    index !== source.lon &&
    !names(index, axis === "lat" ? "lon" : "lat");
  const parts = [source[axis]];
  const endsWhole = () => holds(parts.at(-1), /^\D*\d{1,3}(\.0+)?\D*$/);
  for (const name of [MINUTES, SECONDS]) {
    if (!endsWhole()) break;
    const beside = parts.at(-1) + 1;
    const next = headers.findIndex(
      (header, index) =>
        index >= beside &&
        isFree(index) &&
        (index === beside
          ? namesPart(index, name) || isNameless(header)
          : namesPart(index, name) && names(index, axis)) &&
        holds(index, /^-?[0-5]?\d([.,]\d+)?\D*$/),
    );
    if (next >= 0) parts.push(next);
    // Thousandths of a minute, say. Without them, the rest would pass for the whole.
    else if (
      isFree(beside) &&
      (namesPart(beside, name) || names(beside, axis)) &&
      holds(beside, /^\d+$/)
    )
      return [source[axis]];
    else break;
  }
  // One nameless column may be what follows a decimal comma. Two are under a merged header.
  return parts.length === 2 && isNameless(headers[parts[1]])
    ? [source[axis]]
    : parts;
}

/** A position's source, with its `parts` if degrees, minutes and seconds each have a column. */
export function withParts(table, source) {
  const [lat, lon] = ["lat", "lon"].map((axis) => partsOf(table, source, axis));
  const isApart = source.lat !== source.lon && lat.length > 1 && lon.length > 1;
  return { ...source, parts: isApart ? { lat, lon } : undefined };
}

/** A source's columns of minutes and seconds. */
export const lesserPartsOf = ({ parts = {} }) =>
  Object.values(parts).flatMap((columns) => columns.slice(1));

/** What pairing needs to know of a column that names an axis. */
function describeColumn(table, index, patterns) {
  const words = wordsIn(table.headers[index]);
  const numbers = samplesOf(table, index).map(readDegrees).filter(Boolean);
  const isRough = mostly(numbers, (number) => decimalsOf(number) < 3);
  const kinds = patterns.slice(1);
  const rest = kinds.reduce((left, name) => left.replace(name, ""), words);
  return {
    index,
    isRough,
    kind: kinds.findIndex((name) => name.test(words)),
    // What is left of two names once the axis is taken out says whether they belong together.
    rest: rest
      .split(/[\d\s]/)
      .filter((word) => !letterFor(word))
      .join(""),
    number: rest.replace(/\D/g, ""),
    hasOtherForm: Boolean(otherFormIn(table.headers[index])),
    mayBeSize:
      SIZE_NAMES.test(words) &&
      numbers.every((number) => number > 0) &&
      (isRough || Math.max(...numbers) > 3 * Math.min(...numbers)),
  };
}

const seemsSize = (column, other) =>
  column.mayBeSize && (other.mayBeSize || !other.isRough);

/** Lower for a likelier pair. Each fault outweighs all those after it. */
const rankOf = ([lat, lon]) =>
  [
    lat.kind !== lon.kind,
    seemsSize(lat, lon) || seemsSize(lon, lat),
    lat.rest !== lon.rest,
    lat.number !== lon.number,
    lat.hasOtherForm,
  ].reduce((rank, isFault) => 2 * rank + isFault, 0);

function namedColumns(headers, patterns) {
  const indexes = patterns.flatMap((pattern) =>
    headers.flatMap((header, index) => (pattern.test(header) ? index : [])),
  );
  return [...new Set(indexes)].slice(0, 8);
}

function columnPairs(table, headers) {
  const [lats, lons] = [NAMES.lat, NAMES.lon].map((patterns) =>
    namedColumns(headers, patterns).map((index) =>
      describeColumn(table, index, patterns),
    ),
  );
  const pairs = lats.flatMap((lat) =>
    lons.filter(({ index }) => index !== lat.index).map((lon) => [lat, lon]),
  );
  const found = sortedBy(pairs, rankOf).map(([lat, lon]) => ({
    ...withParts(table, { lat: lat.index, lon: lon.index }),
    isNamed: NAMES.lat[1].test(headers[lat.index]),
    isGrid: NAMES.lat[3].test(headers[lat.index]),
    areSizes: lat.mayBeSize && lon.mayBeSize,
  }));
  const lesserParts = found.flatMap(lesserPartsOf);
  return found.filter(
    ({ lat, lon }) => !lesserParts.includes(lat) && !lesserParts.includes(lon),
  );
}

// Two whole numbers are more likely the stems of a tree than a place.
const looksLikePlace = (cell) =>
  isOtherGeometry(cell) ||
  readPair(withOAsEast(cell))?.some((part) => part % 1 || /point/i.test(cell));

function singleColumns(table, headers) {
  const indexes = new Set([
    ...namedColumns(headers, [PAIR_NAMES]),
    ...headers.keys(),
  ]);
  const isJson = (index) => samplesOf(table, index, 1)[0]?.[0] === "{";
  return sortedBy([...indexes], (index) => Number(isJson(index))).flatMap(
    (index) => {
      const samples = samplesOf(table, index, 20);
      if (!mostly(samples, looksLikePlace)) return [];
      const isWkt = /point/i.test(samples[0]);
      return {
        lat: index,
        lon: index,
        // WKT has one order, whatever its header says.
        isSwapped:
          !isWkt && /\b(lon|lng|x\b).*(lat|\by\b)/.test(headers[index]),
        isNamed: !isWkt,
        // A list in brackets may be GeoJSON's, with the longitude first.
        isOrderOpen:
          samples[0][0] === "[" && !/lat|geolocation/.test(headers[index]),
        stated: /^SRID=(\d+)/.exec(samples[0])?.[1],
      };
    },
  );
}

/** Where a table's positions may be, likeliest first. */
export const candidatesIn = weakMemo((table) => {
  if (table.geometries) return [{ isNamed: true }];
  const headers = table.headers.map(wordsIn);
  return [
    ...columnPairs(table, headers),
    ...singleColumns(table, headers).slice(0, MOST_SINGLE_COLUMNS),
  ];
});

import { namesId } from "../../catalog/survey";
import { inEveryLanguage } from "../../language/translations";
import { fold, headerWords, squash } from "../../utils/text";
import { attributeColumns, CORE_COLUMNS } from "../columns";
import { hasTimeOfDay, isClock, isDate } from "../times";
import { splitHeader, unitRunOn, unitsLike } from "../units";
import { readForeignValue } from "./foreignValue";
import { knownApp } from "./knownApps";
import { isNoValue, mostly, samplesOf } from "./samples";
import { ZONE_IN_HEADER } from "./timeQuestions";

export const TIME_COLUMN = "captured_at_utc";

const GIRTH =
  /girth|circ|umfang|perimetr|omtrek|[gc]bh|^cap(cm)?(?![a-z])|幹周|胸围/;
const GIRTH_NAMES = [
  "girth",
  "gbh",
  "cbh",
  "cap",
  "circumference",
  "trunk girth",
  "circonference",
  "circonferenza",
  "circunferencia",
  "perimetro",
  "umfang",
  "stammumfang",
  "st umfang",
  "幹周",
];
const GENUS = /^(genus(name)?|gattung|genre|genero|genere)$/;

/** What the columns of someone else's file can be matched to. */
export const targetsOf = (type) => [
  ...attributeColumns(type).filter((column) => !column.retired),
  ...CORE_COLUMNS.filter((column) => column.label),
];

const namesOf = (column) =>
  [
    column.name,
    column.key,
    column.label,
    ...inEveryLanguage(column.label),
    ...(column.aliases ?? []),
    ...(column.fromGirth ? GIRTH_NAMES : []),
  ]
    .map((name) => splitHeader(name).name)
    .filter(Boolean);

function suits(column, samples, { isSampled }) {
  // A bare date is as often the day of planting as the day of the survey.
  if (column.kind === "time") return mostly(samples, hasTimeOfDay);
  // Its values may all come after the sample.
  if (samples.length === 0) return isSampled;
  return samples.some((text) =>
    column.kind === "number"
      ? /^[-+.,]?\d/.test(text)
      : !isNoValue(text) && !readForeignValue(column, text).problem,
  );
}

/** The key of the unit that the file gives for a column, or "" if it gives none. */
export function statedUnit(table, column, index) {
  const header = table.headers[index];
  if (
    knownApp(table).columns[column.name]?.test(header) ||
    table.metreColumn === index
  )
    return column.unit;
  const { name, unit } = splitHeader(header);
  const stated =
    unit ??
    namesOf(column)
      .map((each) => unitRunOn(name, each))
      .find(Boolean);
  if (unitsLike(column.unit).includes(stated)) return stated;
  const endsInIt = squash(column.unit)
    ? squash(header).endsWith(squash(column.unit))
    : header.includes(column.unit);
  return unitsLike(column.unit).length === 1 && endsInIt ? column.unit : "";
}

export const namesGirth = (header) => GIRTH.test(fold(header));

/** The columns of a date and of its time of day, where a table has them apart. */
function dateAndClock(table, isFree) {
  const holds = (index, test) =>
    isFree(index) && mostly(samplesOf(table, index, 20), test);
  const isNamed = (index) =>
    /(?<!sun(set|rise) )\b(time|hora|heure|zeit|uhrzeit)\b/.test(
      headerWords(table.headers[index]).join(" "),
    );
  const indexes = [...table.headers.keys()];
  const clock = indexes.find(
    (index) => isNamed(index) && holds(index, isClock),
  );
  const date = indexes.find(
    (index) => Math.abs(index - clock) === 1 && holds(index, isDate),
  );
  return date === undefined ? null : { date, clock };
}

function idColumnOf(table, isFree) {
  function fits(index) {
    const samples = samplesOf(table, index, Infinity);

    return (
      samples.length >= 0.95 * table.rows.length &&
      new Set(samples).size === samples.length
    );
  }

  const where = (test) =>
    [...table.headers.keys()].filter(
      (index) => isFree(index) && test(table.headers[index]),
    );
  return [
    ...where((header) => knownApp(table).id?.test(header)),
    ...where(namesId),
  ].find(fits);
}

/**
 * `{ matches, clock, genus, idColumn }` for a type: by another app's standard columns, then by
 * name and values. `clock` and `genus` are columns that complete the time and the species.
 */
export function proposeMatches(table, type, position = {}) {
  const app = knownApp(table);
  // Forms put a group's name or a question's number first, and repeat a name with a digit after it.
  // Loggers add their time zone.
  const spellings = [
    (header) => header,
    (header) => header.replace(/^.*[/.]|^\d+_|\d$/g, ""),
    (header) => header.replace(ZONE_IN_HEADER, ""),
  ].map((spell) =>
    table.headers.map((header) =>
      app.ignored?.test(header) ? "" : splitHeader(spell(header)).name,
    ),
  );
  const matches = {};
  const isFree = (index) =>
    ![position.lat, position.lon, ...Object.values(matches)].includes(index);

  for (const column of targetsOf(type)) {
    const fitting = (name) => (header) =>
      header === name || (column.unit && unitRunOn(header, name));
    const match = [
      table.headers.findIndex((header) =>
        app.columns[column.name]?.test(header),
      ),
      ...spellings.flatMap((headers) =>
        namesOf(column).flatMap((name) =>
          headers.flatMap((header, index) =>
            fitting(name)(header) ? index : [],
          ),
        ),
      ),
    ].find(
      (index) =>
        index >= 0 &&
        isFree(index) &&
        !(column.kind === "text" && table.kinds?.[index] === "boolean") &&
        suits(column, samplesOf(table, index), table),
    );
    if (match !== undefined) matches[column.name] = match;
  }

  const apart =
    matches[TIME_COLUMN] === undefined && dateAndClock(table, isFree);
  if (apart) matches[TIME_COLUMN] = apart.date;
  const genus = spellings[0].findIndex((name) => GENUS.test(name));
  return {
    matches,
    clock: apart ? apart.clock : undefined,
    genus: genus >= 0 ? genus : undefined,
    idColumn: idColumnOf(table, isFree),
  };
}

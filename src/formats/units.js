import { headerWords, squash } from "../utils/text";

// Each unit's size in its family's base, and the words for it.
const UNITS = [
  {
    key: "mm",
    family: "length",
    size: 0.001,
    words: "mm millimetre millimeter milimetro",
  },
  {
    key: "cm",
    family: "length",
    size: 0.01,
    words: "cm centimetre centimeter centimetro zentimeter",
  },
  { key: "dm", family: "length", size: 0.1, words: "dm" },
  {
    key: "m",
    family: "length",
    size: 1,
    words: "m metre meter metro mtr masl",
  },
  {
    key: "in",
    family: "length",
    size: 0.0254,
    words: "in inch inche pulgada pouce polegada zoll",
  },
  { key: "ft", family: "length", size: 0.3048, words: "ft foot feet pie pied" },
  { key: "lux", family: "light", size: 1, words: "lux lx" },
  { key: "klx", family: "light", size: 1000, words: "klx klux" },
  {
    key: "fc",
    family: "light",
    size: 10.76391,
    words: "fc ftc ftcd footcandle",
  },
];

const BY_WORD = new Map(
  UNITS.flatMap((unit) =>
    unit.words
      .split(" ")
      .flatMap((word) => [
        [word, unit],
        ...(word.length > 1 ? [[`${word}s`, unit]] : []),
      ]),
  ),
);

const withMarksSpelled = (text) =>
  text
    .replace(/["″”]|''/g, " inch ")
    .replace(/['′’]/g, " foot ")
    .replace(/foot[ _-]?candle/i, "footcandle");

const unitNamed = (text) => BY_WORD.get(squash(withMarksSpelled(text)));

/** The keys of the units that a file may give for a field in `unit`. */
export function unitsLike(unit) {
  const { family } = unitNamed(unit) ?? {};
  return family
    ? UNITS.filter((each) => each.family === family).map(({ key }) => key)
    : [unit];
}

/** `{ name, unit }`: a header squashed and without its unit, and that unit's key if it names one. */
export function splitHeader(header) {
  // A mark counts only in brackets or at the very end, where it is no apostrophe.
  const words = headerWords(
    header.replace(
      /[([]\s*(?:["″”'′’]|'')\s*[)\]]|\s(?:["″”'′’]|'')$|["″”]$|foot[ _-]?candle/gi,
      withMarksSpelled,
    ),
  );
  // Elsewhere, "in" and "m" are as likely a word and an initial.
  const at = words.findLastIndex(
    (word, index) =>
      BY_WORD.has(word) &&
      index > 0 &&
      (index === words.length - 1 || !/^(in|m)$/.test(word)),
  );
  if (at < 0)
    return {
      name: words.join(""),
      unit:
        BY_WORD.get(words[0])?.family === "light"
          ? BY_WORD.get(words[0]).key
          : undefined,
    };
  const rest = words.filter(
    (word, index) =>
      index !== at && !(index === at - 1 && /^(in|en|em)$/.test(word)),
  );
  return { name: rest.join(""), unit: BY_WORD.get(words[at]).key };
}

/** The unit's key, if `squashed` is `name` with a unit run on, as in "dbhcm". */
export const unitRunOn = (squashed, name) =>
  squashed.startsWith(name)
    ? BY_WORD.get(squashed.slice(name.length))?.key
    : undefined;

/** `{ number, unit }`: a cell's numeral, and the key of any unit after it that can stand for `fieldUnit`. */
export function splitCell(cell, fieldUnit) {
  if (cell.length > 40 || /\d$/.test(cell)) return { number: cell };
  const [, feet, inches] =
    /^(\d+) *(?:ft|foot|feet) *(\d+(?:\.\d+)?) *(?:in|inch|inches) *$/i.exec(
      withMarksSpelled(cell),
    ) ?? [];
  const [, number, suffix] = feet
    ? [cell, String(12 * feet + Number(inches)), "in"]
    : (/^(.*\d)\s*(\D+\d?)$/.exec(cell) ?? []);
  const unit = suffix && (unitNamed(suffix)?.key ?? suffix);
  return unitsLike(fieldUnit).includes(unit)
    ? { number, unit }
    : { number: cell };
}

/** What a value in the unit `from` is multiplied by to be in `to`. */
export const conversionFactor = (from, to) =>
  from === to ? 1 : unitNamed(from).size / unitNamed(to).size;

/** Whether a field's value may have been converted from this number. */
export const mayComeFrom = ({ unit, fromGirth }, value, number) =>
  unitsLike(unit).some((from) =>
    [1, fromGirth ? Math.PI : 1].some(
      (divisor) =>
        Math.abs((number * conversionFactor(from, unit)) / divisor - value) <
        0.051,
    ),
  );

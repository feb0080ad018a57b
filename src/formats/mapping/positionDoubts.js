import { samplesOf } from "./samples";

// Numbers that pass for decimal degrees of WGS84 may be metres or kilometres from them.

const OTHER_DATUM =
  /(?<![a-z])(nad.?(19)?27|p?sad.?(19)?(69|56)|ed.?(19)?50|osgb|agd.?(19)?(66|84)|nzgd.?(19)?49|twd.?67|gcj|bd.?09|[sс][kк].?42|pulkovo|dhdn|roma.?40|c[oó]rrego.?alegre|arc.?19[56]0|tokyo.?datum|日本測地系)/i;
const PACKED_FORM = /(?<![a-z])([dg])\1*[.,]?mm+(?![./]?[yja])(\.?ss+)?/i;
const POSITION_WORDS = /\blat|\blon|[ck]oord|degree|grad|grau|hemis|datum|°/i;

/** The words in a text, if any, that name another datum or another way to write degrees. */
export const otherFormIn = (text) =>
  (OTHER_DATUM.exec(text) ??
    PACKED_FORM.exec(text) ??
    /epsg\D?(?!4326|4258|4269|4674)\d{4,5}/i.exec(text))?.[0];

/** What a table says of a position beside its headers: in a title, or in a row of units. */
export function notesOn({ opening = [], headerRow, rows }, { lat, lon }) {
  const title = opening
    .slice(0, Math.max(headerRow - 1, 0))
    .map((row) => row.join(" "))
    .filter((line) => POSITION_WORDS.test(line));
  const units = [lat, lon]
    .map((index) => rows[0]?.[index] ?? "")
    .filter((cell) => !/\d/.test(cell) || otherFormIn(cell));
  return [...title, ...units].join(" ");
}

/** Herbarium databases say in a column that 23.3300 is 23°33′00″. */
const formInColumn = (table) =>
  table.headers
    .flatMap((header, index) =>
      /unit|form/i.test(header) ? samplesOf(table, index) : [],
    )
    .find((cell) => /^DMS?$/.test(cell));

/** Why a source's `pairs` may not be the degrees that they seem: `{ mention }`, `{ areWhole }` or undefined. */
export function doubtAbout(table, source, pairs) {
  if (table.geometries) return undefined;
  const { headers } = table;
  const mention =
    otherFormIn(
      `${headers[source.lat]} ${headers[source.lon]} ${notesOn(table, source)}`,
    ) ?? formInColumn(table);
  if (mention) return { mention };
  const areWhole =
    !source.parts && pairs.every(([y, x]) => !(y % 1) && !(x % 1));
  return areWhole ? { areWhole } : undefined;
}

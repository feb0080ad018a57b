import { headerWords } from "../../utils/text";
import { isOnWgs84, knownSystem } from "../coordinateSystems";
import { datumNamed } from "../datums";
import { samplesOf } from "./samples";

// Numbers that pass for decimal degrees of WGS84 may be metres or kilometres from them.

const OTHER_DATUM =
  /(?<![a-z])(nad.?(19)?27|american\D{0,10}19(27|56|69)|european\D{0,10}1950|p?sad.?(19)?(69|56)|ed.?(19)?50|osgb|agd.?(19)?(66|84)|nzgd.?(19)?49|twd.?67|gcj|bd.?09|[sс][kк].?42|pulkovo|dhdn|roma.?40|c[oó]rrego.?alegre|arc.?19[56]0|tokyo.?datum|日本測地系)/i;
const PACKED_FORM = /(?<![a-z])([dg])\1*[.,]?mm+(?![./]?[yja])(\.?ss+)?/i;
const POSITION_WORDS = /\blat|\blon|[ck]oord|degree|grad|grau|hemis|datum|°/i;

/** The words in a text, if any, that name another datum. */
export function otherDatumIn(text) {
  const [words, code] = /epsg\D{0,3}(\d{4,5})/i.exec(text) ?? [];
  return (
    OTHER_DATUM.exec(text)?.[0] ??
    (code && isOnWgs84(knownSystem(code)) ? undefined : words)
  );
}

/** Those, or the words that name another way to write degrees. */
export const otherFormIn = (text) =>
  otherDatumIn(text) ?? PACKED_FORM.exec(text)?.[0];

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

/** What other columns say: another datum or, as in herbarium databases, that 23.3300 is 23°33′00″. */
function mentionInColumns(table, { inColumn }) {
  const cellsUnder = (name) =>
    table.headers.flatMap((header, index) =>
      index !== inColumn?.column &&
      name.test(headerWords(header).join(" ")) &&
      !/verbatim|vertical/i.test(header)
        ? samplesOf(table, index)
        : [],
    );
  return (
    cellsUnder(/units?\b|\bformat/).find((cell) => /^DMS?$/.test(cell)) ??
    cellsUnder(/datum|[cs]rs|projec(tion|ao)|proyeccion|syst|sistema/)
      .map(otherDatumIn)
      .find(Boolean)
  );
}

/** Why a source's `pairs` may not be the degrees that they seem: `{ mention }`, `{ areWhole }` or undefined. */
export function doubtAbout(table, source, pairs) {
  if (table.geometries) return undefined;
  const { headers } = table;
  const header = `${headers[source.lat]} ${headers[source.lon]}`;
  // What is said elsewhere is not about columns that name their own datum.
  const mention =
    otherFormIn(header) ??
    (!datumNamed(header) &&
      (otherFormIn(notesOn(table, source)) ?? mentionInColumns(table, source)));
  if (mention) return { mention };
  const areWhole =
    !source.parts && pairs.every(([y, x]) => !(y % 1) && !(x % 1));
  return areWhole ? { areWhole } : undefined;
}

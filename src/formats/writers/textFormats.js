import { realNumber } from "../../utils/numbers";
import { guardText } from "../formulaGuard";

// Tabs and semicolons are quoted too: a spreadsheet that splits on them could otherwise start a formula.
const NEEDS_QUOTES = /[",;\t\r\n]|^\s|\s$/;

function csvText(text) {
  const guarded = guardText(text);
  return NEEDS_QUOTES.test(guarded)
    ? `"${guarded.replace(/"/g, '""')}"`
    : guarded;
}

/** How each format spells the parts of a file. */
export const FORMATS = {
  csv: {
    // The byte-order mark is how Excel knows that this is UTF-8.
    head: (columns) =>
      `\ufeff${columns.map(({ name }) => csvText(name)).join(",")}\r\n`,
    rowStart: () => "",
    cellStart: (_name, index) => (index > 0 ? "," : ""),
    rowEnd: "",
    between: "\r\n",
    tail: "\r\n",
    empty: "",
    quote: "",
    text: csvText,
  },
  geojson: {
    head: () => '{"type":"FeatureCollection","features":[\n',
    rowStart: ({ id, lat, lon }) =>
      `{"type":"Feature","id":"${id}","geometry":{"type":"Point","coordinates":[${realNumber(lon)},${realNumber(lat)}]},"properties":{`,
    cellStart: (name, index) =>
      `${index > 0 ? "," : ""}${JSON.stringify(name)}:`,
    rowEnd: "}}",
    between: ",\n",
    tail: "\n]}\n",
    empty: "null",
    quote: '"',
    text: JSON.stringify,
  },
};

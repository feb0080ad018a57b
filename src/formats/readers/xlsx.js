import { widerKind } from "../../catalog/survey";
import { plainNumber } from "../../utils/numbers";
import { withUnixLines } from "../../utils/text";
import { UserError } from "../../utils/UserError";
import { checkSize, decode } from "../streams";
import { streamXml } from "../xmlStream";
import { gridTable, holdsPosition, OPENING_ROWS } from "./grid";
import { checkWidth, chosenLayer } from "./table";

export const WORKBOOK = "xl/workbook.xml";

// A workbook's texts are in one list, which must be held while its sheet is streamed.
const MAX_TEXTS_BYTES = 80e6;
const BUILT_IN_FORMATS = {
  9: "%",
  10: "%",
  14: "d",
  15: "d",
  16: "d",
  17: "d",
  18: "h",
  19: "h",
  20: "h",
  21: "h",
  22: "d",
  45: "h",
  46: "h",
  47: "h",
};
const ERAS = { 1900: 25569, 1904: 24107 };

const xmlOf = (file, path, handlers, progress) =>
  streamXml(
    decode(file.entries.get(path).chunks(progress), { name: file.name }),
    file.name,
    handlers,
  );

async function readPart(file, path, handlers, progress) {
  if (!file.entries.has(path)) return;
  checkSize(
    { name: file.name, size: file.entries.get(path).size },
    MAX_TEXTS_BYTES,
  );
  const stream = xmlOf(file, path, handlers, progress);
  while (!(await stream.next()).done);
}

/** Gathers the `t` elements of a text, without their phonetic guides. `take()` gives it. */
function createTextReader() {
  let [text, isGuide] = ["", false];
  return {
    open: (name) => void (name === "rPh" && (isGuide = true)),
    close(name, piece) {
      if (name === "rPh") isGuide = false;
      else if (name === "t" && !isGuide) text += piece;
    },
    take() {
      const whole = text.replace(/_x([0-9A-F]{4})_/g, (_, code) =>
        String.fromCharCode(parseInt(code, 16)),
      );
      text = "";
      return withUnixLines(whole);
    },
  };
}

async function readWorkbook(file, progress) {
  const book = { sheets: new Map(), texts: [], formats: [], era: ERAS[1900] };
  const [targets, codes, reader] = [
    {},
    { ...BUILT_IN_FORMATS },
    createTextReader(),
  ];
  let isCellFormats = false;
  function open(name, attribute) {
    if (name === "Relationship")
      targets[attribute("Id")] = attribute("Target").replace(
        /^(\/?xl\/)?/,
        "xl/",
      );
    else if (name === "sheet" && /worksheets/.test(targets[attribute("r:id")]))
      book.sheets.set(attribute("name"), targets[attribute("r:id")]);
    else if (name === "workbookPr" && /^(1|true)$/.test(attribute("date1904")))
      book.era = ERAS[1904];
    else if (name === "numFmt" && book.formats.length === 0)
      codes[attribute("numFmtId")] = attribute("formatCode").replace(
        /"[^"]*"|\[[^\]]*\]|\\./g,
        "",
      );
    else if (name === "cellXfs") isCellFormats = true;
    else if (name === "xf" && isCellFormats)
      book.formats.push(codes[attribute("numFmtId")]);
    else reader.open(name);
  }
  const close = (name, text) =>
    name === "si" ? book.texts.push(reader.take()) : reader.close(name, text);
  for (const path of [
    "xl/_rels/workbook.xml.rels",
    WORKBOOK,
    "xl/styles.xml",
    "xl/sharedStrings.xml",
  ])
    await readPart(file, path, { open, close }, progress);
  return book;
}

/** A number as its cell shows it, where the format changes what it means. */
function shownAs(value, format, era) {
  // Excel keeps 15 digits, and writes the binary noise beyond them.
  const digits = (number) =>
    plainNumber(
      (number | 0) === number ? number : Number(number.toPrecision(15)),
    );
  if (!format) return digits(value);
  if (/[dyh]/i.test(format) && value >= 0 && value < 3e6) {
    const moment = new Date(
      Math.round((value - era) * 86400) * 1000,
    ).toISOString();
    return value < 1
      ? moment.slice(11, 19)
      : moment.slice(0, value % 1 ? 19 : 10).replace("T", " ");
  }
  if (format.includes("%")) return `${digits(value * 100)}%`;
  return /^00+$/.test(format) && value >= 0
    ? digits(value).padStart(format.length, "0")
    : digits(value);
}

async function* sheetRuns(
  file,
  path,
  { texts, formats, era },
  kinds,
  progress,
) {
  const reader = createTextReader();
  let [data, before, row] = [[], 0, []];
  let [column, type, style, value] = [];

  function cellText() {
    if (type === "s") return texts[value] ?? "";
    if (type === "inlineStr") return reader.take();
    if (type === "b") return value === "1" ? "true" : "false";
    return value && (!type || type === "n")
      ? shownAs(Number(value), formats[style], era)
      : value;
  }

  const handlers = {
    open(name, attribute) {
      if (name === "c") {
        type = attribute("t");
        style = attribute("s");
        value = "";
        const place = attribute("r") ?? "";
        column = place ? -1 : row.length;
        for (let at = 0; place.charCodeAt(at) > 64; at++)
          column = (column + 1) * 26 + place.charCodeAt(at) - 65;
      } else if (name === "row") {
        const number = Math.min(attribute("r") ?? 0, 2 ** 20);
        while (before + data.length + 1 < number) data.push([]);
        row = [];
      } else reader.open(name);
    },
    close(name, text) {
      if (name === "v") value = text;
      else if (name === "row") data.push(row);
      else if (name !== "c") reader.close(name, text);
      else {
        const cell = cellText();
        if (!cell && column > row.length) return;
        checkWidth(column, file.name);
        while (row.length < column) row.push("");
        row[column] = cell;
        if (cell)
          kinds?.push([
            before + data.length,
            column,
            type === "b"
              ? "boolean"
              : (type && type !== "n") || !/^-?(0|[1-9]\d*)(\.\d+)?$/.test(cell)
                ? "text"
                : cell.includes(".")
                  ? "real"
                  : "integer",
          ]);
      }
    },
  };
  for await (const _ of xmlOf(file, path, handlers, progress)) {
    yield { data, before };
    [data, before] = [[], before + data.length];
  }
}

export async function readXlsx(file, progress) {
  const book = await readWorkbook(file, progress);
  const layers = [...book.sheets.keys()].filter((name) =>
    file.entries.has(book.sheets.get(name)),
  );
  if (layers.length === 0) throw new UserError("noRows", { name: file.name });

  async function openingOf(layer) {
    const [opening, cellKinds] = [[], []];
    for await (const { data } of sheetRuns(
      file,
      book.sheets.get(layer),
      book,
      cellKinds,
      progress,
    ))
      if (opening.push(...data.slice(0, OPENING_ROWS)) >= OPENING_ROWS) break;
    return { layer, opening: opening.slice(0, OPENING_ROWS), cellKinds };
  }

  // A sheet of notes often comes before the data.
  let sheet = await openingOf(chosenLayer(layers, file));
  for (const layer of file.layer || sheet.opening.some(holdsPosition)
    ? []
    : layers.slice(1, 10)) {
    const other = await openingOf(layer);
    if (!other.opening.some(holdsPosition)) continue;
    sheet = other;
    break;
  }

  const { layer, opening, cellKinds } = sheet;
  const runs = (runProgress) =>
    sheetRuns(file, book.sheets.get(layer), book, null, runProgress);
  const table = await gridTable(
    file,
    { layers, layer, opening, runs, hasOwnEncoding: true },
    progress,
  );
  const kinds = [];
  for (const [row, column, kind] of cellKinds)
    if (row >= table.headerRow) kinds[column] = widerKind(kinds[column], kind);
  return { ...table, kinds };
}

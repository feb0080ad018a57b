import { valueText } from "../catalog/fieldKinds";
import { keyedBy, mapValues } from "../utils/collections";
import { realNumber } from "../utils/numbers";
import { parseJson } from "../utils/text";
import { surveyColumns, TYPE_ID_COLUMN } from "./columns";
import { stampedFileName } from "./fileNames";
import { FORMATS } from "./textFormats";

const ROWS_AT_ONCE = 200;

// What can stand unquoted. Another file may have put other text in a kept column.
const LITERALS = {
  integer: /^-?(0|[1-9]\d*)$/,
  real: /^-?(0|[1-9]\d*)(\.\d+)?(e[+-]?\d+)?$/i,
  boolean: /^(true|false)$/,
};

function keptEncoder({ kind }, format) {
  if (kind === "text") return format.text;
  if (kind === "json")
    return (text) =>
      format.quote && parseJson(text) ? text : format.text(text);
  return (text) => {
    if (kind === "real" && LITERALS.integer.test(text)) return `${text}.0`;
    return LITERALS[kind].test(text) ? text : format.text(text);
  };
}

function encoderOf(column, format) {
  if (column.isKept) return keptEncoder(column, format);
  if (column.kind === "boolean" || column.whole) return null;
  if (column.kind === "number") return realNumber;
  if (column.kind === "text") return format.text;
  if (column.kind === "choices") return (keys) => format.text(valueText(keys));
  if (column.kind === "choice") {
    const spelled = new Map(
      column.options.map(({ key }) => [key, format.text(key)]),
    );
    return (key) => spelled.get(key) ?? format.text(key);
  }
  return format.quote ? (text) => format.quote + text + format.quote : null;
}

/** Writes one type's rows. All that is the same in each is joined up once, here. */
function rowWriter(type, { columns, format, survey }) {
  const constants = {
    session: format.text(survey.name),
    type: format.text(type.key),
    [TYPE_ID_COLUMN.name]: type.id ? format.text(type.id) : format.empty,
  };
  const cells = [];
  let fixed = "";
  columns.forEach((column, index) => {
    fixed += format.cellStart(column.name, index);
    if (column.typeKey && column.typeKey !== type.key) fixed += format.empty;
    else if (Object.hasOwn(constants, column.name))
      fixed += constants[column.name];
    else {
      const { key, get, isKept, typeKey } = column;
      const within = isKept ? "cells" : typeKey && "attributes";
      cells.push({
        before: fixed,
        blank: fixed + format.empty,
        within,
        key,
        get,
        encode: encoderOf(column, format),
      });
      fixed = "";
    }
  });
  const end = fixed + format.rowEnd;

  return (observation) => {
    let row = format.rowStart(observation);
    for (let index = 0; index < cells.length; index++) {
      const { before, blank, within, key, get, encode } = cells[index];
      const value = within
        ? observation[within]?.[key]
        : get
          ? get(observation)
          : observation[key];
      row +=
        value === undefined || value === ""
          ? blank
          : before + (encode ? encode(value) : value);
    }
    return row + end;
  };
}

/** The `chosen` of a survey's `observations`, as a file to write. */
export const exportFile = ({ formatKey, chosen, ...contents }) => ({
  name: stampedFileName(contents.survey.name, formatKey),
  async write(append, progress) {
    const { survey, types } = contents;
    const format = FORMATS[formatKey];
    const columns = await surveyColumns(contents, progress);
    const writers = mapValues(keyedBy(types, "key"), (type) =>
      rowWriter(type, { columns, format, survey }),
    );
    const rowOf = (observation) => writers[observation.type](observation);
    append(format.head(columns));
    for (let start = 0; start < chosen.length; start += ROWS_AT_ONCE) {
      await progress(start / chosen.length);
      append(
        (start > 0 ? format.between : "") +
          chosen
            .slice(start, start + ROWS_AT_ONCE)
            .map(rowOf)
            .join(format.between),
      );
    }
    append(format.tail);
  },
});

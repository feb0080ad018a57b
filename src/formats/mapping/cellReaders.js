import {
  ambiguousNumber,
  checkNumber,
  readValue,
} from "../../catalog/fieldKinds";
import { withLoosestLimits } from "../../catalog/typeRevision";
import { keyedBy, mapValues } from "../../utils/collections";
import { isId } from "../../utils/ids";
import { mayBeThousands, rounded } from "../../utils/numbers";
import { fold, isObject, parseJson } from "../../utils/text";
import { isIso } from "../../utils/time";
import { STAMPS_COLUMN } from "../columns";
import { RESULT_COLUMN } from "../repeatColumns";
import { readTime, timeInRow } from "../times";
import { conversionFactor, splitCell } from "../units";
import { readForeignValue } from "./foreignValue";
import { mayBeStems, questionsOf } from "./questions";
import { isNoValue } from "./samples";
import { halfDayColumn } from "./timeQuestions";

const refused = (code) => ({ problem: { code } });

const readId = (text) =>
  isId(text.toLowerCase()) ? { value: text.toLowerCase() } : refused("notId");

function readStamps(text) {
  const value = parseJson(text);
  return isObject(value) && Object.values(value).every(isIso)
    ? { value }
    : refused("notDate");
}

/** An epithet with its genus. "PSME", "Red maple", "A. rubrum" and "Winterlinde" beside "Linde" are whole names. */
function withGenus(text, genus) {
  if (!genus || isNoValue(text)) return text;
  const isCode = /^[A-Z]{4}([A-Z]?\d+)?$/.test(text) && /[a-z]/.test(genus);
  const isName = /^[A-Z](\. |[a-z]+ [A-Za-z]+( |$))/.test(text);
  const hasGenus =
    `${fold(text)} `.includes(`${fold(genus)} `) ||
    fold(text).startsWith(fold(genus));
  return isCode || isName || hasGenus ? text : `${genus} ${text}`;
}

/** A numeral with what is known of its lone mark applied, so that it can be read one way only. */
function settled(text, marks) {
  if (!mayBeThousands(text)) return text;
  const meaning = marks[text.includes(",") ? "," : "."];
  if (!meaning) return text;
  return meaning === "thousands"
    ? text.replace(/[.,]/, "")
    : `${text.replace(",", ".")}0`;
}

/** To a tenth or three digits, unless the factor only moves the point. */
function converted(value, factor) {
  const exact = value * factor;
  if (Math.log10(Number(factor.toPrecision(12))) % 1 === 0)
    return Number(exact.toPrecision(12));
  return Math.abs(exact) < 10
    ? Number(exact.toPrecision(3))
    : rounded(exact, 1);
}

/** Reads someone else's number into the field's unit and decimals. `isChanged` says that the file's own cell is worth keeping. */
const numberReader =
  (field, { marks, unit, girth, keepsStems }) =>
  (cell) => {
    const parts = splitCell(cell, field.unit ?? "");
    if (keepsStems && mayBeStems(parts.number)) return refused("notNumber");
    const numeral = settled(parts.number, marks);
    if (mayBeThousands(numeral)) return ambiguousNumber(numeral);
    const read = readValue({ kind: "number" }, numeral);
    if (read.problem) return read;
    if (field.unit && !(parts.unit ?? unit)) return refused("noUnit");
    const factor =
      (field.unit ? conversionFactor(parts.unit ?? unit, field.unit) : 1) /
      (girth === "girth" ? Math.PI : 1);
    let value = factor === 1 ? read.value : converted(read.value, factor);
    if (!Number.isFinite(value)) return refused("notNumber");
    // A count that is not whole is a mistake, but a measurement can be rounded.
    if (field.decimals > 0 || (field.decimals === 0 && field.unit))
      value = rounded(value, field.decimals);
    return { ...checkNumber(field, value), isChanged: value !== read.value };
  };

/**
 * Makes `readerOf(column)`, for a column with its `index` in the table. It gives `{ read(text), join(text, row), converts }`:
 * `read` gives `{ value }` or `{ problem }`, and `join` first completes a cell from another column.
 */
export function createCellReaders(table, mapping, types) {
  const questions = keyedBy(questionsOf(table, mapping, types), "key");
  const known = mapValues(questions, ({ value }) => value);
  const { isOwn, clock, genus } = mapping;

  return (column) => {
    const { kind, index } = column;
    if (kind === "id") return { read: readId };
    if (column.name === STAMPS_COLUMN.name) return { read: readStamps };
    if (column.name === RESULT_COLUMN.name)
      return { read: (text) => ({ value: text === "not_found" || undefined }) };
    if (kind === "time") {
      const half =
        known.halfDay === "yes"
          ? halfDayColumn(table, clock ?? index)
          : undefined;
      const { order = "" } = known;
      const hasOneOrder =
        !isOwn && !["", "mixed"].includes(order) && !questions.order.isMixed;
      const settings = { ...known, hasOneOrder };
      return {
        read: (text) => readTime(text, settings),
        join:
          (clock >= 0 || half >= 0) &&
          ((text, row) => timeInRow(text, row, { clock, half })),
      };
    }
    if (kind === "number") {
      const answer = (code) => known[`${code} ${index}`];
      const [unit, girth] = ["unit", "girth"].map(answer);
      const keepsStems =
        `stems ${index}` in known && answer("stems") !== "decimal";
      const marks = {
        ",": answer("mark,"),
        ".": answer("mark.") || (isOwn && "decimal"),
      };
      const field = withLoosestLimits(column);
      if (isOwn)
        return {
          read: (text) => readValue(field, settled(text, marks)),
        };
      return {
        read: numberReader(column, { marks, unit, girth, keepsStems }),
        converts:
          girth === "girth" ||
          Boolean(unit && conversionFactor(unit, column.unit) !== 1),
      };
    }
    const read = (text) =>
      !isOwn && kind === "text" && isNoValue(text)
        ? refused("noValue")
        : readForeignValue(column, text);
    return {
      read,
      join:
        column.key === "species" &&
        genus >= 0 &&
        ((text, row) => withGenus(text, row[genus])),
    };
  };
}

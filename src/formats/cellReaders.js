import { readValue } from "../catalog/fieldKinds";
import { withLoosestLimits } from "../catalog/typeRevision";
import { isId } from "../utils/ids";
import { mayBeThousands } from "../utils/numbers";
import { isObject, parseJson } from "../utils/text";
import { isIso } from "../utils/time";
import { STAMPS_COLUMN } from "./columns";
import { timeFindings } from "./mapping";
import { samplesOf } from "./samples";
import { readTime } from "./times";

const COMMA_DECIMAL = /,\d+$/;
const POINT_DECIMAL = /\.\d+$/;

/** Whether a column writes 1,5: by its own values if they tell, or else by the rest of the file. */
function decimalCommaJudge(table, { position }, numberColumns) {
  const shows = (mark) => (index) =>
    samplesOf(table, index).some(
      (text) => mark.test(text) && !mayBeThousands(text),
    );
  const inPositions =
    position.lat !== position.lon &&
    samplesOf(table, position.lat).some((text) => COMMA_DECIMAL.test(text));
  const inFile = inPositions || numberColumns.some(shows(COMMA_DECIMAL));
  return (index) => inFile && !shows(POINT_DECIMAL)(index);
}

const readId = (text) =>
  isId(text.toLowerCase())
    ? { value: text.toLowerCase() }
    : { problem: { code: "notId" } };

function readStamps(text) {
  const value = parseJson(text);
  return isObject(value) && Object.values(value).every(isIso)
    ? { value }
    : { problem: { code: "notDate" } };
}

/** These columns, each with its `index` in the table, given a `read(text)` that gives `{ value }` or `{ problem }`. */
export function withCellReaders(columns, table, mapping) {
  const found = timeFindings(table, mapping);
  const answers = {
    order: found.order ?? mapping.order,
    zone: found.zone ?? mapping.zone,
  };
  const numberColumns = columns
    .filter(({ kind }) => kind === "number")
    .map(({ index }) => index);
  const hasDecimalComma = decimalCommaJudge(table, mapping, numberColumns);

  function readerOf(column) {
    if (column.kind === "id") return readId;
    if (column.kind === "time") return (text) => readTime(text, answers);
    if (column.name === STAMPS_COLUMN.name) return readStamps;
    const field = mapping.isOwn ? withLoosestLimits(column) : column;
    const decimalComma =
      column.kind === "number" && hasDecimalComma(column.index);
    return (text) => readValue(field, text, decimalComma);
  }
  return columns.map((column) => ({ ...column, read: readerOf(column) }));
}

import { realNumber } from "../utils/numbers";
import { stampedFileName } from "./fileNames";
import { joinedPieces } from "./textFiles";
import { FORMATS } from "./textFormats";

function encoderOf(column, format) {
  if (column.kind === "boolean" || column.whole) return null;
  if (column.kind === "number") return realNumber;
  if (column.kind === "text") return format.text;
  if (column.kind === "choice") {
    const spelled = new Map(
      column.options.map(({ key }) => [key, format.text(key)]),
    );
    return (key) => spelled.get(key) ?? format.text(key);
  }
  return format.quote ? (text) => format.quote + text + format.quote : null;
}

/** Writes one type's rows. All that is the same in each is joined up once, here. */
function rowWriter(typeKey, { columns, format, session }) {
  const constants = {
    session: format.text(session.name),
    type: format.text(typeKey),
  };
  const cells = [];
  let fixed = "";
  columns.forEach((column, index) => {
    fixed += format.cellStart(column.name, index);
    if (column.typeKey && column.typeKey !== typeKey) fixed += format.empty;
    else if (Object.hasOwn(constants, column.name))
      fixed += constants[column.name];
    else {
      const part = column.isExtra ? "extras" : column.typeKey && "attributes";
      cells.push({
        before: fixed,
        blank: fixed + format.empty,
        part,
        key: column.key,
        encode: encoderOf(column, format),
      });
      fixed = "";
    }
  });
  const end = fixed + format.rowEnd;

  return (observation) => {
    let row = format.rowStart(observation);
    for (let index = 0; index < cells.length; index++) {
      const { before, blank, part, key, encode } = cells[index];
      const value = part ? observation[part]?.[key] : observation[key];
      row +=
        value === null || value === undefined
          ? blank
          : before + (encode ? encode(value) : value);
    }
    return row + end;
  };
}

/** A survey's observations as a file, `{ name, pieces }`, written as the pieces are asked for. */
export function exportFile({ session, observations, columns, formatKey }) {
  const format = FORMATS[formatKey];
  const writers = {};
  const rowOf = (observation) =>
    (writers[observation.type] ??= rowWriter(observation.type, {
      columns,
      format,
      session,
    }))(observation);
  return {
    name: stampedFileName(session.name, formatKey),
    pieces: joinedPieces(observations, rowOf, {
      ...format,
      head: format.head(columns),
    }),
  };
}

import { keyedBy, mapValues } from "../../utils/collections";
import { TYPE_ID_COLUMN } from "../columns";
import { encoderOf } from "./cellEncoders";
import { FORMATS } from "./textFormats";

// Few enough that their text is an ordinary one: an engine makes very long ones more slowly.
const ROWS_AT_ONCE = 80;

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
      const within = isKept ? "cells" : typeKey && !get && "attributes";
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

/** Writes `rowOf(observation)` for each, with `between` them. */
export async function writeRows(
  observations,
  rowOf,
  between,
  append,
  progress,
) {
  for (let start = 0; start < observations.length; start += ROWS_AT_ONCE) {
    await progress(start / observations.length);
    const rows = observations.slice(start, start + ROWS_AT_ONCE).map(rowOf);
    if (start > 0) rows.unshift("");
    append(rows.join(between));
  }
}

export async function writeTextFile(
  { formatKey, survey, types, columns, chosen },
  append,
  progress,
) {
  const format = FORMATS[formatKey];
  const writers = mapValues(keyedBy(types, "key"), (type) =>
    rowWriter(type, { columns, format, survey }),
  );
  append(format.head(columns));
  await writeRows(
    chosen,
    (observation) => writers[observation.type](observation),
    format.between,
    append,
    progress,
  );
  append(format.tail);
}

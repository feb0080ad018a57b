import { mayBeThousands } from "../../utils/numbers";
import {
  attributeColumns,
  OBSERVATION_COLUMNS,
  TYPE_ID_COLUMN,
} from "../columns";
import { splitCell } from "../units";
import { namesGirth, statedUnit, TIME_COLUMN } from "./proposeMatches";
import { mostly, samplesOf } from "./samples";
import { timeFindings } from "./timeQuestions";

/** "decimal" or "thousands": what the mark in a column's "1,500" or "1.500" is, or "" if the file does not show. */
function loneMarkOf(table, mapping, numbers, mark) {
  const marksIn = (texts) =>
    new Set(
      texts
        .filter((text) => !mayBeThousands(text))
        .flatMap((text) => /[.,](?=\d+$)/.exec(text)?.[0] ?? []),
    );
  const inColumn = marksIn(numbers);
  if (inColumn.size === 1) return inColumn.has(mark) ? "decimal" : "thousands";
  const { lat, lon } = mapping.position;
  const inPositions =
    table.geometries || lat === lon
      ? new Set(".")
      : marksIn(samplesOf(table, lat));
  if (inPositions.size === 0 && table.delimiter === ",") inPositions.add(".");
  // Coordinates keep their points even in files that write 1.500 for 1500, which are saved with semicolons.
  const isTelling = mark === "," || mapping.isOwn || table.delimiter !== ";";
  return inColumn.size === 0 && inPositions.has(mark) && isTelling
    ? "decimal"
    : "";
}

export const mayBeStems = (text) => /^[1-9]\d*,[1-9]\d?$/.test(text);

/** Whether "12,15" may be two stems: it is in a column or file that otherwise writes decimal points. */
function mayListStems(table, { position }, numbers) {
  const hasComma = (text) => text.includes(",");
  const writesCommas =
    table.delimiter === ";" ||
    mostly(numbers, hasComma) ||
    (position.lat !== position.lon &&
      samplesOf(table, position.lat).some(hasComma));
  return !writesCommas || numbers.some((text) => /\.\d\d?$/.test(text));
}

function numberFindings(table, mapping, column, index) {
  const header = table.headers[index];
  const cells = samplesOf(table, index, Infinity).map((cell) =>
    splitCell(cell, column.unit ?? ""),
  );
  const numbers = cells.map(({ number }) => number);
  const isTyped = /real|integer/.test(table.kinds?.[index]);
  const hasBareNumber =
    cells.length === 0 ||
    cells.some(({ number, unit }) => !unit && /\d$/.test(number));
  const stems = numbers.find(mayBeStems);
  const markFinding = (mark) => {
    const example = numbers.find(
      (text) => text.includes(mark) && mayBeThousands(text),
    );
    return {
      code: "mark",
      key: `mark${mark} ${index}`,
      header,
      example,
      stated: isTyped ? "decimal" : loneMarkOf(table, mapping, numbers, mark),
      isOptional: isTyped || !example,
    };
  };
  return [
    !mapping.isOwn &&
      column.fromGirth &&
      mayListStems(table, mapping, numbers) && {
        code: "stems",
        key: `stems ${index}`,
        header,
        example: stems,
        stated: "",
        isOptional: !stems,
      },
    ...[",", "."].map(markFinding),
    !mapping.isOwn &&
      column.unit && {
        code: "unit",
        key: `unit ${index}`,
        header,
        column,
        stated: statedUnit(table, column, index),
        isOptional: !hasBareNumber,
      },
    !mapping.isOwn &&
      column.fromGirth && {
        code: "girth",
        key: `girth ${index}`,
        header,
        column,
        stated: namesGirth(header) ? "girth" : "diameter",
      },
  ];
}

/** A type that was kept beside another still has that one's key in files with no type ids. */
const typeFindings = (table, { isOwn, matches }, types) =>
  !isOwn || TYPE_ID_COLUMN.name in matches
    ? []
    : [...new Set(types.map(({ sharedAs }) => sharedAs))]
        .filter(
          (fileKey) =>
            fileKey &&
            table.rows.some(
              (row) => row[matches.type]?.toLowerCase() === fileKey,
            ),
        )
        .map((fileKey) => ({
          code: "type",
          key: `type ${fileKey}`,
          fileKey,
          stated: "",
        }));

/**
 * All that must be known to read a mapped table, as `{ code, key, value, stated, isOptional }`.
 * `stated` is what the file shows, or "", and `value` is the user's answer or else that.
 */
export function questionsOf(table, mapping, types) {
  const numbers = [
    ...OBSERVATION_COLUMNS,
    ...types.flatMap(attributeColumns),
  ].filter(
    ({ kind, name, required, typeKey }) =>
      kind === "number" && name in mapping.matches && (typeKey || !required),
  );
  return [
    ...typeFindings(table, mapping, types),
    ...numbers.flatMap((column) =>
      numberFindings(table, mapping, column, mapping.matches[column.name]),
    ),
    ...timeFindings(table, mapping.matches[TIME_COLUMN], mapping.clock),
  ]
    .filter(Boolean)
    .map((question) => ({
      ...question,
      value: mapping.answers[question.key] ?? question.stated,
    }));
}

export const isOpen = ({ value, isOptional }) => !value && !isOptional;

export const needsQuestions = (table, mapping, types) =>
  !mapping.isOwn ||
  questionsOf(table, { ...mapping, answers: {} }, types).some(isOpen);

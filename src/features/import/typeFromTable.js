import { t } from "@lingui/core/macro";

import { TYPE_LIMITS } from "../../catalog/typeSchema";
import { lesserPartsOf } from "../../formats/mapping/positionColumns";
import { proposeMatches } from "../../formats/mapping/proposeMatches";
import { isNoValue, samplesOf } from "../../formats/mapping/samples";
import { splitHeader } from "../../formats/units";
import { readNumeral } from "../../utils/numbers";
import { claimName, fold } from "../../utils/text";

const MOST_OPTIONS = 12;

const cut = (text) =>
  [...text]
    .slice(0, TYPE_LIMITS.label - 3)
    .join("")
    .trim();

function rulesFor(samples, isSampled) {
  const all = (test) => samples.every(test);
  if (all((cell) => /^(true|false|yes|no)$/i.test(cell)))
    return { kind: "boolean" };
  // Leading zeros and very long numerals mark a code.
  if (
    all((cell) => !/^0\d|\d{16}/.test(cell) && !Number.isNaN(readNumeral(cell)))
  )
    return { kind: "number" };
  const values = [
    ...new Map(samples.map((cell) => [fold(cell), cell])).values(),
  ];
  // Rows beyond the sample could hold further values, which a choice would refuse.
  const isChoice =
    !isSampled &&
    values.length > 1 &&
    values.length <= Math.min(MOST_OPTIONS, samples.length / 3) &&
    all((cell) => cell === cut(cell));
  return isChoice
    ? { kind: "choice", options: values.map((label) => ({ label })) }
    : {
        kind: "text",
        identifies: true,
        suggest: values.length < samples.length / 2,
      };
}

/** A type for the editor, with a field for each of a table's columns that holds values and has no other use. */
export function typeFromTable(table, position) {
  const { matches, clock, idColumn } = proposeMatches(
    table,
    { key: "new", fields: [] },
    position,
  );
  const used = [
    ...[position, ...(position.others ?? [])].flatMap(({ lat, lon }) => [
      lat,
      lon,
    ]),
    ...lesserPartsOf(position),
    clock,
    idColumn,
    ...Object.values(matches),
  ];
  const labels = new Set();
  const fields = table.headers.flatMap((header, index) => {
    const samples = samplesOf(table, index, Infinity).filter(
      (cell) => !isNoValue(cell),
    );
    if (used.includes(index) || samples.length === 0) return [];
    const rules = rulesFor(samples, table.isSampled);
    const unit = rules.kind === "number" ? splitHeader(header).unit : undefined;
    const words = header.replace(/_+/g, " ");
    const label =
      (unit && words.replace(new RegExp(`[ (\\[]+${unit}[)\\]]?$`, "i"), "")) ||
      words;
    return {
      label: claimName(cut(label) || t`Value`, labels, " "),
      unit,
      ...rules,
    };
  });
  const name = cut(table.name.replace(/\.\w+$/, "").replace(/[_-]+/g, " "));
  return {
    name: name.charAt(0).toUpperCase() + name.slice(1),
    icon: "map-marker",
    colour: "blue",
    fields: fields.slice(0, TYPE_LIMITS.fields),
  };
}

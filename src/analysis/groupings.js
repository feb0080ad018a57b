import { t } from "@lingui/core/macro";

import { columnName } from "../catalog/fieldKinds";
import { isInOutline, outlineSize, outlinesOf } from "../catalog/outline";
import { labelled } from "../language/punctuation";
import { groupBy, sortedBy } from "../utils/collections";
import { weakMemo } from "../utils/memo";
import { fold } from "../utils/text";
import { wallTime } from "../utils/time";

// A grouping is a way to sort a survey's observations, for the map's colours, Summary's groups and
// the filter: `{ key, label, field, valueOf(observation) }`. One for a type's field also has that `type`.

const TEXT = { kind: "text" };

const fieldGroupings = (type) =>
  type.fields
    .filter(({ kind }) => kind !== "choices")
    .map((field) => ({
      key: columnName(type, field),
      label: labelled(type.name, field.label),
      type,
      field,
      valueOf: (observation) =>
        observation.type === type.key
          ? observation.attributes[field.key]
          : undefined,
    }));

function outlineGrouping(survey) {
  // The smallest first, so that a park inside the study area is a group of its own.
  const areas = sortedBy(
    outlinesOf(survey).filter(({ isArea }) => isArea),
    outlineSize,
  );
  const nameOf = weakMemo(
    (observation) =>
      areas.find((area) => isInOutline(observation, area))?.name ?? "",
  );
  return areas.length > 0
    ? [
        {
          key: "outline",
          label: t`Outline`,
          field: TEXT,
          valueOf: (observation) => nameOf(observation) || undefined,
        },
      ]
    : [];
}

/** The groupings of a survey that has these types. */
export const groupingsOf = (survey, types) => [
  ...types.flatMap(fieldGroupings),
  ...outlineGrouping(survey),
  {
    key: "observer",
    label: t`Observer`,
    field: TEXT,
    valueOf: ({ observer }) => observer,
  },
  {
    key: "source",
    label: t`Source file`,
    field: TEXT,
    valueOf: ({ sourceFile }) => sourceFile,
  },
  {
    key: "day",
    label: t`Day`,
    field: TEXT,
    isInOrder: true,
    valueOf: (observation) => wallTime(observation)?.slice(0, 10),
  },
  {
    key: "hour",
    label: t`Hour`,
    field: TEXT,
    isInOrder: true,
    valueOf: (observation) => wallTime(observation)?.slice(11, 14).concat("00"),
  },
  ...survey.headings.map(({ name }, index) => ({
    key: `kept ${name}`,
    label: name,
    field: TEXT,
    valueOf: ({ cells }) => cells?.[index] || undefined,
  })),
];

/** Texts that differ only in case, accents or spacing are one group. Blanks are the group null. */
export function groupKeyOf({ valueOf }, observation) {
  const value = valueOf(observation) ?? null;
  return typeof value === "string" ? fold(value).replace(/\s+/g, " ") : value;
}

/** `{ key, value, observations }` for each group: days and hours in order, and others the largest first. */
export function groupsOf(grouping, observations) {
  const groups = [
    ...groupBy(observations, (observation) =>
      groupKeyOf(grouping, observation),
    ),
  ].map(([key, members]) => ({
    key,
    value: grouping.valueOf(members[0]),
    observations: members,
  }));
  return grouping.isInOrder
    ? groups.sort((a, b) => (String(a.key) < String(b.key) ? -1 : 1))
    : sortedBy(groups, (group) => -group.observations.length);
}

/** The first and last local days of capture, or an empty list. */
export function daysSpanned(observations) {
  let [first, last] = [];
  for (const observation of observations) {
    if (!observation.capturedAt) continue;
    if (!first || observation.capturedAt < first.capturedAt)
      first = observation;
    if (!last || observation.capturedAt > last.capturedAt) last = observation;
  }
  return first
    ? [
        ...new Set(
          [first, last].map((observation) =>
            wallTime(observation).slice(0, 10),
          ),
        ),
      ]
    : [];
}

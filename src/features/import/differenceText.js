import { plural, t } from "@lingui/core/macro";

import {
  FIELD_KINDS,
  labelWithUnit,
  showValue,
} from "../../catalog/fieldKinds";
import { summaryOf } from "../../catalog/summary";
import { inQuotes, labelled } from "../../language/punctuation";
import { metres, shownNumber } from "../../language/shownNumbers";
import { capturedText, momentText } from "../../language/shownTimes";
import { typeDifferences } from "../../merge/typeDifferences";
import { mapValues } from "../../utils/collections";
import { positionText } from "../../utils/geometry";

const BLANK = t`Blank`;

const placeText = (observation) =>
  [
    positionText(observation),
    observation.accuracyM && `±${metres(observation.accuracyM)}`,
    observation.altitude !== undefined &&
      t`altitude ${metres(observation.altitude)}`,
    observation.capturedAt && capturedText(observation, { exact: true }),
  ]
    .filter(Boolean)
    .join(" · ");

/** `[label, textOf(observation)]` for a part. */
function partWording({ part, survey }, ours, typesByKey) {
  if (!part)
    return [
      t`Whole observation`,
      ({ deletedAt }) =>
        deletedAt ? t`Deleted ${momentText(deletedAt)}` : t`Not deleted`,
    ];
  const [collection, key] = part.split(".");
  if (collection === "attributes") {
    const field = typesByKey[ours.type].fields.find(
      (each) => each.key === key,
    ) ?? { label: key, kind: "text" };
    return [
      field.label,
      ({ attributes }) =>
        key in attributes ? String(showValue(field, attributes[key])) : BLANK,
    ];
  }
  return {
    place: [t`Location`, placeText],
    status: [
      t`Status`,
      ({ verified }) => (verified ? t`Verified` : t`Unverified`),
    ],
    note: [t`Note`, ({ note }) => note ?? BLANK],
    type: [t`Type`, ({ type }) => typesByKey[type].name],
    cells: [survey.headings[key]?.name, ({ cells }) => cells?.[key] || BLANK],
    photos: [
      t`Photo`,
      ({ photos }) => (photos?.[key] ? t`Has it` : t`Does not have it`),
    ],
  }[collection];
}

function fieldText(field) {
  const { kind, min, max, decimals, required, retired, hint } = field;
  return [
    labelWithUnit(field),
    FIELD_KINDS[kind].name,
    min !== undefined && t`from ${shownNumber(min)}`,
    max !== undefined && t`up to ${shownNumber(max)}`,
    decimals !== undefined &&
      plural(decimals, { one: "# decimal", other: "# decimals" }),
    required && t`required`,
    field.carryOver && t`carries over`,
    field.identifies && t`identifies`,
    field.suggest && t`suggests`,
    field.fromGirth && t`offers girth`,
    retired && t`retired`,
    hint && inQuotes(hint),
  ]
    .filter(Boolean)
    .join(", ");
}

const TYPE_DIFFERENCES = {
  name: (type) => t`Named ${type.name}`,
  field: (field, other) =>
    field ? fieldText(field) : t`No ${labelWithUnit(other)}`,
  option: (option, other, field) =>
    option
      ? [labelled(field.label, option.label), option.retired && t`retired`]
          .filter(Boolean)
          .join(", ")
      : t`${field.label}: no new option ${other.label}`,
};

/** `{ ours, theirs }`: a line for each way in which two types differ. */
export const typeDifferenceTexts = (differences) =>
  mapValues({ ours: "theirs", theirs: "ours" }, (other, side) =>
    differences
      .map((each) =>
        TYPE_DIFFERENCES[each.code](each[side], each[other], each.field),
      )
      .join("\n"),
  );

/** `{ title, detail, label, texts }`: what differs, in which part, and each option's value. */
export function differenceText(difference, typesByKey) {
  const copies = difference.options.map(({ copy }) => copy);
  const [ours, ...others] = copies;
  if (ours.fields) {
    const pairs = others.map((theirs) =>
      typeDifferenceTexts(typeDifferences(ours, theirs)),
    );
    const lines = new Set(pairs.flatMap((pair) => pair.ours.split("\n")));
    return {
      title: ours.name,
      detail: t`Observation type`,
      label: t`Definition`,
      texts: [[...lines].join("\n"), ...pairs.map(({ theirs }) => theirs)],
    };
  }
  const observation = copies.find(({ deletedAt }) => !deletedAt);
  const type = typesByKey[observation.type];
  const [label, textOf] = partWording(difference, observation, typesByKey);
  return {
    title: summaryOf(type, observation) || type.name,
    detail: `${type.name} · ${observation.capturedAt ? capturedText(observation) : positionText(observation)}`,
    label,
    texts: copies.map((copy) => textOf(copy)),
  };
}

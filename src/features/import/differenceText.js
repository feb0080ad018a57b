import {
  FIELD_KINDS,
  labelWithUnit,
  showValue,
} from "../../catalog/fieldKinds";
import { summaryOf } from "../../catalog/summary";
import { typeDifferences } from "../../merge/typeDifferences";
import { mapValues } from "../../utils/collections";
import { positionText } from "../../utils/geometry";
import { counted, metres, plainNumber } from "../../utils/numbers";
import { capturedText, momentText } from "../../utils/time";

const BLANK = "Blank";

const placeText = (observation) =>
  [
    positionText(observation),
    observation.accuracyM && `±${metres(observation.accuracyM)}`,
    observation.altitude !== undefined &&
      `altitude ${metres(observation.altitude)}`,
    observation.capturedAt && capturedText(observation, { exact: true }),
  ]
    .filter(Boolean)
    .join(" · ");

/** `[label, textOf(observation)]` for a part. */
function partWording({ part, survey }, ours, typesByKey) {
  if (!part)
    return [
      "Whole observation",
      ({ deletedAt }) =>
        deletedAt ? `Deleted ${momentText(deletedAt)}` : "Not deleted",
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
    place: ["Location", placeText],
    status: [
      "Status",
      ({ verified }) => (verified ? "Verified" : "Unverified"),
    ],
    note: ["Note", ({ note }) => note ?? BLANK],
    type: ["Type", ({ type }) => typesByKey[type].name],
    cells: [survey.headings[key]?.name, ({ cells }) => cells?.[key] || BLANK],
    photos: [
      "Photo",
      ({ photos }) => (photos?.[key] ? "Has it" : "Does not have it"),
    ],
  }[collection];
}

function fieldText(field) {
  const { kind, min, max, decimals, required, retired, hint } = field;
  return [
    labelWithUnit(field),
    FIELD_KINDS[kind].name.toLowerCase(),
    min !== undefined && `from ${plainNumber(min)}`,
    max !== undefined && `up to ${plainNumber(max)}`,
    decimals !== undefined && counted(decimals, "decimal"),
    required && "required",
    field.carryOver && "carries over",
    field.identifies && "identifies",
    field.suggest && "suggests",
    field.fromGirth && "offers girth",
    retired && "retired",
    hint && `“${hint}”`,
  ]
    .filter(Boolean)
    .join(", ");
}

const TYPE_DIFFERENCES = {
  name: (type) => `Named ${type.name}`,
  field: (field, other) =>
    field ? fieldText(field) : `No ${labelWithUnit(other)}`,
  option: (option, other, field) =>
    `${field.label}: ${option ? option.label + (option.retired ? ", retired" : "") : `no new option ${other.label}`}`,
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
      detail: "Observation type",
      label: "Definition",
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

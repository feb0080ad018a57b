import { appliesTo, isIlluminance, labelWithUnit } from "../catalog/fieldKinds";
import { gradeAccuracy } from "../location/fixes";
import { evenSample, groupBy } from "../utils/collections";
import { ascending, decimalsOf, middleOf } from "../utils/numbers";
import { classesOf, valuesOf } from "./classes";
import { filterObservations } from "./filters";

const MOST_CLASSES = 12;

function spreadOf(values) {
  if (values.length === 0) return null;
  const sorted = ascending(values);
  let sum = 0;
  for (let index = 0; index < sorted.length; index++) sum += sorted[index];
  return {
    min: sorted[0],
    median: middleOf(sorted),
    mean: sum / sorted.length,
    max: sorted[sorted.length - 1],
  };
}

/** A section of Summary for a field's values, out of `total` that could have had one. With no values, an empty list. */
export function summariseValues(field, values, title, total = values.length) {
  if (values.length === 0) return [];
  // An observation counts once under each of its several choices.
  const counted = field.kind === "choices" ? values.flat() : values;
  const { labels, indexOf } = classesOf(field, counted, MOST_CLASSES);
  const classes = labels.map((label) => ({ label, count: 0 }));
  for (let index = 0; index < counted.length; index++)
    classes[indexOf(counted[index])].count++;
  const spread = field.kind === "number" ? spreadOf(values) : null;
  // Minimum over mean is how lighting standards state evenness.
  const uniformity =
    spread?.mean > 0 && isIlluminance(field) ? spread.min / spread.mean : null;
  return {
    title,
    name: field.key,
    count: values.length,
    blank: total - values.length,
    classes,
    spread,
    uniformity,
    decimals:
      spread &&
      Math.max(
        2,
        Math.min(
          6,
          Math.max(
            field.decimals ?? 0,
            ...evenSample(values, 50).map(decimalsOf),
          ),
        ),
      ),
  };
}

const summariseField = (field, observations, title) =>
  summariseValues(
    field,
    valuesOf(field, observations),
    title,
    observations.length,
  );

function sectionsOf(field, all) {
  const observations = field.when
    ? all.filter(
        ({ attributes }) =>
          field.key in attributes || appliesTo(field, attributes),
      )
    : all;
  const title = labelWithUnit(field);
  if (!field.apartWhen) return summariseField(field, observations, title);
  const { field: key, is, label } = field.apartWhen;
  const halves = groupBy(
    observations,
    (observation) => observation.attributes[key] === is,
  );
  return [
    summariseField(field, halves.get(false) ?? [], title),
    summariseValues(
      { ...field, key: `${field.key}_${is}` },
      valuesOf(field, halves.get(true) ?? []),
      `${title}, ${label}`,
    ),
  ].flat();
}

export const withoutNotFound = (observations) =>
  observations.filter(({ notFound }) => !notFound);

/** The sections for the number fields alone, each with its `type`. */
export const numberSections = (observations, types) =>
  types.flatMap((type) => {
    const own = withoutNotFound(
      filterObservations(observations, { type: type.key, status: "all" }),
    );
    return type.fields
      .filter(({ kind }) => kind === "number")
      .flatMap((field) => sectionsOf(field, own))
      .map((section) => ({ ...section, type }));
  });

/** Figures for any observations, derived from the kinds of their types' fields. */
export function summarise(observations, types, limits) {
  const accuracies = [];
  const grades = { green: 0, amber: 0, red: 0 };
  let verified = 0;
  observations.forEach((observation) => {
    if (observation.verified) verified++;
    if (observation.accuracyM === undefined) return;
    accuracies.push(observation.accuracyM);
    grades[gradeAccuracy(observation.accuracyM, limits)]++;
  });
  const byType = groupBy(observations, (observation) => observation.type);
  return {
    total: observations.length,
    verified,
    accuracy: {
      spread: spreadOf(accuracies),
      grades,
      unknown: observations.length - accuracies.length,
    },
    types: types
      .filter((type) => byType.has(type.key))
      .map((type) => ({
        type,
        count: byType.get(type.key).length,
        sections: type.fields.flatMap((field) =>
          sectionsOf(field, byType.get(type.key)),
        ),
      })),
  };
}

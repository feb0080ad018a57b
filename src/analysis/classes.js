import { showValue } from "../catalog/fieldKinds";
import { shownNumber } from "../language/shownNumbers";
import { groupBy, sortedBy, sumOf } from "../utils/collections";
import { fold } from "../utils/text";

/** Up to five round numbers that cut the values' range evenly. */
function evenBreaks(values, isWhole) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  const rough = Math.max(most / 5 - least / 5, isWhole ? 1 : 0);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * [1, 2, 5, 10].find((multiple) => multiple * power >= rough);
  const breaks = [1, 2, 3, 4, 5]
    .map((n) => Number(((Math.floor(least / step) + n) * step).toPrecision(12)))
    .filter((limit) => limit <= most);
  return breaks.length > 0 ? [...new Set(breaks)] : [most];
}

function numberClasses(field, values) {
  const isWhole = !field.classes && values.every(Number.isInteger);
  const breaks = field.classes ?? evenBreaks(values, isWhole);
  const limits = breaks.map(shownNumber);
  function rangeAt(index) {
    const top = isWhole
      ? shownNumber(breaks[index + 1] - 1)
      : limits[index + 1];
    return top === limits[index]
      ? top
      : [limits[index], top].join(breaks[0] < 0 ? " … " : "–");
  }
  return {
    isOrdered: true,
    labels: [
      `<${limits[0]}`,
      ...limits.map((limit, index) =>
        index + 1 < limits.length ? rangeAt(index) : `${limit}+`,
      ),
    ],
    indexOf(value) {
      let index = 0;
      while (index < breaks.length && value >= breaks[index]) index++;
      return index;
    },
  };
}

/** Each class's values, the commonest first. Texts that differ only in case, accents or spacing are one class. */
function commonestFirst(field, values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  const spellings = sortedBy([...counts.keys()], (value) => -counts.get(value));
  const classes = groupBy(spellings, (value) =>
    field.kind === "text" ? fold(value).replace(/\s+/g, " ") : value,
  );
  return sortedBy(
    [...classes.values()],
    (alike) => -sumOf(alike, (value) => counts.get(value)),
  );
}

function namedClasses(field, values, most) {
  const found = commonestFirst(field, values);
  let classes = (
    field.kind === "boolean"
      ? [true, false]
      : field.options?.map((option) => option.key)
  )?.map((value) => [value]);
  if (!classes || classes.length > most)
    classes = found.length > most ? found.slice(0, most - 1) : found;
  const indexes = new Map(
    classes.flatMap((alike, index) => alike.map((value) => [value, index])),
  );
  const labels = classes.map(([value]) => showValue(field, value));
  if (found.some(([value]) => !indexes.has(value))) labels.push("All others");
  return {
    isOrdered: false,
    labels,
    indexOf: (value) => indexes.get(value) ?? classes.length,
  };
}

/** A field's values in these observations, leaving out blanks. */
export function valuesOf(field, observations) {
  const values = [];
  for (let index = 0; index < observations.length; index++) {
    const value = observations[index].attributes[field.key] ?? null;
    if (value !== null) values.push(value);
  }
  return values;
}

/** Sorts a field's values into a few labelled classes, for charts and map colours. */
export function classesOf(field, values, most = Infinity) {
  if (values.length === 0)
    return { isOrdered: false, labels: [], indexOf: () => 0 };
  return field.kind === "number"
    ? numberClasses(field, values)
    : namedClasses(field, values, most);
}

import { showValue } from "../catalog/fieldKinds";
import { groupBy } from "../utils/collections";
import { plainNumber } from "../utils/numbers";

/** Up to five round numbers that cut the values' range evenly. */
function evenBreaks(values) {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  const rough = most / 5 - least / 5;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * [1, 2, 5, 10].find((multiple) => multiple * power >= rough);
  const breaks = [1, 2, 3, 4, 5]
    .map((n) => Number(((Math.floor(least / step) + n) * step).toPrecision(12)))
    .filter((limit) => limit <= most);
  return breaks.length > 0 ? [...new Set(breaks)] : [most];
}

function numberClasses(field, values) {
  const breaks = field.classes ?? evenBreaks(values);
  const limits = breaks.map(plainNumber);
  return {
    isOrdered: true,
    labels: [
      `<${limits[0]}`,
      ...limits.map((limit, index) =>
        index + 1 < limits.length
          ? `${limit}–${limits[index + 1]}`
          : `${limit}+`,
      ),
    ],
    indexOf(value) {
      let index = 0;
      while (index < breaks.length && value >= breaks[index]) index++;
      return index;
    },
  };
}

function namedClasses(field, values, most) {
  let named =
    field.kind === "boolean"
      ? [true, false]
      : field.options?.map((option) => option.key);
  const groups = groupBy(values, (value) => value);
  if (!named || named.length > most) {
    named = [...groups.keys()].sort(
      (a, b) => groups.get(b).length - groups.get(a).length,
    );
    if (named.length > most) named.length = most - 1;
  }
  const indexes = new Map(named.map((value, index) => [value, index]));
  const labels = named.map((value) => showValue(field, value));
  if ([...groups.keys()].some((value) => !indexes.has(value)))
    labels.push("All others");
  return {
    isOrdered: false,
    labels,
    indexOf: (value) => indexes.get(value) ?? named.length,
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

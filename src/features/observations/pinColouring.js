import { looksOf, typeLooks } from "../../../components/maps/pinLooks";
import { classesOf, valuesOf } from "../../analysis/classes";

// Each gives the map its `lookOf(observation)` and the legend its entries.

export function colourByType(types, palette) {
  const looks = Object.fromEntries(
    types.map((type) => [type.key, typeLooks(type, palette)]),
  );
  return {
    lookOf: (observation) =>
      looks[observation.type][Number(observation.verified)],
    legend: types.map((type) => ({
      label: type.name,
      look: looks[type.key][1],
    })),
  };
}

/** Colours the pins of one type by a field. Blanks go grey. */
export function colourByField({ type, field }, observations, palette) {
  const values = valuesOf(field, observations);
  const { labels, indexOf, isOrdered } = classesOf(
    field,
    values,
    palette.distinct.length,
  );
  const colourAt = (index) =>
    isOrdered
      ? palette.ordered[
          Math.round(
            (index * (palette.ordered.length - 1)) / (labels.length - 1),
          )
        ]
      : palette.distinct[index];
  const classLooks = labels.map((_, index) =>
    looksOf(`class ${index}`, type.shape, colourAt(index), true),
  );
  const greys = looksOf("blank", type.shape, palette.unknown);
  return {
    lookOf(observation) {
      const value = observation.attributes[field.key] ?? null;
      return (value === null ? greys : classLooks[indexOf(value)])[
        Number(observation.verified)
      ];
    },
    legend: [
      ...labels.map((label, index) => ({
        label: field.unit ? `${label} ${field.unit}` : label,
        look: classLooks[index][1],
      })),
      ...(values.length < observations.length
        ? [{ label: "No value", look: greys[1] }]
        : []),
    ],
  };
}

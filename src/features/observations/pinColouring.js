import { looksOf, typeLooks } from "../../../components/maps/pinLooks";
import { classesOf, valuesOf } from "../../catalog/classes";

// Each gives the map its `lookOf(record)` and the legend its entries.

export function colourByType(types, palette) {
  const looks = Object.fromEntries(
    types.map((type) => [type.key, typeLooks(type, palette)]),
  );
  return {
    lookOf: (record) => looks[record.type][Number(record.verified)],
    legend: types.map((type) => ({
      label: type.name,
      look: looks[type.key][1],
    })),
  };
}

/** Colours the pins of one type by a field. Blanks go grey. */
export function colourByField({ type, field }, records, palette) {
  const values = valuesOf(field, records);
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
    lookOf(record) {
      const value = record.attributes[field.key] ?? null;
      return (value === null ? greys : classLooks[indexOf(value)])[
        Number(record.verified)
      ];
    },
    legend: [
      ...labels.map((label, index) => ({
        label: field.unit ? `${label} ${field.unit}` : label,
        look: classLooks[index][1],
      })),
      ...(values.length < records.length
        ? [{ label: "No value", look: greys[1] }]
        : []),
    ],
  };
}

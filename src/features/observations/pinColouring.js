import { t } from "@lingui/core/macro";

import { classesOf } from "../../analysis/classes";
import { filterObservations } from "../../analysis/filters";
import { labelWithUnit } from "../../catalog/fieldKinds";

// Each gives a colouring (see marks.js) whose looks have labels for the legend.

export function colourByType(types, palette) {
  const classes = Object.fromEntries(
    types.map(({ key }, index) => [key, index]),
  );
  return {
    looks: types.map(({ name, shape, colour }) => ({
      label: name,
      shape,
      colour: palette.pins[colour],
    })),
    classOf: ({ type }) => classes[type],
  };
}

/** The classes come from all a survey's observations, so that a filter does not change what a colour means. Blanks go grey. */
export function colourByGrouping(
  { label: title, type, field, valueOf },
  all,
  palette,
) {
  const candidates = filterObservations(all, {
    type: type?.key,
    status: "all",
  });
  const values = candidates.map(valueOf).filter((value) => value !== undefined);
  const { labels, indexOf, isOrdered } = classesOf(
    field,
    values,
    palette.distinct.length,
  );
  const shape = type?.shape ?? "circle";
  const colourAt = (index) =>
    isOrdered
      ? palette.ordered[
          Math.round(
            (index * (palette.ordered.length - 1)) / (labels.length - 1),
          )
        ]
      : palette.distinct[index];
  return {
    title: type ? labelWithUnit(field) : title,
    looks: [
      ...labels.map((label, index) => ({
        label,
        shape,
        colour: colourAt(index),
      })),
      {
        label: t`No value`,
        shape,
        colour: palette.unknown,
        isBlank: true,
        isUnused: values.length === candidates.length,
      },
    ],
    orderedCount: isOrdered ? labels.length : 0,
    classOf(observation) {
      const value = valueOf(observation);
      return value === undefined ? labels.length : indexOf(value);
    },
  };
}

/** The same, with the places still to visit and those not found in classes of their own. */
export const withPlaces = ({ looks, classOf, ...rest }, palette) => ({
  ...rest,
  looks: [
    ...looks,
    { label: t`To visit`, shape: "circle", colour: palette.border },
    { label: t`Not found`, shape: "hourglass", colour: palette.pins.red },
  ],
  classOf: (point) =>
    point.isEarlier
      ? looks.length
      : point.notFound
        ? looks.length + 1
        : classOf(point),
});

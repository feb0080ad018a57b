import { groupBy, sumOf } from "../utils/collections";
import { isInArea, isOnEarth } from "../utils/geometry";
import { weakMemo } from "../utils/memo";

// An outline is `{ id, name, isArea, lines }`, with lines of `[lon, lat]`. A removed one keeps
// only its id, so that a classmate's copy of the survey does not bring it back.

export const MAX_OUTLINE_CORNERS = 50_000;

export const isValidLine = (line) =>
  Array.isArray(line) &&
  line.length > 1 &&
  line.every((corner) => isOnEarth(corner?.[1], corner?.[0]));

export const isValidOutline = (outline) =>
  typeof outline?.id === "string" &&
  (!outline.lines ||
    (typeof outline.name === "string" &&
      Array.isArray(outline.lines) &&
      outline.lines.every(isValidLine)));

export const outlinesOf = weakMemo((survey) =>
  (survey.outlines ?? []).filter(({ lines }) => lines),
);

export const cornersIn = (outlines) =>
  sumOf(outlines, ({ lines }) => sumOf(lines, ({ length }) => length));

/** Every outline of these lists once, as the first list to have it has it. */
export const joinOutlines = (...lists) =>
  [
    ...groupBy(
      lists.flatMap((list) => list ?? []),
      ({ id }) => id,
    ).values(),
  ].map(([first]) => first);

const boundsOf = weakMemo(({ lines }) =>
  lines
    .flat()
    .reduce(
      ([south, west, north, east], [lon, lat]) => [
        Math.min(south, lat),
        Math.min(west, lon),
        Math.max(north, lat),
        Math.max(east, lon),
      ],
      [90, 180, -90, -180],
    ),
);

export function outlineSize(outline) {
  const [south, west, north, east] = boundsOf(outline);
  return (north - south) * (east - west);
}

/** By counting crossings, so that holes and separate parts come out right. */
export function isInOutline(point, outline) {
  if (!isInArea(point, boundsOf(outline))) return false;
  const { lat, lon } = point;
  let isInside = false;
  for (const ring of outline.lines) {
    for (
      let at = 0, before = ring.length - 1;
      at < ring.length;
      before = at++
    ) {
      const a = ring[at];
      const b = ring[before];
      if (
        a[1] > lat !== b[1] > lat &&
        lon < a[0] + ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1])
      )
        isInside = !isInside;
    }
  }
  return isInside;
}

import { evenSample, sortedBy } from "../utils/collections";
import { weakMemo } from "../utils/memo";
import { project } from "./mercator";
import { findSpots } from "./thinning";

// A colouring is `{ looks, classOf(point), orderedCount }`. A class is an index into `looks`, each
// `{ shape, colour }`. The first `orderedCount` classes are steps of a scale.

const RARE_SHARE = 0.05;
const LEAST_RARE_DOTS = 200;
const ROOM_PX = 11;
const [FEW_SPOTS, MOST_PINS] = [150, 700];

export const oneLook = (shape, colour) => ({
  looks: [{ shape, colour }],
  classOf: () => 0,
});

const classFinder = weakMemo(({ classOf }) =>
  weakMemo((points) => {
    const classes = new Uint16Array(points.length);
    for (let index = 0; index < points.length; index++)
      classes[index] = classOf(points[index]);
    return classes;
  }),
);

/** The class that stands for a spot: the middle one on a scale, or else the commonest. */
function fairClass(counts, spot, width, orderedCount) {
  const start = spot * width;
  let onScale = 0;
  for (let at = 0; at < orderedCount; at++) onScale += counts[start + at];
  // Ties go a different way from spot to spot, so that they favour no class.
  for (let at = 0, passed = 0; onScale > 0; at++)
    if (2 * (passed += counts[start + at]) >= onScale + (spot & 1)) return at;
  let best = spot % width;
  for (let step = 1; step < width; step++) {
    const at = (spot + step) % width;
    if (counts[start + at] > counts[start + best]) best = at;
  }
  return best;
}

/** The spots that have room for a pin. A few pins in a field of dots would draw the eye for no reason, so then none has. */
function spotsWithRoom({ count, spotXs, spotYs }) {
  if (count > MOST_PINS) return new Set();
  const spots = sortedBy([...Array(count).keys()], (spot) => spotXs[spot]);
  const neighbours = new Uint16Array(count);
  spots.forEach((spot, index) => {
    for (let at = index + 1; spotXs[spots[at]] - spotXs[spot] < ROOM_PX; at++) {
      if (Math.abs(spotYs[spots[at]] - spotYs[spot]) >= ROOM_PX) continue;
      neighbours[spot]++;
      neighbours[spots[at]]++;
    }
  });
  const free = spots.filter(
    (spot) => neighbours[spot] <= (count <= FEW_SPOTS ? 2 : 1),
  );
  return new Set(count <= FEW_SPOTS || free.length > 0.7 * count ? free : []);
}

/** What to draw for these points: `{ dotPx, marks }`, with `{ look, dots, pins, hollowPins }` for each class, the rarest last. Places are "Mx y". */
export function marksInView(points, colouring, camera, size) {
  const spots = findSpots(project(points), camera, size);
  const { count, spotXs, spotYs, spotOf } = spots;
  const { looks, orderedCount = 0 } = colouring;
  const classes = classFinder(colouring)(points);
  const withRoom = spotsWithRoom(spots);

  const width = looks.length;
  const counts = new Uint32Array(count * width);
  const totals = new Uint32Array(width);
  const hasUnverified = new Uint8Array(count);
  const hasPins = withRoom.size > 0;
  for (let index = 0; index < spotOf.length; index++) {
    const spot = spotOf[index];
    if (spot < 0) continue;
    counts[spot * width + classes[index]]++;
    totals[classes[index]]++;
    // A place to visit has no status.
    if (hasPins && !points[index].verified && !points[index].isEarlier)
      hasUnverified[spot] = 1;
  }

  const moveTo = (spot) =>
    `M${Math.round(spotXs[spot])} ${Math.round(spotYs[spot])}`;
  const marks = looks.map((look) => ({
    look,
    dots: [],
    pins: [],
    hollowPins: [],
  }));
  const winners = new Uint16Array(count);
  for (let spot = 0; spot < count; spot++) {
    const { dots, pins, hollowPins } =
      marks[(winners[spot] = fairClass(counts, spot, width, orderedCount))];
    (hasPins && withRoom.has(spot)
      ? hasUnverified[spot]
        ? hollowPins
        : pins
      : dots
    ).push(moveTo(spot));
  }

  // A rare class would be outvoted nearly everywhere, so it is drawn as well.
  const inView = totals.reduce((sum, total) => sum + total, 0);
  totals.forEach((total, at) => {
    if (total === 0 || total > RARE_SHARE * inView || looks[at].isBlank) return;
    const outvoted = [];
    for (let spot = 0; spot < count; spot++)
      if (counts[spot * width + at] > 0 && winners[spot] !== at)
        outvoted.push(spot);
    marks[at].dots.push(
      ...evenSample(
        outvoted,
        Math.max(LEAST_RARE_DOTS, Math.round((count * total) / inView)),
      ).map(moveTo),
    );
  });

  return {
    dotPx: count > 2500 ? 3 : count > MOST_PINS ? 4.5 : 6.5,
    marks: sortedBy(marks, ({ look }, at) =>
      look.isBlank ? -inView - 1 : -totals[at],
    ),
  };
}

import { sortedBy } from "../utils/collections";

// As wide as the smallest dot, so that every point is under one.
const CELL_PX = 3;
const MARGIN_CELLS = 4;
const REACH_PX = 24;
const OVERLAP_PX = 10;

/**
 * Culls projected points to the view and gathers them into spots, one for each cell of a grid. Gives
 * their `count`, places `spotXs` and `spotYs`, and `spotOf`: for each point its spot, or -1.
 */
export function findSpots(
  { xs, ys },
  { x: centreX, y: centreY, scale },
  { width, height },
) {
  const columns = Math.ceil(width / CELL_PX) + 2 * MARGIN_CELLS;
  const rows = Math.ceil(height / CELL_PX) + 2 * MARGIN_CELLS;
  // The grid is tied to the ground, so that panning does not reshuffle the spots.
  const cellsPerWorld = scale / CELL_PX;
  const lead = (centre, length) =>
    centre * cellsPerWorld -
    Math.floor(centre * cellsPerWorld - length / 2 / CELL_PX) +
    MARGIN_CELLS;
  const [leadX, leadY] = [lead(centreX, width), lead(centreY, height)];
  const homeX = centreX - Math.floor(centreX);

  const grid = new Int32Array(columns * rows).fill(-1);
  const spotOf = new Int32Array(xs.length).fill(-1);
  const spotXs = new Float32Array(Math.min(xs.length, grid.length));
  const spotYs = new Float32Array(spotXs.length);
  let count = 0;
  for (let index = 0; index < xs.length; index++) {
    let dx = xs[index] - homeX;
    if (dx > 0.5) dx -= 1;
    else if (dx < -0.5) dx += 1;
    const column = dx * cellsPerWorld + leadX;
    if (column < 0 || column >= columns) continue;
    const dy = ys[index] - centreY;
    const row = dy * cellsPerWorld + leadY;
    if (row < 0 || row >= rows) continue;
    const cell = (row | 0) * columns + (column | 0);
    if (grid[cell] < 0) {
      spotXs[count] = dx * scale + width / 2;
      spotYs[count] = dy * scale + height / 2;
      grid[cell] = count++;
    }
    spotOf[index] = grid[cell];
  }
  return { count, spotXs, spotYs, spotOf };
}

/** `{ indexes, spotCount }`: every point at or right beside the spot nearest a tap, and how many spots they make. */
export function pointsAt(projected, camera, size, tap) {
  const { count, spotXs, spotYs, spotOf } = findSpots(projected, camera, size);
  const gap = (spot, x, y) => Math.hypot(spotXs[spot] - x, spotYs[spot] - y);
  const within = (reach, x, y) =>
    [...Array(count).keys()].filter((spot) => gap(spot, x, y) <= reach);
  const [hit] = sortedBy(within(REACH_PX, tap.x, tap.y), (spot) =>
    gap(spot, tap.x, tap.y),
  );
  const spots = new Set(within(OVERLAP_PX, spotXs[hit], spotYs[hit]));
  const indexes = [];
  spotOf.forEach((spot, index) => spots.has(spot) && indexes.push(index));
  return { indexes, spotCount: spots.size };
}

// A little wider than a pin, so a crowd thins to pins that can be told apart.
const CELL_PX = 26;
const REACH_PX = 24;
const OVERLAP_PX = 10;

/**
 * Culls projected points to the view and keeps one for each cell of a grid. Gives
 * `pins`, each `{ index, x, y, cell }`, and the `counts` of points in each cell.
 * `visit`, if given, is handed every point in view in that same form.
 */
export function thinPoints(
  { xs, ys },
  { x: centreX, y: centreY, scale },
  { width, height },
  visit,
) {
  const columns = Math.ceil(width / CELL_PX) + 3;
  const rows = Math.ceil(height / CELL_PX) + 3;
  const counts = new Uint32Array(columns * rows);
  // The grid is tied to the ground, so that panning does not reshuffle the pins.
  const cellsPerWorld = scale / CELL_PX;
  const lead = (centre, length) =>
    centre * cellsPerWorld -
    Math.floor(centre * cellsPerWorld - length / 2 / CELL_PX) +
    1;
  const leadX = lead(centreX, width);
  const leadY = lead(centreY, height);
  const homeX = centreX - Math.floor(centreX);
  const pins = [];

  // Backwards, so that the newest point of a crowd is the one drawn.
  for (let index = xs.length - 1; index >= 0; index--) {
    let dx = xs[index] - homeX;
    if (dx > 0.5) dx -= 1;
    else if (dx < -0.5) dx += 1;
    const column = dx * cellsPerWorld + leadX;
    if (column < 0 || column >= columns) continue;
    const dy = ys[index] - centreY;
    const row = dy * cellsPerWorld + leadY;
    if (row < 0 || row >= rows) continue;
    const cell = (row | 0) * columns + (column | 0);
    if (counts[cell]++ > 0 && !visit) continue;
    const pin = {
      index,
      x: dx * scale + width / 2,
      y: dy * scale + height / 2,
      cell,
    };
    if (counts[cell] === 1) pins.push(pin);
    if (visit) visit(pin);
  }
  return { pins, counts };
}

/** The indexes of every point that the pin nearest a tap stands for, or covers. */
export function pointsAt(projected, camera, size, tap) {
  const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const around = REACH_PX + CELL_PX;
  const near = [];
  const { pins } = thinPoints(projected, camera, size, (point) => {
    if (
      Math.abs(point.x - tap.x) <= around &&
      Math.abs(point.y - tap.y) <= around
    )
      near.push(point);
  });
  const [hit] = pins
    .filter((pin) => gap(pin, tap) <= REACH_PX)
    .sort((a, b) => gap(a, tap) - gap(b, tap));
  if (!hit) return [];
  return near
    .filter((point) => point.cell === hit.cell || gap(point, hit) <= OVERLAP_PX)
    .map((point) => point.index);
}

import { addToGroup } from "../utils/collections";
import { METRES_PER_DEGREE, metresBetween, RADIANS } from "../utils/geometry";

// Less than a stride, so that the points of a slow transect are not twins.
const SAME_SPOT_M = 0.75;
// Wide enough that few points lie within reach of a second cell.
const CELL_M = 12;
const REACH = SAME_SPOT_M / CELL_M;
const ROWS_PER_DEGREE = METRES_PER_DEGREE / CELL_M;
const MOST_COLUMNS = Math.ceil(360 * ROWS_PER_DEGREE);

/** A point's own cell, then any others within reach. Rows have fewer cells toward the poles. */
function cellsAround({ lat, lon }) {
  const y = lat * ROWS_PER_DEGREE;
  const cells = [];
  for (let row = Math.floor(y - REACH); row <= y + REACH; row++) {
    const columns = Math.max(
      1,
      Math.floor(
        360 *
          ROWS_PER_DEGREE *
          Math.cos(((Math.abs(row) + 2) / ROWS_PER_DEGREE) * RADIANS),
      ),
    );
    const x = (lon / 360 + 1.5) * columns;
    for (let column = Math.floor(x - REACH); column <= x + REACH; column++) {
      const cell = row * MOST_COLUMNS + (column % columns);
      if (row === Math.floor(y) && column === Math.floor(x))
        cells.unshift(cell);
      else cells.push(cell);
    }
  }
  return cells;
}

/**
 * A Map from each later copy to the first observation that says just the same at the same spot.
 * Visits to a place are meant to be alike.
 */
export function findDuplicates(observations, typesByKey) {
  // Keyed by values as well as by cell, and holding only the first of each spot, so no list grows long.
  const grid = new Map();
  // Most points are alone in their cell, and go into the grid only once another comes near.
  const firstInCell = new Map();
  const duplicates = new Map();
  const valuesText = ({ type, attributes, note, cells, photos }) =>
    JSON.stringify([
      type,
      typesByKey[type].fields.map(({ key }) => attributes[key]),
      note,
      cells,
      photos,
    ]);

  for (const observation of observations) {
    if (observation.placeId) continue;
    const cells = cellsAround(observation);
    if (!cells.some((cell) => firstInCell.has(cell))) {
      firstInCell.set(cells[0], observation);
      continue;
    }
    const values = valuesText(observation);
    let twin;
    for (const cell of cells) {
      const waiting = firstInCell.get(cell);
      if (waiting) addToGroup(grid, cell + valuesText(waiting), waiting);
      firstInCell.set(cell, null);
      twin ??= grid
        .get(cell + values)
        ?.find((other) => metresBetween(observation, other) < SAME_SPOT_M);
    }
    if (twin) duplicates.set(observation, twin);
    else addToGroup(grid, cells[0] + values, observation);
  }
  return duplicates;
}

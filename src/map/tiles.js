import { sortedBy } from "../utils/collections";
import { areaInView } from "./camera";
import { projectOne } from "./mercator";
import { TILE_UNITS } from "./tilePaths";

export const TILE_PX = 256;
// Tile servers end here. Closer in, these tiles are scaled up.
const LAST_ZOOM = 19;
const MOST_TILES = 48;

export const zoomOf = ({ scale }, tilePx = TILE_PX) =>
  Math.log2(scale / tilePx);

/** The tiles of a source under a view: `{ id, z, x, y }`, with the square's `left`, `top` and `side` in world units. */
export function tilesInView(
  { minZoom = 0, maxZoom = LAST_ZOOM, isVector, bounds },
  camera,
  { width, height },
) {
  // Vector tiles are made to be shown at 512 px or more.
  const wanted = isVector
    ? Math.floor(zoomOf(camera, 2 * TILE_PX) + 0.3)
    : Math.round(zoomOf(camera));
  const z = Math.min(Math.max(wanted, minZoom), maxZoom);
  const side = 2 ** -z;
  const span = (centre, length) =>
    [-1, 1].map((sign) => centre + (sign * length) / 2 / camera.scale);
  let [[left, right], [top, bottom]] = [
    span(camera.x, width),
    span(camera.y, height),
  ];
  if (bounds) {
    const [south, west, north, east] = bounds;
    const [first, last] = [
      projectOne({ lat: north, lon: west }),
      projectOne({ lat: south, lon: east }),
    ];
    const turns = Math.round(camera.x - (first.x + last.x) / 2);
    [top, bottom] = [Math.max(top, first.y), Math.min(bottom, last.y)];
    if (east - west < 360)
      [left, right] = [
        Math.max(left, first.x + turns),
        Math.min(right, last.x + turns),
      ];
  }

  const tiles = [];
  for (
    let y = Math.max(Math.floor(top / side), 0);
    y * side <= bottom && y * side < 1;
    y++
  ) {
    for (
      let column = Math.floor(left / side);
      column * side <= right;
      column++
    ) {
      // A file seen from far above its first zoom.
      if (tiles.length === MOST_TILES && z > wanted) return [];
      tiles.push({
        id: `${z}/${column}/${y}`,
        z,
        x: ((column % 2 ** z) + 2 ** z) % 2 ** z,
        y,
        left: column * side,
        top: y * side,
        side,
      });
    }
  }
  return tiles;
}

export const tileAddress = (template, tile) =>
  template.replace(/\{([zxy])\}/g, (_, part) => tile[part]);

/** Where a tile's own units fall in a view: its corner `x`, `y`, and the pixels in one `unit`. */
export const tilePlacing = (
  { left, top, side },
  camera,
  { width, height },
) => ({
  x: (left - camera.x) * camera.scale + width / 2,
  y: (top - camera.y) * camera.scale + height / 2,
  unit: (side * camera.scale) / TILE_UNITS,
});

/** The map file that covers most of a view. Of those that cover as much, the one added last. */
export function fileForView(files, camera, size) {
  const [south, west, north, east] = areaInView(
    { ...camera, x: camera.x - Math.floor(camera.x) },
    size,
  );
  const share = (from, to, least, most) =>
    Math.max(Math.min(to, most) - Math.max(from, least), 0) / (to - from);
  const coverOf = ({ bounds }) =>
    share(south, north, bounds[0], bounds[2]) *
    share(west, east, bounds[1], bounds[3]);
  return sortedBy(
    files.filter(
      (file) => coverOf(file) > 0 && tilesInView(file, camera, size).length > 0,
    ),
    (file) => Math.ceil(4 * coverOf(file)),
  ).at(-1);
}

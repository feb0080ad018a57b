export const TILE_PX = 256;
// Tile servers end here. Closer in, these tiles are scaled up.
const LAST_ZOOM = 19;

/** The tiles under a view, each with its address and its square in world units. */
export function tilesInView(template, { x, y, scale }, { width, height }) {
  const zoom = Math.min(
    Math.max(Math.round(Math.log2(scale / TILE_PX)), 0),
    LAST_ZOOM,
  );
  const count = 2 ** zoom;
  const span = (centre, length) =>
    [-1, 1].map((side) =>
      Math.floor((centre + (side * length) / 2 / scale) * count),
    );
  const [firstColumn, lastColumn] = span(x, width);
  const [firstRow, lastRow] = span(y, height);
  const tiles = [];
  for (
    let row = Math.max(firstRow, 0);
    row <= Math.min(lastRow, count - 1);
    row++
  ) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const parts = { z: zoom, x: ((column % count) + count) % count, y: row };
      tiles.push({
        id: `${zoom}/${column}/${row}`,
        uri: template.replace(/\{([zxy])\}/g, (_, part) => parts[part]),
        x: (column + 0.5) / count,
        y: (row + 0.5) / count,
        side: 1 / count,
      });
    }
  }
  return tiles;
}

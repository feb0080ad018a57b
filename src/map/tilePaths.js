export const TILE_UNITS = 4096;

/** SVG path data for lines of `{ x, y }` in a tile whose side is `extent`. */
export function tilePath(lines, extent = TILE_UNITS) {
  const factor = TILE_UNITS / extent;
  let path = "";
  for (const line of lines) {
    for (let at = 0; at < line.length; at++)
      path += `${at === 0 ? "M" : " "}${line[at].x * factor} ${line[at].y * factor}`;
  }
  return path;
}

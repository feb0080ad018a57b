import { sortedBy } from "../utils/collections";
import { tilePlacing, zoomOf } from "./tiles";

const STREET_NAMES_FROM_ZOOM = 15.3;
const MOST_LABELS = 24;
const [LETTER_PX, LINE_PX] = [6.4, 15];

/** Where a name fits on the part of a stretch that is in view: in its middle or, failing that, to either side. */
function streetLabels({ name, from, to }, { x, y, unit }, { width, height }) {
  const [startX, startY] = [x + from.x * unit, y + from.y * unit];
  const [dx, dy] = [(to.x - from.x) * unit, (to.y - from.y) * unit];
  const [across, down] = [
    [-startX / dx, (width - startX) / dx],
    [-startY / dy, (height - startY) / dy],
  ];
  const enters = Math.max(0, Math.min(...across), Math.min(...down));
  const leaves = Math.min(1, Math.max(...across), Math.max(...down));
  const room = (leaves - enters) * Math.hypot(dx, dy);
  const shares = [0.5, 0.25, 0.75].filter(
    (share) =>
      2 * Math.min(share, 1 - share) * room > 0.85 * LETTER_PX * name.length,
  );
  return shares
    .map((share) => enters + share * (leaves - enters))
    .map((along) => ({
      name,
      room,
      x: startX + along * dx,
      y: startY + along * dy,
      angle: Math.atan(dy / dx),
    }));
}

function placeLabel(place, { x, y, unit }, { width, height }) {
  const label = {
    name: place.name,
    room: 0,
    x: x + place.x * unit,
    y: y + place.y * unit,
    angle: 0,
  };
  return label.x > 0 && label.x < width && label.y > 0 && label.y < height
    ? label
    : [];
}

/** The names to write on vector tiles, as `{ name, x, y, angle }`: streets when close and places when not, each once and none over another. */
export function labelsInView(tiles, camera, size) {
  const isClose = zoomOf(camera) >= STREET_NAMES_FROM_ZOOM;
  const candidates = tiles.flatMap((tile) => {
    const placing = tilePlacing(tile, camera, size);
    return isClose
      ? tile.streets.flatMap((street) => streetLabels(street, placing, size))
      : tile.places.flatMap((place) => placeLabel(place, placing, size));
  });

  const labels = new Map();
  const taken = [];
  const clearance = isClose ? LINE_PX : 4 * LINE_PX;
  for (const label of sortedBy(candidates, ({ room }) => -room)) {
    const { name, x, y, angle } = label;
    if (labels.has(name) || labels.size === MOST_LABELS) continue;
    const steps = Math.ceil((LETTER_PX * name.length) / LINE_PX);
    const along = Array.from(
      { length: steps + 1 },
      (_, step) => (step - steps / 2) * LINE_PX,
    ).map((offset) => [
      x + offset * Math.cos(angle),
      y + offset * Math.sin(angle),
    ]);
    if (
      along.some((a) =>
        taken.some(
          (b) =>
            Math.abs(a[0] - b[0]) < clearance &&
            Math.abs(a[1] - b[1]) < clearance,
        ),
      )
    )
      continue;
    taken.push(...along);
    labels.set(name, label);
  }
  return [...labels.values()];
}

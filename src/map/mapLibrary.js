import { t } from "@lingui/core/macro";

import { newId } from "../utils/ids";
import { failAs } from "../utils/UserError";

const MAPS_FOLDER = "maps";
const MOST_CACHED = { vector: 24, raster: 96 };

const parentOf = ({ z, x, y, left, top, side }) => {
  const [parentLeft, parentTop] = [left - (x % 2) * side, top - (y % 2) * side];
  return {
    id: `${z - 1}/${parentLeft / side / 2}/${y >> 1}`,
    z: z - 1,
    x: x >> 1,
    y: y >> 1,
    left: parentLeft,
    top: parentTop,
    side: 2 * side,
  };
};

/** The map files on this phone, and a cache of their tiles. An entry is `{ id, name, size }` with the file's facts. */
export function createMapLibrary({ attachments, sqlite }) {
  const opened = new Map();
  const caches = { vector: new Map(), raster: new Map() };
  const pathOf = (id) => `${MAPS_FOLDER}/${id}`;
  // Loaded only when there is a map file.
  const open = (file) => require("./mapFile").openMapFile(file, sqlite);

  function readTile({ id, name, isVector }, tile) {
    if (!opened.has(id))
      opened.set(
        id,
        attachments.open(pathOf(id)).then((file) => open({ ...file, name })),
      );
    const kind = isVector ? "vector" : "raster";
    const [cache, key] = [caches[kind], `${id} ${tile.z} ${tile.x} ${tile.y}`];
    const reading =
      cache.get(key) ?? opened.get(id).then((file) => file.readTile(tile));
    cache.delete(key);
    if (cache.set(key, reading).size > MOST_CACHED[kind])
      cache.delete(cache.keys().next().value);
    return reading;
  }

  /** A tile with its contents or, where the file leaves it out, the nearest one above it. */
  async function tileOf(entry, tile) {
    const contents = await readTile(entry, tile);
    if (contents) return { ...tile, ...contents };
    return tile.z > entry.minZoom ? tileOf(entry, parentOf(tile)) : null;
  }

  async function describe(id, file) {
    const { facts, close } = await open(file);
    await close();
    return { id, name: file.name, size: file.size, ...facts };
  }

  return {
    tileOf,

    /** Checks a picked file and keeps it. Gives its entry. */
    async add(file) {
      const entry = await describe(newId(), file);
      await attachments
        .adopt(pathOf(entry.id), file)
        .catch(failAs("storageFailed"));
      return entry;
    },

    /** An entry for each kept file that `entries` lack, as after damage to the list or a kill while adding. */
    async findUnlisted(entries) {
      const found = [];
      for (const { name: id } of await attachments.list(MAPS_FOLDER)) {
        if (entries.some((entry) => entry.id === id)) continue;
        const file = await attachments.open(pathOf(id));
        await describe(id, { ...file, name: t`Recovered map` }).then(
          (entry) => found.push({ ...entry, isRecovered: true }),
          // The fault may pass, so the file stays.
          () => {},
        );
      }
      return found;
    },

    async remove({ id }) {
      await opened.get(id)?.then(
        (file) => file.close(),
        () => {},
      );
      opened.delete(id);
      await attachments.remove(pathOf(id));
    },
  };
}

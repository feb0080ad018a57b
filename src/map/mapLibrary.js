import { newId } from "../utils/ids";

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

  return {
    tileOf,

    /** Checks a picked file and keeps it. Gives its entry. */
    async add(file) {
      const { facts, close } = await open(file);
      await close();
      const id = newId();
      await attachments.adopt(pathOf(id), file);
      return { id, name: file.name, size: file.size, ...facts };
    },

    /** Deletes every file but these entries'. */
    async keepOnly(entries) {
      for (const { name } of await attachments.list(MAPS_FOLDER)) {
        if (entries.some(({ id }) => id === name)) continue;
        await opened.get(name)?.then(
          (file) => file.close(),
          () => {},
        );
        opened.delete(name);
        await attachments.remove(pathOf(name));
      }
    },
  };
}

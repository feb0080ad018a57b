import { weakMemo } from "../../src/utils/memo";
import { readableBlob } from "./files";

/** Lasting files as Blobs. With a `database` of `{ entries, set, del }` they outlive a reload, once `load()` has run. */
export function createFakeAttachments(conditions, database) {
  const blobs = new Map();
  const uriOfBlob = weakMemo((blob) => URL.createObjectURL(blob));
  return {
    blobs,
    load: async () =>
      (await database.entries()).forEach(([path, blob]) =>
        blobs.set(path, blob),
      ),
    async adopt(path, file) {
      if (conditions.failsFileWrites)
        throw new Error("No space left on device");
      const blob = new Blob(file.pieces ?? [await file.read(0, file.size)]);
      await database?.set(path, blob);
      blobs.set(path, blob);
    },
    uriOf: (path) => (blobs.has(path) ? uriOfBlob(blobs.get(path)) : "data:,"),
    open: async (path) =>
      blobs.has(path) ? readableBlob(blobs.get(path)) : null,
    async remove(path) {
      await database?.del(path);
      blobs.delete(path);
    },
    list: async (folder) =>
      [...blobs].flatMap(([path, { size }]) =>
        path.startsWith(`${folder}/`)
          ? { name: path.slice(folder.length + 1), size }
          : [],
      ),
  };
}

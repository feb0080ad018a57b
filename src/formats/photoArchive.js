import { photoPath } from "../catalog/photos";
import { sumOf } from "../utils/collections";
import { stepOf } from "../utils/progress";
import { CHUNK_BYTES, chunksOf, copyChunks } from "./streams";
import { writeZip } from "./zip";

// A ZIP ends at 4 GB and 65,535 entries. These leave room for the observations.
export const PART_LIMITS = { bytes: 2.4e9, photos: 30_000 };

/** `{ id, size, files }` for each of these photos that is on the phone, with a `{ path, file }` in each of the `folders`. */
export async function openPhotos(attachments, ids, folders, progress) {
  const photos = [];
  for (const id of ids) {
    await progress(0);
    const files = [];
    for (const path of folders.map((folder) => photoPath(id, folder))) {
      const file = await attachments.open(path);
      if (file) files.push({ path, file });
    }
    if (files.length > 0)
      photos.push({ id, files, size: sumOf(files, ({ file }) => file.size) });
  }
  return photos;
}

function inParts(photos) {
  const parts = [[]];
  let bytes = 0;
  for (const photo of photos) {
    bytes += photo.size;
    if (
      bytes > PART_LIMITS.bytes ||
      parts.at(-1).length === PART_LIMITS.photos
    ) {
      parts.push([]);
      bytes = photo.size;
    }
    parts.at(-1).push(photo);
  }
  return parts;
}

/** ZIP files to write: one, unless the photos need more. Each has all that `fill(add, progress)` adds, and its share of the photos. */
export function archivesWithPhotos(name, photos, fill) {
  const parts = inParts(photos);
  return parts.map((part, index) => ({
    name:
      parts.length > 1
        ? name.replace(/\.\w+$/, `_${index + 1}-of-${parts.length}$&`)
        : name,
    write: (append, progress) =>
      writeZip(append, async (add) => {
        await fill(add, stepOf(progress, 0, part.length + 1));
        for (const [at, { files }] of part.entries())
          for (const { path, file } of files)
            await add(
              path,
              (put) =>
                copyChunks(
                  chunksOf(file, stepOf(progress, at + 1, part.length + 1), {
                    step: 4 * CHUNK_BYTES,
                  }),
                  put,
                ),
              { compress: false },
            );
      }),
  }));
}

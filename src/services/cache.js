import { Directory, FileMode, Paths } from "expo-file-system";

/** Everything that the app puts in its cache is in this folder, so that it can all be cleared. */
export function cacheFolder() {
  const folder = new Directory(Paths.cache, "files");
  folder.create({ idempotent: true });
  return folder;
}

/** A local file as one that can be read by ranges. */
export const readableFile = (file) => ({
  uri: file.uri,
  size: file.size,
  async read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
});

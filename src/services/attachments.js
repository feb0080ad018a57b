import { Directory, File, Paths } from "expo-file-system";

import { readableFile } from "./cache";

const ROOT = "attachments";

const fileAt = (path) => new File(Paths.document, ROOT, path);

/** Moves a file of the cache to its place, so that a kill can't leave half of one there. */
async function adopt(path, { uri }) {
  const target = fileAt(path);
  target.parentDirectory.create({ idempotent: true, intermediates: true });
  await new File(uri).move(target, { overwrite: true });
}

/** The app's own lasting files, by "folder/name". `open` gives null for one that is missing. */
export const createAttachments = () => ({
  adopt,
  uriOf: (path) => fileAt(path).uri,
  open: async (path) =>
    fileAt(path).exists ? readableFile(fileAt(path)) : null,
  remove: async (path) => void (fileAt(path).exists && fileAt(path).delete()),
  async list(folderName) {
    const folder = new Directory(Paths.document, ROOT, folderName);
    return folder.exists ? folder.list() : [];
  },
});

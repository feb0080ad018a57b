import { createSignal } from "../../src/utils/signal";

export const readableBlob = (blob) => ({
  size: blob.size,
  read: async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
});

/**
 * Files kept in memory, in `written`. `onHandOver(file, route)` hears of each share
 * and save, and `pick` stands in for the file chooser by giving named Blobs.
 */
export function createFakeFiles(conditions, { onHandOver, pick }) {
  const written = [];
  const blobs = [];
  const describe = (blob) => ({
    name: blob.name,
    size: blob.size,
    modifiedAt: blob.lastModified,
    uri: blobs.push(blob) - 1,
  });
  const received = createSignal(null);
  return {
    written,
    /** As if the user had opened this Blob with the app. */
    receive: (blob) => received.set(describe(blob)),
    onReceived: (listener) =>
      received.subscribe(() => listener(received.get())),
    pick: async (options) => (await pick(options)).map(describe),
    open: async (picked) => ({
      ...picked,
      ...readableBlob(blobs[picked.uri]),
    }),
    clearCache: () => void written.splice(0),
    create(name) {
      const file = { name, pieces: [] };
      return {
        append(bytes) {
          if (conditions.failsFileWrites)
            throw new Error("No space left on device");
          file.pieces.push(bytes.slice());
        },
        finish() {
          written.push(file);
          return file;
        },
        discard: () => void file.pieces.splice(0),
      };
    },
    async share(file) {
      if (conditions.canShare) onHandOver(file, "share");
      return conditions.canShare;
    },
    async saveToFolder(file) {
      onHandOver(file, "folder");
      return file.name;
    },
  };
}

/**
 * Files kept in memory, in `written`. `onHandOver(file, route)` hears of each
 * share and save, and `pick` stands in for the file chooser.
 */
export function createFakeFiles(conditions, { onHandOver, pick }) {
  const written = [];
  return {
    written,
    pick,
    create(name) {
      const file = { name, pieces: [] };
      return {
        append(text) {
          if (conditions.failsFileWrites)
            throw new Error("No space left on device");
          file.pieces.push(text);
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

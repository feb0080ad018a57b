import { File } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import { newId } from "../utils/ids";
import { cacheFolder, readableFile } from "./cache";

function connect(uri) {
  const slash = uri.lastIndexOf("/");
  return openDatabaseAsync(
    uri.slice(slash + 1),
    { useNewConnection: true },
    uri.slice(0, slash),
  );
}

/**
 * `open(file)` reads a file of the app's own, and gives `{ all(sql, values), close() }`. `create()`
 * gives a new database: `run(sql, values)` fills it, `finish()` gives its file, and `discard()` deletes it.
 */
export const createSqlite = () => ({
  async open({ uri }) {
    const database = await connect(uri);
    // The library has no read-only flag.
    await database.execAsync("PRAGMA query_only = 1");
    return {
      all: (sql, values = []) => database.getAllAsync(sql, values),
      close: () => database.closeAsync(),
    };
  },
  async create() {
    const file = new File(cacheFolder(), newId());
    const database = await connect(file.uri);
    let closing;
    const close = () => (closing ??= database.closeAsync());
    return {
      run: (sql, values = []) => database.runAsync(sql, values),
      finish: () => close().then(() => readableFile(file)),
      discard: () => close().then(() => file.exists && file.delete()),
    };
  },
});

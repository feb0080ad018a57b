/** The SQLite service on sql.js, which holds a whole database in memory. `load()` gives that library. */
export function createMemorySqlite(load) {
  let library;
  const newDatabase = async (bytes) =>
    new (await (library ??= load())).Database(bytes);
  return {
    async open(file) {
      const database = await newDatabase(await file.read(0, file.size));
      return {
        async all(sql, values) {
          const [{ columns, values: rows = [] } = {}] = database.exec(
            sql,
            values,
          );
          return rows.map((row) =>
            Object.fromEntries(
              columns.map((name, index) => [name, row[index]]),
            ),
          );
        },
        close: async () => database.close(),
      };
    },
    async create() {
      const database = await newDatabase();
      return {
        run: async (sql, values) => void database.run(sql, values),
        async finish() {
          const bytes = database.export();
          return {
            size: bytes.length,
            read: async (offset, length) =>
              bytes.slice(offset, offset + length),
          };
        },
        discard: async () => database.close(),
      };
    },
  };
}

import { stampedFileName } from "./fileNames";

function* pieces(storage) {
  const keys = storage.keys();
  yield ['{"groundnote":"raw","entries":[', 0];
  for (const [index, key] of keys.entries()) {
    let entry;
    try {
      entry = { key, text: storage.get(key) };
    } catch (error) {
      entry = { key, error: String(error) };
    }
    yield [
      `${index ? "," : ""}\n${JSON.stringify(entry)}`,
      index / keys.length,
    ];
  }
  yield ["\n]}\n", 1];
}

/** Every stored text as it is, damaged or not, for mending on a computer. */
export const rawDataFile = (storage) => ({
  name: stampedFileName("groundnote raw data", "json"),
  pieces: pieces(storage),
});

import { FORMAT_1_FILES } from "./format1Store";
import { hasCopies, openCopies } from "./ledger";
import { volumeName } from "./volumes";

/** Writes every stored text as it is, damaged or not, for mending on a computer. */
export async function writeRawData(storage, append, progress) {
  const names = ["index", FORMAT_1_FILES].filter((name) =>
    hasCopies(storage, name),
  );
  for (let number = 1; hasCopies(storage, volumeName(number)); number++)
    names.push(volumeName(number));

  let separator = "";
  append('{"groundnote":"raw","entries":[');
  for (const [index, file] of names.entries()) {
    const copies = openCopies(storage, file);
    for (const key of new Set(copies.flatMap((copy) => copy.keys()))) {
      const entries = copies.map((copy) => {
        try {
          return JSON.stringify({ file, key, text: copy.get(key) });
        } catch (error) {
          return JSON.stringify({ file, key, error: String(error) });
        }
      });
      append(`${separator}\n${[...new Set(entries)].join(",\n")}`);
      separator = ",";
      await progress(index / names.length);
    }
  }
  append("\n]}\n");
}

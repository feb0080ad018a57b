import { checkedType } from "../catalog/typeSchema";
import { stampedFileName } from "./fileNames";
import { fileHeading, parseOwnFile } from "./ownFiles";
import { readText } from "./textFiles";

const MAX_MB = 1;

export const typeFile = (type) => ({
  name: stampedFileName(`${type.name} type`, "json"),
  pieces: [
    [
      JSON.stringify(
        {
          ...fileHeading("type"),
          type: { ...type, retired: undefined, sharedAs: undefined },
        },
        null,
        1,
      ),
      1,
    ],
  ],
});

export async function readTypeFile(file) {
  const { type } = parseOwnFile(
    "type",
    await readText(file, MAX_MB),
    file.name,
  );
  return checkedType(type, file.name);
}

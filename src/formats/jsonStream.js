import { parseJson } from "../utils/text";
import { UserError } from "../utils/UserError";
import { textsOf } from "./streams";

const TO_NEXT_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*/y;
const MAX_HELD_CHARACTERS = 16e6;

/**
 * Streams a JSON object's array `member`, yielding `{ items }` for each run of it and
 * last `{ rest }`, the object with that array empty. This only finds where items end and
 * leaves parsing to JSON.parse, which without a JIT is 18 times faster than a parser in JavaScript.
 */
export async function* streamJsonArray(
  file,
  member,
  progress,
  prepare = String,
) {
  const opening = new RegExp(`"${member}"\\s*:\\s*\\[$`);
  let [buffer, rest] = ["", ""];
  let [at, depth, itemsEnd] = [0, 0, 0];
  let isInside = false;

  function parse(text) {
    const json = parseJson(text);
    if (json === undefined) throw new UserError("notJson", { name: file.name });
    return json;
  }

  function cut(length) {
    const text = buffer.slice(0, length);
    buffer = buffer.slice(length);
    at -= length;
    itemsEnd = 0;
    return text;
  }

  const cutItems = (length) => ({
    items: parse(`[${prepare(cut(length)).replace(/^\s*,/, "")}]`),
  });

  for await (const text of textsOf(file, progress)) {
    buffer += text;
    for (;;) {
      TO_NEXT_BRACKET.lastIndex = at;
      TO_NEXT_BRACKET.test(buffer);
      at = TO_NEXT_BRACKET.lastIndex;
      const bracket = buffer[at];
      // A quote here opens a string that ends in a later chunk.
      if (bracket === undefined || bracket === '"') break;
      at++;
      depth += bracket === "{" || bracket === "[" ? 1 : -1;
      if (isInside) {
        if (depth === 2) itemsEnd = at;
        isInside = depth > 1;
        if (!isInside) yield cutItems(at - 1);
      } else if (
        depth === 2 &&
        opening.test(buffer.slice(Math.max(at - 200, 0), at))
      ) {
        rest += cut(at);
        isInside = true;
      }
    }
    if (itemsEnd > 0) yield cutItems(itemsEnd);
    if (rest.length + buffer.length > MAX_HELD_CHARACTERS)
      throw new UserError("notGeojson", { name: file.name });
  }
  yield { rest: parse(prepare(rest + buffer)) };
}

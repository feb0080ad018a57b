import { UserError } from "../utils/UserError";

// saxen would cut a character beyond U+FFFF, such as an emoji, to its low half.
const LONG_REFERENCE = /&#(x[0-9a-f]{5}|\d{5,6});/gi;

const localName = (name) => name.slice(name.indexOf(":") + 1);

/**
 * Parses XML from `texts`, and yields after each piece. `open(name, attribute)` is called for each
 * element, with `attribute(name)` to read one, and `close(name, text)` with its own text. Elements' prefixes are left off.
 */
export async function* streamXml(texts, fileName, { open, close }) {
  const { Parser, decode: decodeEntities } = require("saxen");
  const decoded = (text) =>
    text.includes("&")
      ? decodeEntities(
          text.replace(LONG_REFERENCE, (_, code) =>
            String.fromCodePoint(Number(`0${code}`)),
          ),
        )
      : text;
  const parser = new Parser();
  let [text, getAttributes] = [""];
  function attribute(wanted) {
    const value = getAttributes()[wanted];
    return value && decoded(value);
  }

  parser.on("openTag", (name, getter) => {
    text = "";
    getAttributes = getter;
    open?.(localName(name), attribute);
  });
  parser.on("text", (piece) => (text += decoded(piece)));
  parser.on("cdata", (piece) => (text += piece));
  parser.on("closeTag", (name) => {
    close?.(localName(name), text);
    text = "";
  });
  parser.on("error", () => {
    throw new UserError("notXml", { name: fileName });
  });

  for await (const piece of texts) {
    parser.write(piece);
    yield;
  }
  parser.end();
  yield;
}

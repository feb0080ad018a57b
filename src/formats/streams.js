import { UserError } from "../utils/UserError";
import { borrowedUtf8 } from "../utils/utf8";

// A file to read is `{ name, size, read(offset, length) }`. One to write is
// `{ name, write(append, progress) }`. Neither is ever held whole.

const MAX_FILE_BYTES = 4e9;
// Small enough that a phone deals with one in a few frames.
export const CHUNK_BYTES = 32_768;

export function checkSize({ name, size }, limit = MAX_FILE_BYTES) {
  if (size > limit) throw new UserError("fileTooLarge", { name, limit });
}

export async function* chunksOf(
  file,
  progress,
  { start = 0, length = file.size, step = CHUNK_BYTES } = {},
) {
  for (let done = 0; done < length; done += step) {
    await progress(done / length);
    yield await file.read(start + done, Math.min(step, length - done));
  }
}

export async function copyChunks(chunks, append) {
  for await (const bytes of chunks) append(bytes);
}

/** Makes `decodeText(bytes, options)` for a file, in UTF-8 unless the user has picked its `encoding`. */
export function createDecoder({ name, encoding = "utf-8" }) {
  const { TextDecoder } = require("@exodus/bytes/encoding.js");
  const decoder = new TextDecoder(encoding, { fatal: true });
  return (bytes, options) => {
    try {
      return decoder.decode(bytes, options);
    } catch (cause) {
      throw new UserError("wrongEncoding", { name, encoding, cause });
    }
  };
}

export async function* decode(chunks, file) {
  const decodeText = createDecoder(file);
  for await (const bytes of chunks) yield decodeText(bytes, { stream: true });
  yield decodeText();
}

export const viewOf = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export const textsOf = (file, progress) =>
  decode(chunksOf(file, progress), file);

export async function joinTexts(texts) {
  let whole = "";
  for await (const text of texts) whole += text;
  return whole;
}

/** Writes a file through the files service, whole or not at all. Its `append` takes text or bytes. */
export async function writeFile(files, { name, write }, progress) {
  function attempt(step) {
    try {
      return step();
    } catch (cause) {
      throw new UserError("exportFailed", { cause });
    }
  }
  const writer = attempt(() => files.create(name));
  try {
    await write(
      (data) =>
        attempt(() =>
          writer.append(typeof data === "string" ? borrowedUtf8(data) : data),
        ),
      progress,
    );
    return attempt(writer.finish);
  } catch (error) {
    writer.discard();
    throw error;
  }
}

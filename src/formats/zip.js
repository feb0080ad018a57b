import { buf as crc32 } from "crc-32";
import { Deflate, Inflate, strFromU8, Zip } from "fflate";

import { UserError } from "../utils/UserError";
import { CHUNK_BYTES, chunksOf, viewOf } from "./streams";

// fflate reads an archive only whole or from start to end. Its directory is
// read here, so that one entry of a large file can be streamed by itself.
// Its checksum takes five times as long on Hermes as crc-32's.

const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_BYTES = 22;
const MAX_DIRECTORY_BYTES = 16e6;
const STORED = 0;
const DEFLATED = 8;

export const isZip = (bytes) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 8;

function addToChecksum(sums, bytes) {
  sums.size += bytes.length;
  sums.crc = crc32(bytes, sums.crc);
}

async function* entryChunks(
  file,
  { method, crc, packedSize, size, offset },
  progress,
) {
  const damaged = () => new UserError("damagedFile", { name: file.name });
  const header = viewOf(await file.read(offset, 30));
  if (header.byteLength < 30 || ![STORED, DEFLATED].includes(method))
    throw damaged();
  const start =
    offset + 30 + header.getUint16(26, true) + header.getUint16(28, true);

  const pieces = [];
  const inflater =
    method === DEFLATED && new Inflate((bytes) => pieces.push(bytes));
  const found = { size: 0, crc: 0 };
  for await (const bytes of chunksOf(file, progress, {
    start,
    length: packedSize,
    step: inflater ? 4096 : undefined,
  })) {
    try {
      if (inflater) inflater.push(bytes);
      else pieces.push(bytes);
    } catch {
      throw damaged();
    }
    for (const piece of pieces.splice(0)) {
      // A little that is packed may unpack to a lot.
      for (let at = 0; at < piece.length; at += CHUNK_BYTES) {
        const chunk = piece.subarray(at, at + CHUNK_BYTES);
        addToChecksum(found, chunk);
        if (found.size > size) throw damaged();
        await progress(found.size / size);
        yield chunk;
      }
    }
  }
  if (found.size !== size || found.crc !== crc) throw damaged();
}

/** A Map from each entry's path to `{ size, chunks(progress) }`. The size is unpacked, and is held to. */
export async function openZip(file) {
  const incomplete = () => new UserError("incompleteFile", { name: file.name });
  const tailLength = Math.min(file.size, END_BYTES + 0xffff);
  const tail = viewOf(await file.read(file.size - tailLength, tailLength));
  let end = tailLength - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0 || tail.getUint32(end + 12, true) > MAX_DIRECTORY_BYTES)
    throw incomplete();

  const bytes = await file.read(
    tail.getUint32(end + 16, true),
    tail.getUint32(end + 12, true),
  );
  const view = viewOf(bytes);
  const entries = new Map();
  for (let at = 0; at + 46 <= bytes.length;) {
    if (view.getUint32(at, true) !== ENTRY_SIGNATURE) throw incomplete();
    const entry = {
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    const nameEnd = at + 46 + view.getUint16(at + 28, true);
    entries.set(strFromU8(bytes.subarray(at + 46, nameEnd)), {
      size: entry.size,
      chunks: (progress) => entryChunks(file, entry, progress),
    });
    at =
      nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return entries;
}

/** Writes a ZIP. `fill(add)` awaits `add(path, write, options)` for each entry, and `write` is given its own append. */
export async function writeZip(append, fill) {
  const encoder = new TextEncoder();

  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });
  await fill(async (path, write, { compress = true } = {}) => {
    // fflate gives an entry its `ondata`, and reads its sums with the last piece.
    const entry = {
      filename: path,
      compression: compress ? DEFLATED : STORED,
      size: 0,
      crc: 0,
    };
    zip.add(entry);
    const emit = (bytes, isLast) => entry.ondata(null, bytes, isLast);
    const deflater = compress && new Deflate({ level: 1 }, emit);
    function push(bytes, isLast = false) {
      addToChecksum(entry, bytes);
      if (deflater) deflater.push(bytes, isLast);
      else emit(bytes, isLast);
    }
    await write((data) =>
      push(typeof data === "string" ? encoder.encode(data) : data),
    );
    push(new Uint8Array(), true);
  });
  zip.end();
}

const encoder = new TextEncoder();
let bytes = new Uint8Array(0);
let words = new Int32Array(0);

/** How many bytes a text takes as UTF-8. One buffer serves every text, since making one costs more than filling it. */
export function utf8Length(text) {
  if (bytes.length < 3 * text.length + 4) {
    words = new Int32Array(text.length + 1);
    bytes = new Uint8Array(words.buffer);
  }
  return encoder.encodeInto(text, bytes).written;
}

/** Those bytes, which hold only until the next call of anything here. */
export function borrowedUtf8(text) {
  const length = utf8Length(text);
  return bytes.subarray(0, length);
}

function mixWords(from, count) {
  const { imul } = Math;
  const prime = 0x9e3779b1 | 0;
  let hash = 0;
  for (let at = 0; at < count; at++) {
    hash = imul(hash ^ from[at], prime);
    hash ^= hash >>> 15;
  }
  return hash;
}

/** A 32-bit hash of those bytes. It takes four at a step, for speed. */
export function utf8Hash(text) {
  const length = utf8Length(text);
  bytes[length] = bytes[length + 1] = bytes[length + 2] = 0;
  return mixWords(words, (length + 3) >> 2);
}

import uuid from "react-native-uuid";

import { hashOf } from "./text";

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;

export const newId = () => uuid.v4();

export const isId = (text) => typeof text === "string" && UUID.test(text);

const HEX = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, "0"),
);

/** A version 8 UUID that is the same wherever these four 32-bit numbers are. */
export function derivedId(w, x, y, z) {
  const a = Math.imul(w ^ (y >>> 7), 0x9e3779b1) ^ x;
  const b = Math.imul(x ^ (a >>> 15), 0x85ebca6b) ^ y;
  const c = Math.imul(y ^ (b >>> 13), 0xc2b2ae35) ^ z;
  // Joined, since an engine would keep a sum of so many texts as a tree of them.
  // prettier-ignore
  return [
    HEX[a >>> 24], HEX[(a >> 16) & 255], HEX[(a >> 8) & 255], HEX[a & 255], "-",
    HEX[b >>> 24], HEX[(b >> 16) & 255], "-8000-8000-", HEX[(b >> 8) & 255], HEX[b & 255],
    HEX[c >>> 24], HEX[(c >> 16) & 255], HEX[(c >> 8) & 255], HEX[c & 255],
  ].join("");
}

export const idFromText = (text) =>
  derivedId(hashOf(text), hashOf(`#${text}`), text.length, 0);

import { weakMemo } from "./memo";

const NOT_ASCII = /[^ -~]/;
// Letters whose accent is part of the glyph, so Unicode does not split it off.
const BARE = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};

/** Lower case and without accents, for matching. */
export function fold(text) {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .replace(
      /[\u0300-\u036f\u064b-\u0652]|[øłđıßæœς]/g,
      (mark) => BARE[mark] ?? "",
    );
}

/** Folded, with only letters and digits left: "Trunk Diameter (cm)" is "trunkdiametercm". */
export const squash = (text) => fold(text).replace(/[^\p{L}\p{N}]/gu, "");

/** The runs of letters and digits, in any script. */
export const wordsOf = (text) =>
  text.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];

/** A column's name as folded words: "treeHeight_ft2" is tree, height, ft, 2. */
export const headerWords = (header) =>
  fold(header.replace(/([a-z])([A-Z])/g, "$1 $2")).match(
    /\p{N}+|[\p{L}\p{M}]+/gu,
  ) ?? [];

/** Counts an emoji or a rare Chinese character once, where `length` counts it twice. */
export const isLongerThan = (text, limit) =>
  text.length > limit && [...text].length > limit;

export const withUnixLines = (text) =>
  text.includes("\r")
    ? text.replaceAll("\r\n", "\n").replaceAll("\r", "\n")
    : text;

const lastNumbers = weakMemo(() => new Map());

/** Numbers `wanted` until it is free in any letter case, and adds it to `taken`, a lower-case set. */
export function claimName(wanted, taken, joiner = "") {
  let name = wanted;
  let number = lastNumbers(taken).get(wanted.toLowerCase()) ?? 1;
  while (taken.has(name.toLowerCase()) || name in Object.prototype)
    name = `${wanted}${joiner}${++number}`;
  lastNumbers(taken).set(wanted.toLowerCase(), number);
  taken.add(name.toLowerCase());
  return name;
}

/** FNV-1a, in 32 bits. */
export function hashOf(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash >>> 0;
}

/** JSON's value, or undefined where the text is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isObject = (value) =>
  typeof value === "object" && value !== null && !Array.isArray(value);

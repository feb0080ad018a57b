// Hemispheres as files write them. "O" is east in German and Dutch, and west
// in Spanish, French, Portuguese and Italian, so only the user can say which.

const WORDS = {
  N: ["n", "north", "northern", "nord", "norte"],
  S: ["s", "south", "southern", "sud", "süd", "sul", "sur"],
  E: ["e", "east", "eastern", "est", "este", "l", "leste", "ost"],
  W: ["w", "west", "western", "oeste", "ouest", "ovest"],
  O: ["o"],
};

const LETTERS = new Map(
  Object.entries(WORDS).flatMap(([letter, words]) =>
    words.map((word) => [word, letter]),
  ),
);

export const AXIS_OF = { N: "lat", S: "lat", E: "lon", W: "lon", O: "lon" };

/** "N", "S", "E", "W" or "O" for a word that names a hemisphere. With an `axis`, only one of its own, also from "SW". */
export function letterFor(word = "", axis) {
  const own =
    axis && /^[NS][EW]$/.test(word) ? word[axis === "lat" ? 0 : 1] : word;
  const letter = LETTERS.get(own.toLowerCase().replace(/\.$/, ""));
  return !axis || AXIS_OF[letter] === axis ? letter : undefined;
}

/** A position with each hemisphere as its capital letter. */
export const withLetters = (text) =>
  text
    // A small "s" after "d" and "m" is seconds, not south.
    .replace(/(\d)d\s*([\d.,]+)m(?:\s*([\d.,]+)s)?/g, "$1°$2'$3")
    .replace(/[a-zü]+(\.(?!\d))?/gi, (word) => letterFor(word) ?? word);

const LETTER_O = /(?<![A-Za-z])O(?![A-Za-z])/;

/** A quick test that rules most texts out as positions: they have a long word, or letters and no digit. */
export const isPlainlyWords = (text) =>
  /[a-z]{6}/i.test(text) || (!/\d/.test(text) && /[a-z]/i.test(text));

export const hasLetterO = (cell = "") =>
  /o/i.test(cell) && !isPlainlyWords(cell) && LETTER_O.test(withLetters(cell));

/** A position with any "O" as east. Its true sign comes later. */
export const withOAsEast = (cell) =>
  hasLetterO(cell) ? withLetters(cell).replace(LETTER_O, "E") : cell;

/** "lat" or "lon", if a coordinate's letter says which it is. */
export const axisOf = (text) =>
  AXIS_OF[/^[NSEW]|[NSEW]$/.exec(withLetters(text).trim())?.[0]];

import { i18n } from "@lingui/core";

import { plainNumber, rounded } from "../utils/numbers";

// Numbers as screens show them. Files use plainNumber.

let mark;
const decimalMark = () => (mark ??= i18n.number(1.5).includes(",") ? "," : ".");

export const shownNumber = (value) =>
  plainNumber(value).replace(".", decimalMark());

/** A typed number as English would have it, where it is "1,500" that could mean two things. */
export const inEnglishMarks = (text) =>
  decimalMark() === "."
    ? text
    : text.replace(/[.,]/g, (sign) => (sign === "." ? "," : "."));

export const grouped = (count) =>
  count < 1000 ? String(count) : i18n.number(count);

export const metres = (length) =>
  `${shownNumber(rounded(length, length < 100 ? 1 : 0))} m`;

export const metresOrKm = (length) =>
  length < 1000
    ? `${Math.round(length)} m`
    : `${shownNumber(rounded(length / 1000, 1))} km`;

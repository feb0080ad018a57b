import { i18n } from "@lingui/core";

import { plainNumber, rounded } from "../utils/numbers";
import { LANGUAGES } from "./languages";

// Numbers as screens show them. Files use plainNumber.

export const shownNumber = (value) =>
  plainNumber(value).replace(".", LANGUAGES[i18n.locale].decimalMark);

export const grouped = (count) =>
  count < 1000 ? String(count) : i18n.number(count);

export const metres = (length) =>
  `${shownNumber(rounded(length, length < 100 ? 1 : 0))} m`;

export const metresOrKm = (length) =>
  length < 1000
    ? `${Math.round(length)} m`
    : `${shownNumber(rounded(length / 1000, 1))} km`;

import { t } from "@lingui/core/macro";
import { object } from "yup";

import { isId } from "../utils/ids";
import { weakMemo } from "../utils/memo";
import { headerWords, squash } from "../utils/text";
import { isIso, NEVER, utcNow } from "../utils/time";
import { fieldRule } from "./entryRules";
import { FIELD_KINDS } from "./fieldKinds";
import { isValidOutline } from "./outline";

export const SURVEY_NAME = {
  label: t`Name`,
  kind: "text",
  required: true,
  maxLength: 80,
};

export const surveySchema = object({ name: fieldRule(SURVEY_NAME) });

/** What a column kept from a file holds. Its cells are always stored as the file's text. */
const HEADING_KINDS = ["text", "integer", "real", "boolean", "json"];

const ID =
  /(^| )(id|uuid|guid|globalid|code|codigo|tag|ref|nr|no|number|nummer|numero|identificador)$|^id /;
// These are numbered afresh with each export.
const ROW_NUMBER =
  /^(fid|objectid|ogcfid|oid|gid|index|row(no|number|id)?)\d*$/;

export const namesId = (header) =>
  ID.test(headerWords(header).join(" ")) &&
  !ROW_NUMBER.test(squash(header)) &&
  !/zip|post|house|phone/i.test(header);

/** The index of the kept column that says what a file's owner calls each thing, or -1. */
export const labelHeading = weakMemo((headings) => {
  const id = headings.findIndex(({ name }) => namesId(name));
  return id >= 0
    ? id
    : headings.findIndex(({ name }) =>
        /^(name|nom|nombre|nome|label|title)$/i.test(name),
      );
});

/** The kind that holds the values of both. */
export function widerKind(a, b) {
  if (!a || !b || a === b) return a ?? b;
  return [a, b].every((kind) => kind === "integer" || kind === "real")
    ? "real"
    : "text";
}

const isText = FIELD_KINDS.text.holds;

export const isValidSurvey = (survey) =>
  isId(survey?.id) &&
  isText(survey.name) &&
  isText(survey.notes ?? "") &&
  isIso(survey.createdAt) &&
  isIso(survey.updatedAt) &&
  Array.isArray(survey.outlines ?? []) &&
  (survey.outlines ?? []).every(isValidOutline) &&
  Array.isArray(survey.headings) &&
  survey.headings.every(
    (heading) => isText(heading?.name) && HEADING_KINDS.includes(heading.kind),
  );

export const newSurvey = (id, name, now) => ({
  id,
  name,
  createdAt: now,
  updatedAt: now,
  headings: [],
});

/** Stands in for a survey whose own entry was lost. A backup brings the true name back. */
export const recoveredSurvey = (id, width) => ({
  ...newSurvey(id, t`Recovered survey`, utcNow()),
  updatedAt: NEVER,
  headings: Array.from({ length: width }, (_, index) => ({
    name: `column_${index + 1}`,
    kind: "text",
  })),
});

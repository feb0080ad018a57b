import { object } from "yup";

import { fieldRule } from "./entryRules";

export const SURVEY_NAME = {
  label: "Name",
  kind: "text",
  required: true,
  maxLength: 80,
};

export const surveySchema = object({ name: fieldRule(SURVEY_NAME) });

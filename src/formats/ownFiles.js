import { Refusal } from "../utils/Refusal";
import { parseJson } from "../utils/text";

// Groundnote's JSON files say what they are and in which version of their format.
const FILE_FORMAT = 1;

const KINDS = new Map([
  [
    "backup",
    {
      noun: "a Groundnote backup",
      advice: "Open it with Restore, in Settings.",
    },
  ],
  [
    "type",
    {
      noun: "a Groundnote observation type",
      advice: "Open it under Observation types, in Settings.",
    },
  ],
]);

export const fileHeading = (kind) => ({
  groundnote: kind,
  format: FILE_FORMAT,
});

/** Points the way when one of our files was opened in the wrong place. */
export function refuseIfOwnFile(json, fileName) {
  const kind = KINDS.get(json?.groundnote);
  if (kind) throw new Refusal(`${fileName} is ${kind.noun}. ${kind.advice}`);
}

export function parseOwnFile(kind, text, fileName) {
  const json = parseJson(text);
  if (json?.groundnote !== kind) refuseIfOwnFile(json, fileName);
  if (json?.groundnote !== kind || !Number.isInteger(json.format)) {
    throw new Refusal(
      `${fileName} is not ${KINDS.get(kind).noun}, or it is incomplete.`,
    );
  }
  if (json.format > FILE_FORMAT) {
    throw new Refusal(
      `${fileName} was made by a newer version of Groundnote. Update the app to open it.`,
    );
  }
  return json;
}

import { readEntry, ruleFrom } from "../../catalog/entryRules";
import { TYPE_LIMITS } from "../../catalog/typeSchema";

/** Why an entry can't be a name or label beside `others`, if it can't. */
export function labelProblem(label, entry, others) {
  const { value, problem } = readEntry(
    { label, kind: "text", required: true, maxLength: TYPE_LIMITS.label },
    entry,
  );
  return (
    problem ??
    (others.some(
      (other) => other.trim().toLowerCase() === value.toLowerCase(),
    ) && { code: "inUse", text: value })
  );
}

export const labelRule = (label, others) =>
  ruleFrom((entry) => labelProblem(label, entry, others));

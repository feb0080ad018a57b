import { rulesOf } from "../catalog/typeRevision";
import { partText } from "./mergeObservation";

// A difference is one question for the user, about one part of an observation or about a
// type, however many files bear on it: `{ key, group, part, survey, options, proposed }`.
// Each option is `{ id, copy, file }`, with no file for this phone's. Choices are option ids by key.

// A group further on here says more of what is at stake, and so names the question.
const GROUP_ORDER = [
  "newer",
  "older",
  "types",
  "both",
  "unsure",
  "relabels",
  "deletedThere",
  "deletedHere",
];

function optionId(copy, part) {
  if (part) return partText(copy, part);
  return copy.fields
    ? JSON.stringify([
        copy.name,
        copy.fields.map((field) => [
          rulesOf(field),
          field.options?.map(rulesOf),
        ]),
      ])
    : String(Boolean(copy.deletedAt));
}

/** The choice that keeps this phone's value ("ours"), or takes the files' ("theirs"). */
export function choiceFor({ options, proposed }, side) {
  if (side === "ours") return options[0].id;
  const fromFiles = options.filter(({ file }) => file);
  return (fromFiles.find(({ id }) => id === proposed) ?? fromFiles.at(-1)).id;
}

/** Gathers an import's differences in `found`, and applies the user's choices to them. */
export function createDifferences(choices) {
  const found = new Map();

  /** Makes the `decide` for one file. `target` is the survey that it is merged into, if any. */
  const deciderFor =
    (file, survey, target) =>
    ({ group, side, part, ours, theirs }) => {
      const key = [survey?.id, ours.id, part].join("/");
      if (!group && !found.has(key) && !(key in choices)) return side;
      const ids = {
        ours: optionId(ours, part),
        theirs: optionId(theirs, part),
      };
      if (!found.has(key))
        found.set(key, { key, group, part, survey, options: [] });
      const difference = found.get(key);
      function offer(copy, from, id = optionId(copy, part)) {
        if (!difference.options.some((option) => option.id === id))
          difference.options.push({ id, copy, file: from });
      }

      if (difference.options.length === 0) {
        const original = target ? target.original(ours.id) : ours;
        if (original && !(part && original.deletedAt)) offer(original);
        offer(ours, target?.writerOf(ours.id), ids.ours);
      }
      offer(theirs, file, ids.theirs);
      if (
        !difference.group?.startsWith("deleted") &&
        GROUP_ORDER.indexOf(group) > GROUP_ORDER.indexOf(difference.group)
      )
        difference.group = group;

      // A type that is kept gains retired fields, and so no longer has its option's id.
      const chosen =
        key in choices
          ? choices[key] === ids.theirs
            ? "theirs"
            : "ours"
          : side;
      if (chosen === "theirs" || !difference.proposed)
        difference.proposed = ids[chosen];
      return chosen;
    };

  return { found, deciderFor };
}

import { createSelector } from "@reduxjs/toolkit";

import { BUILT_IN_TYPES } from "../catalog/builtInTypes";
import { typeFromObservations } from "../catalog/typeRevision";
import { PAGE_SIZE } from "../storage/pages";
import { groupBy } from "../utils/collections";
import { counted } from "../utils/numbers";
import { selectObservationsOfType, selectTally } from "./observationSelectors";

/** What this launch found hurt, with stand-in definitions for any types that were lost. */
export function assessDamage(names, loaded) {
  const known = new Set([
    ...BUILT_IN_TYPES.map((type) => type.key),
    ...Object.keys(loaded.types),
  ]);
  const used = Object.keys(loaded.sessions).flatMap((id) =>
    Object.keys(selectTally(loaded, id).byType),
  );
  const lost = [...new Set(used)].filter((key) => !known.has(key));
  return {
    names: [
      ...names,
      ...lost
        .map((key) => `type/${key}`)
        .filter((name) => !names.includes(name)),
    ],
    rebuiltTypes: Object.fromEntries(
      lost.map((key) => [
        key,
        typeFromObservations(key, selectObservationsOfType(loaded, key)),
      ]),
    ),
  };
}

function describe(names, sessions) {
  const [kind, id] = names[0].split("/");
  if (kind === "settings") return "Settings went back to their defaults.";
  if (kind === "type")
    return `The definition of the type "${id}" was lost. Its observations keep their values.`;
  if (kind === "survey")
    return 'A survey\'s name and notes were lost. Any observations it had are under "Recovered survey".';
  if (kind !== "page" || !sessions[id]) return [];
  return `Up to ${counted(new Set(names).size * PAGE_SIZE, "observation")} may be missing from "${sessions[id].name}".`;
}

/** `{ lines, signature }`: what is missing, and a text that changes when that does. */
export const selectDamageReport = createSelector(
  [(state) => state.damage.names, (state) => state.sessions],
  (names, sessions) => ({
    lines: [
      ...groupBy(names, (name) => name.split("/", 2).join()).values(),
    ].flatMap((alike) => describe(alike, sessions)),
    signature: names.join(),
  }),
);

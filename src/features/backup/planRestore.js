import { BUILT_IN_TYPES } from "../../catalog/builtInTypes";
import { buildObservation } from "../../catalog/observation";
import {
  hasSameFields,
  meaningClash,
  reviseType,
  usageIn,
  withUniqueName,
} from "../../catalog/typeRevision";
import { damagedBackup, isWholeObservation } from "../../formats/readBackup";
import {
  selectObservation,
  selectObservationsOfType,
} from "../../redux/observationSelectors";
import { selectSession } from "../../redux/sessionsSlice";
import { selectChangedSettings } from "../../redux/settingsSlice";
import { selectTypes } from "../../redux/typesSlice";

const wins = (incoming, stored) =>
  !stored || incoming.updatedAt > (stored.updatedAt ?? "");

/** The types to store, and the new keys of those that can't share a key with this phone's. */
function mergeTypes(backup, state) {
  const local = selectTypes(state);
  const types = [];
  const movedKeys = new Map();
  for (const theirs of backup.types) {
    const ours = local.find(({ key }) => key === theirs.key);
    if (!ours) {
      types.push(theirs);
      continue;
    }
    const usage = usageIn(
      selectObservationsOfType(state, ours.key).concat(
        backup.observations.filter(({ type }) => type === ours.key),
      ),
    );
    if (meaningClash(ours, theirs, usage)) {
      // An earlier restore may have set it beside ours already.
      const twin = local.find(
        (type) => type.sharedAs === theirs.key && hasSameFields(type, theirs),
      );
      const moved =
        twin ?? withUniqueName(theirs, [...local, ...backup.types, ...types]);
      if (!twin) types.push(moved);
      movedKeys.set(theirs.key, moved.key);
    } else if (wins(theirs, ours)) types.push(reviseType(ours, theirs, usage));
    else if (!hasSameFields(ours, theirs))
      types.push(reviseType(theirs, ours, usage));
  }
  return { types, movedKeys };
}

/** What restoring would store: all that is new or later, and never a deletion. Yields its progress. */
export function* planRestore(backup, state) {
  const { observations } = backup;
  const typesByKey = new Map(
    [...BUILT_IN_TYPES, ...backup.types].map((type) => [type.key, type]),
  );
  const sessionIds = new Set(backup.sessions.map(({ id }) => id));
  const counts = { added: 0, updated: 0, kept: 0 };
  const toStore = [];

  for (let index = 0; index < observations.length; index++) {
    if (index % 500 === 0) yield index / observations.length;
    const observation = observations[index];
    if (
      !isWholeObservation(observation, typesByKey) ||
      !sessionIds.has(observation.sessionId)
    ) {
      throw damagedBackup(backup.fileName, `observation ${index + 1}`);
    }
    const stored = selectObservation(
      state,
      observation.sessionId,
      observation.id,
    );
    if (wins(observation, stored)) {
      toStore.push(buildObservation(observation));
      counts[stored ? "updated" : "added"]++;
    } else counts.kept++;
  }

  const { types, movedKeys } = mergeTypes(backup, state);
  if (movedKeys.size > 0)
    for (const observation of toStore)
      observation.type = movedKeys.get(observation.type) ?? observation.type;
  const sessions = backup.sessions.filter((session) =>
    wins(session, selectSession(state, session.id)),
  );
  const settings = wins(backup.settings, selectChangedSettings(state))
    ? backup.settings
    : undefined;
  return {
    counts,
    changes: { sessions, observations: toStore, types, settings },
  };
}

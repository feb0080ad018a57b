import { isObject, parseJson } from "../utils/text";

const PREFIX = "draft/";

/**
 * Half-filled forms, one for each survey, kept apart from the observations. A fault
 * here never stops a capture. `isOpen(sessionId, draft)` says whether a stored
 * draft still has a survey and is still unsaved.
 */
export function openDrafts(storage, isOpen) {
  const drafts = new Map();
  const unwritten = new Set();

  function flush() {
    try {
      for (const sessionId of unwritten) {
        if (drafts.has(sessionId)) {
          // Also keeps MMKV from rewriting its file in place, as it does for a lone key.
          if (!storage.get("format")) storage.set("format", "1");
          storage.set(
            PREFIX + sessionId,
            JSON.stringify(drafts.get(sessionId)),
          );
        } else storage.remove(PREFIX + sessionId);
        unwritten.delete(sessionId);
      }
    } catch {
      // Tried again at the next change.
    }
  }

  try {
    for (const key of storage
      .keys()
      .filter((name) => name.startsWith(PREFIX))) {
      const sessionId = key.slice(PREFIX.length);
      const draft = parseJson(storage.get(key));
      if (isObject(draft?.values) && isOpen(sessionId, draft))
        drafts.set(sessionId, draft);
      else unwritten.add(sessionId);
    }
  } catch {
    // Drafts that can't be read stay where they are for the next launch.
  }
  flush();

  return {
    get: (sessionId) => drafts.get(sessionId),
    keep(sessionId, draft) {
      drafts.set(sessionId, draft);
      unwritten.add(sessionId);
      flush();
    },
    drop(sessionId) {
      if (drafts.delete(sessionId)) unwritten.add(sessionId);
      flush();
    },
    flush,
  };
}

import { isObject, parseJson } from "../utils/text";

const PREFIX = "draft/";

/**
 * Half-filled forms, one for each survey, kept apart from the observations. A fault
 * here never stops a capture. `isOpen(surveyId, draft)` says whether a stored
 * draft still has a survey and is still unsaved.
 */
export function openDrafts(storage, isOpen) {
  const drafts = new Map();
  const unwritten = new Set();

  function flush() {
    try {
      for (const surveyId of unwritten) {
        if (drafts.has(surveyId)) {
          // Also keeps MMKV from rewriting its file in place, as it does for a lone key.
          if (!storage.get("format")) storage.set("format", "1");
          storage.set(PREFIX + surveyId, JSON.stringify(drafts.get(surveyId)));
        } else storage.remove(PREFIX + surveyId);
        unwritten.delete(surveyId);
      }
    } catch {
      // Tried again at the next change.
    }
  }

  try {
    for (const key of storage
      .keys()
      .filter((name) => name.startsWith(PREFIX))) {
      const surveyId = key.slice(PREFIX.length);
      const draft = parseJson(storage.get(key));
      if (isObject(draft?.values) && isOpen(surveyId, draft))
        drafts.set(surveyId, draft);
      else unwritten.add(surveyId);
    }
  } catch {
    // Drafts that can't be read stay where they are for the next launch.
  }
  flush();

  return {
    get(surveyId) {
      const draft = drafts.get(surveyId);
      return draft && isOpen(surveyId, draft) ? draft : undefined;
    },
    keep(surveyId, draft) {
      drafts.set(surveyId, draft);
      unwritten.add(surveyId);
      flush();
    },
    drop(surveyId) {
      if (drafts.delete(surveyId)) unwritten.add(surveyId);
      flush();
    },
    flush,
  };
}

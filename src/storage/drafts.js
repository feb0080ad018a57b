import { FORMAT } from "../catalog/migrations";
import { createSignal } from "../utils/signal";
import { isObject, parseJson } from "../utils/text";

const PREFIX = "draft/";

/**
 * Half-filled forms by key, kept apart from the observations. A fault here never stops
 * a capture. `isWanted(key, draft)` says whether a draft is unsaved and still belongs to something.
 */
export function openDrafts(storage, isWanted) {
  const drafts = new Map();
  const unwritten = new Set();

  const changes = createSignal(0);

  function flush() {
    try {
      for (const key of unwritten) {
        if (drafts.has(key)) {
          // Also keeps MMKV from rewriting its file in place, as it does for a lone key.
          if (!storage.get("format")) storage.set("format", String(FORMAT));
          storage.set(PREFIX + key, JSON.stringify(drafts.get(key)));
        } else storage.remove(PREFIX + key);
        unwritten.delete(key);
      }
    } catch {
      // Tried again at the next change, and on leaving or returning to a screen or the app.
    }
  }

  try {
    for (const name of storage
      .keys()
      .filter((each) => each.startsWith(PREFIX))) {
      const key = name.slice(PREFIX.length);
      const draft = parseJson(storage.get(name));
      if (isObject(draft?.values) && isWanted(key, draft))
        drafts.set(key, draft);
      else unwritten.add(key);
    }
  } catch {
    // Drafts that can't be read stay where they are for the next launch.
  }
  flush();

  const get = (key) =>
    drafts.has(key) && isWanted(key, drafts.get(key))
      ? drafts.get(key)
      : undefined;

  return {
    get,
    /** With any older version that is still on disk, since a kill would bring that back. */
    all() {
      for (const key of drafts.keys())
        if (!get(key) && drafts.delete(key)) unwritten.add(key);
      flush();
      return [
        ...drafts.values(),
        ...[...unwritten].flatMap(
          (key) => parseJson(storage.get(PREFIX + key)) ?? [],
        ),
      ];
    },
    /** The rest of the first key that begins so. */
    find: (prefix) =>
      [...drafts.keys()]
        .find((key) => key.startsWith(prefix) && get(key))
        ?.slice(prefix.length),
    keep(key, draft) {
      drafts.set(key, draft);
      unwritten.add(key);
      flush();
    },
    drop(key) {
      if (drafts.delete(key)) unwritten.add(key);
      flush();
      changes.set(changes.get() + 1);
    },
    subscribe: changes.subscribe,
    flush,
  };
}

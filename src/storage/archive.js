import { utcNow } from "../utils/time";
import { openLedger } from "./ledger";
import { forEachChange, forEachChangedPage, pagesOf, withPages } from "./pages";
import { isSound, salvage } from "./soundness";

// Older than any real change, so that restoring a backup brings the true name back.
const NEVER = new Date(0).toISOString();

function assemble(documents) {
  const state = {
    sessions: {},
    observations: {},
    types: {},
    settings: documents.get("settings") ?? {},
  };
  const pageCounts = new Map();
  const expectPages = (id, count) =>
    pageCounts.set(id, Math.max(pageCounts.get(id) ?? 0, count));

  for (const [name, data] of documents) {
    const [kind, id, number] = name.split("/");
    if (kind === "type") state.types[id] = data;
    if (kind === "page") expectPages(id, Number(number) + 1);
    if (kind === "survey") {
      state.sessions[id] = data.session;
      expectPages(id, data.pages);
    }
  }

  const missing = [];
  for (const [id, length] of pageCounts) {
    const names = Array.from({ length }, (_, number) => `page/${id}/${number}`);
    missing.push(
      ...[`survey/${id}`, ...names].filter((name) => !documents.has(name)),
    );
    state.sessions[id] ??= {
      id,
      name: "Recovered survey",
      notes: null,
      createdAt: utcNow(),
      updatedAt: NEVER,
    };
    state.observations = withPages(
      state.observations,
      id,
      names.map((name) => documents.get(name) ?? {}),
    );
  }
  return { state, missing };
}

function changesBetween(before, after) {
  const changes = [];
  const surveys = new Set();
  if (before.settings !== after.settings)
    changes.push(["settings", after.settings]);
  forEachChange(before.types, after.types, (key, _, type) =>
    changes.push([`type/${key}`, type ?? null]),
  );
  forEachChange(before.sessions, after.sessions, (id) => surveys.add(id));
  forEachChangedPage(
    before.observations,
    after.observations,
    (id, number, old, page) => {
      changes.push([`page/${id}/${number}`, page ?? null]);
      if (!old) surveys.add(id);
    },
  );
  for (const id of surveys) {
    const session = after.sessions[id];
    // The count of pages is how a lost page is noticed.
    changes.push([
      `survey/${id}`,
      session
        ? { session, pages: pagesOf(after.observations, id).length }
        : null,
    ]);
  }
  return changes;
}

/**
 * Loads the app's state, or throws having written nothing. `save(state)` writes
 * what differs from `saved()`. `damaged` names the documents that were hurt or lost.
 */
export function openArchive(storage) {
  const { documents, damaged, write } = openLedger(storage, {
    isSound,
    salvage,
  });
  const { state, missing } = assemble(documents);
  storage.heal?.();
  let saved = state;
  return {
    damaged: [
      ...damaged,
      ...missing.filter((name) => !damaged.includes(name)),
    ].sort(),
    saved: () => saved,
    save(next) {
      write(changesBetween(saved, next));
      // redux-persist goes on changing the object that it hands over.
      saved = { ...next };
    },
  };
}

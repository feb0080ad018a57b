import { EMPTY_TALLY } from "../catalog/tally";
import { forEachChange } from "../utils/collections";
import { UserError } from "../utils/UserError";
import { openCopies, openLedger } from "./ledger";
import { openLoosePhotos } from "./loosePhotos";
import { pageOf } from "./pages";
import { readIndex } from "./readIndex";
import { recover } from "./recovery";
import { createVolumes, NO_CONTENTS } from "./volumes";

/** Makes a failed write an error that the user can be told about. */
export function reportingFailures(storage) {
  const reporting = (write) => (key, text) => {
    try {
      write(key, text);
    } catch (cause) {
      throw new UserError("storageFailed", { cause });
    }
  };
  return {
    exists: storage.exists,
    open(name) {
      const copy = storage.open(name);
      return {
        ...copy,
        set: reporting(copy.set),
        remove: reporting(copy.remove),
      };
    },
  };
}

export const tallyIn = ({ tallies, open }, surveyId) =>
  (open?.surveyId === surveyId ? open.tally : tallies[surveyId]) ?? EMPTY_TALLY;

/**
 * The app's state in storage. Opening reads the index, and throws having written
 * nothing if it can't. `save(state)` writes what has changed, whole or not at all.
 */
export async function openArchive(device, progress) {
  const storage = reportingFailures(device);
  const index = openLedger(openCopies(storage, "index"));
  const { stored, contents, ...found } = readIndex(index);
  const volumes = createVolumes(storage, contents);
  const { state, abandoned } = await recover(
    { storage, volumes, contents, trash: found.trash },
    stored,
    found.broken,
    progress,
  );
  if (
    found.broken.length > 0 &&
    found.broken.length === index.names().length &&
    [...contents.values()].every(({ tally }) => tally.total === 0)
  )
    throw new UserError("unreadableStore");

  index.tryCleanup();
  abandoned.forEach(volumes.clear);

  let saved = stored;
  let { broken } = found;
  // The files of deleted surveys are listed until they are empty, or launch would recover them.
  let listedTrash = found.trash;
  let trash = listedTrash.filter((name) => !volumes.clear(name));
  let ahead = null;
  // The pages in memory that are as they are in storage.
  const storedPages = new WeakSet();

  function changedDocuments(next, staging) {
    if (!staging.isCurrent()) throw new UserError("changedMeanwhile");
    const documents = new Map(broken.map((name) => [name, undefined]));
    const surveyIds = new Set(staging.surveyIds());
    for (const name of ["settings", "phone", "damage"])
      if (next[name] !== saved[name]) documents.set(name, next[name]);
    forEachChange(saved.types, next.types, (key, type) =>
      documents.set(`type/${key}`, type),
    );
    forEachChange(saved.surveys, next.surveys, (id, survey) => {
      documents.set(`session/${id}`, survey);
      surveyIds.add(id);
    });
    const checkTally = (id) => {
      if (tallyIn(next.observations, id) !== tallyIn(saved.observations, id))
        surveyIds.add(id);
    };
    forEachChange(
      saved.observations.tallies,
      next.observations.tallies,
      checkTally,
    );
    if (next.observations.open) checkTally(next.observations.open.surveyId);

    const nextContents = [...surveyIds].map((id) => [
      id,
      next.surveys[id] && {
        ...staging.contentsOf(id),
        tally: tallyIn(next.observations, id),
      },
    ]);
    for (const [id, value] of nextContents)
      documents.set(`contents/${id}`, value);
    return { documents, nextContents };
  }

  function writeOpenPages(open, staging) {
    const before =
      saved.observations.open?.surveyId === open?.surveyId
        ? saved.observations.open?.pages
        : [];
    const written = [];
    if (open?.pages === before) return written;
    open?.pages.forEach((page, number) => {
      if (page === before[number] || !page || storedPages.has(page)) return;
      staging.writePage(open.surveyId, number, Object.values(page));
      written.push(page);
    });
    return written;
  }

  /** `oldFiles` are emptied once the change is stored. */
  function save(next, oldFiles = []) {
    const isAhead = Boolean(ahead);
    const staging = ahead ?? volumes.stage();
    // The save that follows a rollback must not take them in.
    ahead = null;
    let transaction;
    try {
      const written = writeOpenPages(next.observations.open, staging);
      const { documents, nextContents } = changedDocuments(next, staging);
      if (documents.size > 0) {
        const nextTrash = [
          ...trash,
          ...oldFiles,
          ...nextContents.flatMap(
            ([id, value]) => (!value && contents.get(id)?.volume) || [],
          ),
        ];
        if (nextTrash.length + listedTrash.length > 0)
          documents.set("trash", nextTrash);
        transaction = index.begin();
        documents.forEach((value, name) =>
          transaction.set(name, JSON.stringify(value)),
        );
        transaction.commit();

        staging.confirm();
        for (const [id, value] of nextContents)
          if (value) contents.set(id, value);
          else contents.delete(id);
        for (const page of written) storedPages.add(page);
        broken = [];
        listedTrash = nextTrash;
        trash = nextTrash.filter((name) => !volumes.clear(name));
      }
      // redux-persist goes on changing the object that it hands over.
      saved = { ...next };
    } catch (error) {
      transaction?.discard();
      if (!isAhead) staging.discard();
      throw error;
    }
  }

  return {
    state,
    save,
    stage: volumes.stage,
    loosePhotos: openLoosePhotos(storage),
    /** Runs `change`, whose save takes in the staged pages. If it fails, they can be tried again. */
    saveWith(staging, change) {
      ahead = staging;
      try {
        change();
      } finally {
        ahead = null;
      }
    },
    wasTrash: (name) => found.trash.includes(name),
    contentsOf: (surveyId) => contents.get(surveyId) ?? NO_CONTENTS,
    readPage: volumes.readPage,
    readPlaces: volumes.readPlaces,
    /** A page for the open survey. One that was salvaged counts as changed, and so is written again. */
    loadPage(surveyId, number, typesByKey) {
      const { entries, isDamaged } = volumes.readPage(
        surveyId,
        number,
        typesByKey,
      );
      const page = pageOf(entries);
      if (!isDamaged) storedPages.add(page);
      return { page, entries };
    },
    /** Brings a survey's two copies level. */
    async repair(surveyId, repairProgress) {
      if (!contents.get(surveyId)?.volume) return;
      while (volumes.ledgerOf(contents.get(surveyId)).tryCleanup(16))
        await repairProgress(1);
    },
  };
}

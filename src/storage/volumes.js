import { isValidSurvey, newSurvey } from "../catalog/survey";
import { EMPTY_TALLY } from "../catalog/tally";
import { isObject, parseJson } from "../utils/text";
import { NEVER } from "../utils/time";
import { utf8Length } from "../utils/utf8";
import { openCopies, openLedger } from "./ledger";
import { areValidMarks, marksWith } from "./newestPages";
import { pageText, parsePage, salvagePage } from "./pageText";
import { parsePlaceLines } from "./placeIndex";

// Each survey's pages are in a ledger of their own, its volume. MMKV reads and checks
// a whole file when it opens one, so launch must not open these. A survey's `contents`,
// `{ volume, commit, pageCount, bytes, tally, newest, placeParts }`, is kept in the index and vouches for them.

export const volumeName = (number) => `survey${number}`;

export const isValidContents = (contents) =>
  Number.isInteger(contents?.pageCount) &&
  Number.isInteger(contents.bytes) &&
  Number.isInteger(contents.tally?.total) &&
  isObject(contents.tally.byType) &&
  areValidMarks(contents.newest ?? [], contents.pageCount) &&
  (contents.pageCount === 0 ||
    (/^survey\d+$/.test(contents.volume) && /^\d+\./.test(contents.commit)));

export const NO_CONTENTS = { pageCount: 0, bytes: 0, tally: EMPTY_TALLY };

const clearCopies = (storage, name) =>
  openCopies(storage, name).forEach((copy) => copy.clear());

/** `contents` is a Map by survey id, which the caller keeps up to date. */
export function createVolumes(storage, contents) {
  const ledgers = new Map();
  const reserved = new Set();

  function ledgerOf({ volume, commit }) {
    if (!ledgers.has(volume))
      ledgers.set(volume, openLedger(openCopies(storage, volume), commit));
    return ledgers.get(volume);
  }

  /** Empties a volume, and says whether that worked. */
  function clear(volume) {
    ledgers.delete(volume);
    reserved.add(volume);
    try {
      clearCopies(storage, volume);
      reserved.delete(volume);
      return true;
    } catch {
      return false;
    }
  }

  function reserve() {
    const used = new Set([...contents.values()].map(({ volume }) => volume));
    for (let number = 1; ; number++) {
      const volume = volumeName(number);
      if (used.has(volume) || reserved.has(volume)) continue;
      if (openCopies(storage, volume).some((copy) => copy.keys().length > 0))
        continue;
      reserved.add(volume);
      return volume;
    }
  }

  /** `{ entries, text, isDamaged }` for one page. */
  function readPage(surveyId, number, typesByKey) {
    const {
      value,
      text = "",
      texts = [],
    } = ledgerOf(contents.get(surveyId)).read(`page/${number}`, (stored) =>
      parsePage(stored, typesByKey),
    );
    return {
      entries: value ?? salvagePage(texts, typesByKey),
      text,
      isDamaged: !value,
    };
  }

  const readPlaces = (surveyId, number) =>
    ledgerOf(contents.get(surveyId)).read(`places/${number}`, parsePlaceLines)
      .value;

  /** A volume's own note of its survey's `id` and `headings`, in case the index loses them. */
  const readSurvey = (found) =>
    ledgerOf(found).read("session", (text) => {
      const note = parseJson(text);
      return isValidSurvey({ ...newSurvey(null, "", NEVER), ...note })
        ? note
        : undefined;
    }).value;

  /** Pages written ahead of a change, which count only once the index has their `contents`. */
  function stage() {
    const staged = new Map();

    function begin(surveyId) {
      const old = contents.get(surveyId) ?? NO_CONTENTS;
      const change = {
        contents: old.volume
          ? { ...old }
          : { ...old, volume: reserve(), newest: [] },
        isNew: !old.volume,
      };
      staged.set(surveyId, change);
      change.transaction = ledgerOf(change.contents).begin();
      change.contents.commit = change.transaction.id;
      if (change.isNew)
        change.transaction.set("session", JSON.stringify({ id: surveyId }));
      return change;
    }

    /** Gives the survey's staged contents. */
    function write(surveyId, name, text) {
      const change = staged.get(surveyId) ?? begin(surveyId);
      change.contents.bytes +=
        utf8Length(text) - utf8Length(change.transaction.get(name) ?? "");
      change.transaction.set(name, text);
      return change.contents;
    }

    return {
      writePage(surveyId, number, entries) {
        const next = write(surveyId, `page/${number}`, pageText(entries));
        next.pageCount = Math.max(next.pageCount, number + 1);
        next.newest &&= marksWith(next.newest, number, entries);
      },
      writePlaces(surveyId, number, lines) {
        const next = write(surveyId, `places/${number}`, JSON.stringify(lines));
        next.placeParts = number + 1;
      },
      readPage: (surveyId, number) =>
        JSON.parse(staged.get(surveyId).transaction.get(`page/${number}`)),
      writeSurvey({ id, headings }) {
        staged
          .get(id)
          ?.transaction.set("session", JSON.stringify({ id, headings }));
      },
      contentsOf: (surveyId) =>
        staged.get(surveyId)?.contents ?? contents.get(surveyId) ?? NO_CONTENTS,
      /** False once another change to one of its surveys has begun. */
      isCurrent: () =>
        [...staged.values()].every(({ transaction }) =>
          transaction.isCurrent(),
        ),
      surveyIds: () => [...staged.keys()],
      confirm() {
        staged.forEach(({ transaction }) => transaction.confirm());
        staged.clear();
      },
      discard() {
        staged.forEach((change) =>
          change.isNew
            ? clear(change.contents.volume)
            : change.transaction?.discard(),
        );
        staged.clear();
      },
    };
  }

  return { ledgerOf, readPage, readPlaces, readSurvey, stage, clear };
}

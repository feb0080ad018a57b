import cloneDeep from "lodash.clonedeep";

import { typesByKeyWith } from "../catalog/builtInTypes";
import { FROM_FORMAT_1 } from "../catalog/migrations";
import { isValidEntry } from "../catalog/observationCheck";
import { areValidSettings } from "../catalog/settings";
import { isValidSurvey, recoveredSurvey } from "../catalog/survey";
import { EMPTY_TALLY, tallyWith } from "../catalog/tally";
import { withUniqueId } from "../catalog/typeKeys";
import { isValidType } from "../catalog/typeSchema";
import { groupBy } from "../utils/collections";
import { isId } from "../utils/ids";
import { stepOf } from "../utils/progress";
import { isObject } from "../utils/text";
import { openArchive, reportingFailures } from "./archive";
import {
  FORMAT_1_FILES,
  openFormat1Store,
  salvageFormat1Page,
} from "./format1Store";
import { hasCopies, openCopies } from "./ledger";
import { PAGE_SIZE } from "./pages";

async function migrateSurvey(
  id,
  pageNumbers,
  { old, staging, state, setAside },
  progress,
) {
  const typesByKey = typesByKeyWith(Object.values(state.types));
  const document = old.read(`survey/${id}`);
  const expected = document?.data?.pages ?? 0;
  const count = pageNumbers.reduce(
    (most, number) => Math.max(most, number + 1),
    expected,
  );
  const headingIndexes = new Map();
  let tally = EMPTY_TALLY;
  let lost = 0;

  for (let number = 0; number < count; number++) {
    const name = `page/${id}/${number}`;
    const page = old.read(name);
    if (!page) {
      if (number < expected) lost += PAGE_SIZE;
      continue;
    }
    const isWhole = isObject(page.data);
    const found = isWhole
      ? Object.values(page.data)
      : salvageFormat1Page(page.text);
    const observations = found
      .map((observation) =>
        FROM_FORMAT_1.observation(observation, headingIndexes),
      )
      .filter((observation) =>
        isValidEntry(
          observation,
          typesByKey[observation?.type] ? typesByKey : null,
        ),
      );
    if (!isWhole || observations.length < found.length) {
      setAside(name, page.text);
      lost += (isWhole ? found.length : PAGE_SIZE) - observations.length;
    }
    if (observations.length > 0)
      staging.writePage(id, staging.contentsOf(id).pageCount, observations);
    tally = tallyWith(tally, observations);
    await progress(number / count);
  }
  if (!document && tally.total + lost === 0) return;

  let survey = FROM_FORMAT_1.survey(document?.data?.session, headingIndexes);
  if (!isValidSurvey(survey) || survey.id !== id) {
    survey = { ...recoveredSurvey(id, 0), headings: survey.headings };
    state.damage[`session/${id}`] = 1;
    if (document) setAside(`survey/${id}`, document.text);
  }
  if (tally.total > 0) staging.writeSurvey(survey);
  if (lost > 0) state.damage[`pages/${id}`] = lost;
  state.surveys[id] = survey;
  state.observations.tallies[id] = tally;
}

function migrateTypesAndSettings({ old, state, setAside }) {
  function report(name, text) {
    state.damage[name] = 1;
    setAside(name, text);
  }
  for (const name of old.names
    .filter((each) => each.startsWith("type/"))
    .sort()) {
    const document = old.read(name);
    if (!document) continue;
    const type = FROM_FORMAT_1.type(document.data);
    if (isValidType(type))
      state.types[type.key] ??= withUniqueId(type, Object.values(state.types));
    else report(name, document.text);
  }
  const document = old.read("settings");
  if (!document) return;
  const { settings, phone } = FROM_FORMAT_1.settings(document.data);
  if ([settings, phone].every(areValidSettings))
    Object.assign(state, { settings, phone });
  else report("settings", document.text);
}

/**
 * Moves a format 1 store into today's files, as one change. The old files are only
 * read until that is stored, so a kill or a full disk at any write loses nothing.
 */
export async function migrateStore(storage, progress) {
  if (!hasCopies(storage, FORMAT_1_FILES)) return;
  const copies = openCopies(storage, FORMAT_1_FILES);
  const isEmpty = () => copies.every((copy) => copy.keys().length === 0);
  if (isEmpty()) return;
  // Opening finishes emptying the old files, if they were migrated before.
  const archive = await openArchive(storage, progress);
  if (archive.wasTrash(FORMAT_1_FILES)) return;

  const old = await openFormat1Store(copies, stepOf(progress, 0, 10));
  const indexCopies = openCopies(reportingFailures(storage), "index");
  const migration = {
    old,
    staging: archive.stage(),
    state: cloneDeep(archive.state),
    setAside: (name, text) =>
      indexCopies.forEach((copy) => copy.set(`damaged/format-1/${name}`, text)),
  };
  try {
    for (const [key, text] of old.setAside) migration.setAside(key, text);
    migrateTypesAndSettings(migration);
    const bySurvey = [
      ...groupBy(
        old.names.map((name) => name.split("/")).filter(([, id]) => isId(id)),
        ([, id]) => id,
      ),
    ];
    for (const [index, [id, names]] of bySurvey.entries()) {
      const pageNumbers = names.flatMap(([, , number]) =>
        number ? Number(number) : [],
      );
      await migrateSurvey(
        id,
        pageNumbers,
        migration,
        stepOf(progress, index, bySurvey.length),
      );
    }
    archive.saveWith(migration.staging, () =>
      archive.save(migration.state, [FORMAT_1_FILES]),
    );
  } finally {
    migration.staging.discard();
  }
}

import { BUILT_IN_TYPES } from "../catalog/builtInTypes";
import { recoveredSurvey } from "../catalog/survey";
import { storedByType, tallyWith } from "../catalog/tally";
import { rebuiltType, usageIn } from "../catalog/typeRevision";
import { newId } from "../utils/ids";
import { utf8Length } from "../utils/utf8";
import { hasCopies, openCopies } from "./ledger";
import { marksWith } from "./newestPages";
import { withoutMarkers } from "./pages";
import { NO_CONTENTS, volumeName } from "./volumes";

// What launch does about damage to the index. With none, it opens no survey's volume.

/** Volumes that no survey claims: those that were once committed, and those of imports that never were. */
function findUnclaimed({ storage, volumes, contents, trash }, searchAll) {
  const claimed = new Set([
    ...trash,
    ...[...contents.values()].map(({ volume }) => volume),
  ]);
  const found = { orphans: [], abandoned: [] };
  for (let number = 1; ; number++) {
    const volume = volumeName(number);
    if (claimed.has(volume)) continue;
    if (!hasCopies(storage, volume)) return found;
    // New volumes take the lowest free numbers.
    if (openCopies(storage, volume).every((copy) => copy.keys().length === 0)) {
      if (searchAll) continue;
      return found;
    }
    found[
      volumes.ledgerOf({ volume }).names().length > 0 ? "orphans" : "abandoned"
    ].push(volume);
  }
}

async function forEachPage({ volumes, contents }, surveyId, visit, progress) {
  const { pageCount } = contents.get(surveyId);
  for (let number = 0; number < pageCount; number++) {
    const { entries, text } = volumes.readPage(surveyId, number);
    visit(withoutMarkers(entries), text, number);
    await progress(number / pageCount);
  }
}

async function adopt(archive, volume, progress) {
  const ledger = archive.volumes.ledgerOf({ volume });
  const value = archive.volumes.readSurvey({ volume })?.id;
  const surveyId =
    value && !archive.contents.get(value)?.volume ? value : newId();
  const pageCount = ledger
    .names()
    .reduce(
      (most, name) => Math.max(most, Number(name.split("/")[1] ?? -1) + 1),
      0,
    );
  const contents = {
    ...NO_CONTENTS,
    volume,
    commit: "0.0",
    pageCount,
    newest: [],
  };
  archive.contents.set(surveyId, contents);
  await forEachPage(
    archive,
    surveyId,
    (observations, text, number) => {
      contents.tally = tallyWith(contents.tally, observations);
      contents.bytes += utf8Length(text);
      contents.newest = marksWith(contents.newest, number, observations);
    },
    progress,
  );
}

async function rebuildType(archive, key, progress) {
  const usage = new Map();
  const listKeys = new Set();
  function visit(all) {
    const observations = all.filter(({ type }) => type === key);
    usageIn(observations, usage);
    for (const { attributes } of observations)
      for (const name in attributes)
        if (Array.isArray(attributes[name])) listKeys.add(name);
  }
  for (const [surveyId, { tally }] of archive.contents)
    if (storedByType(tally)[key])
      await forEachPage(archive, surveyId, visit, progress);
  return rebuiltType(key, usage, listKeys);
}

/**
 * `{ state, abandoned }`: the stored state with a stand-in for each lost survey and
 * type, and the volumes that can be emptied. It adds to `contents`, and writes nothing.
 */
export async function recover(archive, stored, broken, progress) {
  const { contents } = archive;
  const surveys = { ...stored.surveys };
  const types = { ...stored.types };
  const lost = broken.filter((name) => !/^(contents|trash|damage)/.test(name));

  const searchAll =
    broken.length > 0 ||
    contents.size === 0 ||
    Object.keys(surveys).some((id) => !contents.has(id));
  const { orphans, abandoned } = findUnclaimed(archive, searchAll);
  for (const volume of orphans) await adopt(archive, volume, progress);

  for (const [id, found] of contents) {
    const { tally } = found;
    if (!surveys[id]) {
      surveys[id] = {
        ...recoveredSurvey(id, tally.width),
        ...(found.volume && archive.volumes.readSurvey(found)),
        id,
      };
      lost.push(`session/${id}`);
    }
    for (const key in storedByType(tally)) {
      if (types[key] || BUILT_IN_TYPES.some((type) => type.key === key))
        continue;
      types[key] = await rebuildType(archive, key, progress);
      lost.push(`type/${key}`);
    }
  }

  const tallies = Object.fromEntries(
    [...contents].map(([id, { tally }]) => [id, tally]),
  );
  const damage =
    lost.length > 0
      ? {
          ...stored.damage,
          ...Object.fromEntries(lost.map((name) => [name, 1])),
        }
      : stored.damage;
  return {
    abandoned,
    state: {
      ...stored,
      surveys,
      types,
      damage,
      observations: { tallies, open: null },
    },
  };
}

import { droppedPhotoIds, photoPath } from "../catalog/photos";
import { storedCount } from "../catalog/tally";
import { samplePoints } from "../formats/mapping/positionReader";
import { copyChunks, writeFile } from "../formats/streams";
import { checkGrowth } from "../merge/importLimits";
import { planImport } from "../merge/planImport";
import { createStagedSurvey } from "../storage/stagedSurvey";
import { sumOf } from "../utils/collections";
import { newId } from "../utils/ids";
import { UserError } from "../utils/UserError";
import { dataImported } from "./dataImported";
import { selectTally } from "./observationSelectors";
import { closeSurvey, readSurvey } from "./surveyLoading";
import { selectSurveys } from "./surveysSlice";

/**
 * Works out an import (see planImport) and writes its pages ahead, one survey at a time.
 * Gives the plan with `commit({ name, phone })`, which makes it all count at once, and `discard()`.
 * It can't be committed once what it was worked out from has changed.
 */
export const stageImport =
  (options, progress) => async (dispatch, getState, archive) => {
    dispatch(closeSurvey());
    const state = getState();
    const staging = archive.stage();
    const tallies = {};
    const commits = new Map();
    const droppedPhotos = [];
    const isOutdated = () =>
      !staging.isCurrent() ||
      ["types", "surveys", "settings"].some(
        (key) => getState()[key] !== state[key],
      ) ||
      [...commits].some(
        ([id, commit]) => archive.contentsOf(id).commit !== commit,
      );

    async function openTarget(survey, headroom, openProgress) {
      commits.set(survey.id, archive.contentsOf(survey.id).commit);
      const otherIds = Object.keys({ ...state.surveys, ...tallies }).filter(
        (id) => id !== survey.id,
      );
      const others = {
        total: sumOf(otherIds, (id) =>
          storedCount(tallies[id] ?? selectTally(state, id)),
        ),
        bytes: sumOf(otherIds, (id) => staging.contentsOf(id).bytes),
      };
      const onGrowth = (sizes) => checkGrowth(sizes, others, headroom);
      const target = createStagedSurvey({ survey, staging, onGrowth });
      await dispatch(readSurvey(survey.id, target.addStoredPage, openProgress));
      return {
        ...target,
        put(entry) {
          const replaced = target.put(entry);
          if (replaced?.photos)
            droppedPhotos.push(...droppedPhotoIds(replaced, entry));
        },
        async finish(finishProgress) {
          tallies[survey.id] = await target.finish(finishProgress);
        },
      };
    }

    try {
      const plan = await planImport(
        { ...options, state, openTarget },
        progress,
      );
      function commit({ name, phone } = {}) {
        const isNamedNow = ({ id }) =>
          name && id === options.surveyId && !state.surveys[id];
        const changes = {
          tallies,
          surveys: plan.surveys.map((survey) =>
            isNamedNow(survey) ? { ...survey, name } : survey,
          ),
          types: plan.types,
          settings: plan.settings,
          phone: phone && { ...getState().phone, ...phone },
        };
        if (isOutdated()) throw new UserError("changedMeanwhile");
        archive.loosePhotos.add(droppedPhotos);
        archive.saveWith(staging, () => dispatch(dataImported(changes)));
      }
      const hasChanges =
        staging.surveyIds().length + plan.surveys.length + plan.types.length >
          0 || plan.settings !== state.settings;
      return {
        ...plan,
        hasChanges,
        commit,
        discard: staging.discard,
      };
    } catch (error) {
      staging.discard();
      throw error;
    }
  };

/** Unpacks the photos that a staged import brings and this phone lacks, and then commits it. */
export function commitWithPhotos(
  { photoStore, files },
  plan,
  answers,
  progress,
) {
  const ids = [...plan.photos.keys()];
  let unpacked = 0;
  async function fileOf(path, _folder, id) {
    await progress(unpacked++ / (2 * ids.length));
    const entry = plan.photos.get(id).get(path);
    return (
      entry &&
      writeFile(files, {
        name: newId(),
        write: (append) =>
          copyChunks(
            entry.chunks(async () => {}),
            append,
          ),
      }).catch((error) => {
        throw error.code === "exportFailed"
          ? new UserError("storageFailed", error.values)
          : error;
      })
    );
  }
  return photoStore.add(ids, fileOf, () => plan.commit(answers));
}

/** How many of a staged import's photos this phone lacks. */
export async function countNewPhotos({ attachments }, plan) {
  if (plan.photos.size === 0) return 0;
  const here = new Set(
    (await attachments.list("photos")).map(({ name }) => `photos/${name}`),
  );
  return [...plan.photos.keys()].filter((id) => !here.has(photoPath(id)))
    .length;
}

const MOST_SEARCHED = 5;

/** The id of a survey that already holds some of one of our own exports, if a likely one does. */
export const findSurveyHolding =
  ({ table, mapping }, progress) =>
  async (dispatch, getState) => {
    const ids = new Set(
      table.rows.map((row) => row[mapping.matches.id]?.toLowerCase()),
    );
    const points = samplePoints(table, mapping);
    const likely = selectSurveys(getState()).filter(({ id }) => {
      const [south, west, north, east] =
        selectTally(getState(), id).bounds ?? [];
      return points.some(
        ({ lat, lon }) =>
          lat > south - 0.01 &&
          lat < north + 0.01 &&
          lon > west - 0.01 &&
          lon < east + 0.01,
      );
    });
    for (const { id } of likely.slice(0, MOST_SEARCHED)) {
      let isFound = false;
      await dispatch(
        readSurvey(
          id,
          ({ entries }) =>
            (isFound ||= entries.some((entry) => ids.has(entry.id))),
          progress,
        ),
      );
      if (isFound) return id;
    }
    return undefined;
  };

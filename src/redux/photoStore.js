import { photoIdsIn } from "../catalog/observationForm";
import {
  PHOTO_FOLDERS,
  photoIdsOf,
  photoPath,
  photoPaths,
} from "../catalog/photos";
import { createProgress } from "../utils/progress";
import { failAs, UserError } from "../utils/UserError";
import { selectDamage } from "./damageSlice";
import { selectTally } from "./observationSelectors";
import { readSurvey } from "./surveyLoading";
import { surveyDeleted } from "./surveysSlice";

const loosePhotosOf = (dispatch, getState, archive) => archive.loosePhotos;

/** The ids of the photos in these surveys. */
export const readPhotoIds =
  (surveyIds, progress) => async (dispatch, getState) => {
    const ids = new Set();
    const collect = ({ entries }) =>
      entries.forEach((entry) =>
        photoIdsOf(entry).forEach((id) => ids.add(id)),
      );
    for (const surveyId of surveyIds)
      if (selectTally(getState(), surveyId).photos)
        await dispatch(readSurvey(surveyId, collect, progress));
    return ids;
  };

export const deleteSurvey = (surveyId, photoIds) => (dispatch) => {
  dispatch(loosePhotosOf).add([...photoIds]);
  dispatch(surveyDeleted(surveyId));
};

/** Keeps photos' files in step with the store: written before anything refers to them, and deleted once nothing does. */
export function createPhotoStore({ attachments, store, drafts }) {
  const loose = store.dispatch(loosePhotosOf);
  let [writers, writes] = [0, 0];
  let sweeping = Promise.resolve();

  const inDrafts = () =>
    new Set(
      drafts
        .all()
        .flatMap(({ values, pending }) =>
          photoIdsIn({ ...values }).concat(photoIdsIn({ ...pending?.values })),
        ),
    );
  const photoCounts = (state) =>
    Object.keys(state.surveys)
      .map((id) => selectTally(state, id).photos)
      .join();

  async function sweep(writesBefore) {
    if (loose.all().length === 0 || writers > 0) return;
    const drafted = inDrafts();
    const candidates = loose.all().filter((id) => !drafted.has(id));
    if (candidates.length === 0) return;
    const before = store.getState();
    const progress = createProgress();
    const used = await store.dispatch(
      readPhotoIds(Object.keys(before.surveys), progress),
    );
    const now = store.getState();
    if (
      selectDamage(now).length > 0 ||
      now.surveys !== before.surveys ||
      photoCounts(now) !== photoCounts(before)
    )
      return;

    for (const path of candidates
      .filter((id) => !used.has(id))
      .flatMap(photoPaths)) {
      // An import may want this very photo again.
      if (writes !== writesBefore) return;
      await attachments.remove(path);
      await progress(1);
    }
    if (writes === writesBefore) loose.remove(candidates);
  }

  return {
    uriOf: (id, folder) => attachments.uriOf(photoPath(id, folder)),

    /** Writes the files of these photos that are not here, each from `fileOf(path, folder, id)`, and then runs `refer()`. */
    async add(ids, fileOf, refer) {
      if (!loose.add(ids)) throw new UserError("storageFailed");
      [writers, writes] = [writers + 1, writes + 1];
      try {
        for (const id of ids) {
          for (const folder in PHOTO_FOLDERS) {
            const path = photoPath(id, folder);
            const file =
              !(await attachments.open(path)) &&
              (await fileOf(path, folder, id));
            if (file)
              await attachments
                .adopt(path, file)
                .catch(failAs("storageFailed"));
          }
        }
        await refer();
      } finally {
        [writers, writes] = [writers - 1, writes + 1];
      }
    },

    /** Deletes the loose photos that no observation or draft has. What fails is left for the next sweep. */
    sweep() {
      const writesBefore = writes;
      return (sweeping = sweeping
        .then(() => sweep(writesBefore))
        .catch(() => {}));
    },
  };
}

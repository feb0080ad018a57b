import { isEqual } from "../utils/collections";
import { mapFilesChanged, selectMapFiles } from "./settingsSlice";

// A map file is deleted only when the user removes or replaces it.

/** Keeps a picked file, in place of the same file. A recovered one has lost its name. */
export const addMapFile = (mapLibrary, file) => async (dispatch, getState) => {
  const entry = await mapLibrary.add(file);
  const entries = selectMapFiles(getState());
  const replaced = entries.find(
    ({ name, isRecovered, size, bounds }) =>
      (isRecovered || name === entry.name) &&
      size === entry.size &&
      isEqual(bounds, entry.bounds),
  );
  try {
    dispatch(
      mapFilesChanged([
        ...entries.filter((other) => other !== replaced),
        entry,
      ]),
    );
  } catch (error) {
    await mapLibrary.remove(entry);
    throw error;
  }
  if (replaced) await mapLibrary.remove(replaced);
};

export const removeMapFile = (mapLibrary, entry) => (dispatch, getState) => {
  dispatch(
    mapFilesChanged(
      selectMapFiles(getState()).filter(({ id }) => id !== entry.id),
    ),
  );
  return mapLibrary.remove(entry);
};

/** Lists any kept file that the list has lost. */
export const recoverMapFiles = (mapLibrary) => async (dispatch, getState) => {
  const found = await mapLibrary.findUnlisted(selectMapFiles(getState()));
  if (found.length > 0)
    dispatch(mapFilesChanged([...found, ...selectMapFiles(getState())]));
};

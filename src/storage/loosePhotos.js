import { isId } from "../utils/ids";
import { parseJson } from "../utils/text";

const KEY = "loosePhotos";

/**
 * The photos that may belong to nothing: those about to be written, and those that an observation is
 * about to drop. Only these are ever deleted, so a store that can't be read costs no photo.
 */
export function openLoosePhotos(storage) {
  const file = () => storage.open("drafts");
  let ids;
  const read = () =>
    (ids ??= new Set([parseJson(file().get(KEY))].flat().filter(isId)));

  function write() {
    try {
      if (ids.size > 0) file().set(KEY, JSON.stringify([...ids]));
      else file().remove(KEY);
      return true;
    } catch {
      // Deleting must work on a full disk. The list holds until the app ends.
      return false;
    }
  }

  const changing = (method) => (changed) => {
    changed.forEach((id) => read()[method](id));
    return changed.length === 0 || write();
  };
  /** `add` gives whether the list is stored. */
  return {
    all: () => [...read()],
    add: changing("add"),
    remove: changing("delete"),
  };
}

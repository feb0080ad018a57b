import { reloadAppAsync } from "expo";
import { getLocales } from "expo-localization";

const KEY = "language";

/** The user's language. It is kept outside the store, since it is needed before that opens. */
export function createLocale(storage) {
  const chosen = () =>
    (storage.exists(KEY) && storage.open(KEY).get(KEY)) || "";
  return {
    chosen,
    /** Language tags, the most wanted first. */
    preferred: () => [
      chosen(),
      ...getLocales().map(({ languageTag }) => languageTag),
    ],
    /** "" follows the phone. The app starts again in the new language. */
    choose(key) {
      storage.open(KEY).set(KEY, key);
      return reloadAppAsync();
    },
  };
}

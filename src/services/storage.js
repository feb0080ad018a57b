import { createMMKV } from "react-native-mmkv";

import { mirror } from "../storage/mirror";

function mmkvAdapter(id) {
  let instance;
  // Opened on first use, so that a failure reaches the recovery screen and Retry tries again.
  const mmkv = () => (instance ??= createMMKV({ id }));
  return {
    get: (key) => mmkv().getString(key),
    set: (key, text) => mmkv().set(key, text),
    remove(key) {
      mmkv().remove(key);
      // MMKV's remove does not throw when it fails.
      if (mmkv().contains(key)) throw new Error(`Could not remove ${key}`);
    },
    keys: () => mmkv().getAllKeys(),
  };
}

// MMKV can discard a whole file if killed while compacting it, so observations live in two.
export const createRecordStorage = () =>
  mirror(mmkvAdapter("records-1"), mmkvAdapter("records-2"));

export const createDraftStorage = () => mmkvAdapter("drafts");

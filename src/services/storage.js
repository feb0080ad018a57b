import { createMMKV, existsMMKV } from "react-native-mmkv";

function mmkvAdapter(id) {
  const mmkv = createMMKV({ id });
  // MMKV's remove and clearAll do not throw when they fail.
  return {
    get: (key) => mmkv.getString(key),
    set: (key, text) => mmkv.set(key, text),
    remove(key) {
      mmkv.remove(key);
      if (mmkv.contains(key)) throw new Error(`Could not remove ${key}`);
    },
    keys: () => mmkv.getAllKeys(),
    // This shrinks the file. deleteMMKV would free an instance that the library's own listeners still call.
    clear() {
      mmkv.clearAll();
      if (mmkv.length > 0) throw new Error(`Could not clear ${id}`);
    },
  };
}

/** Key-value files by name. `open` gives one's adapter, and makes the file if need be. */
export function createStorage() {
  const adapters = new Map();
  return {
    exists: (name) => adapters.has(name) || existsMMKV(name),
    open(name) {
      if (!adapters.has(name)) adapters.set(name, mmkvAdapter(name));
      return adapters.get(name);
    },
  };
}

/** The storage service over `files`, a Map of Maps. */
export const createMemoryStorage = (files = new Map()) => ({
  files,
  exists: (name) => files.has(name),
  open(name) {
    if (!files.has(name)) files.set(name, new Map());
    const entries = files.get(name);
    return {
      get: (key) => entries.get(key),
      set: (key, text) => void entries.set(key, text),
      remove: (key) => void entries.delete(key),
      keys: () => [...entries.keys()],
      clear: () => entries.clear(),
    };
  },
});

/** Any storage, made to throw at each write while `isFailing()`. */
export function withWriteSwitch(storage, isFailing) {
  const guarded = (write) => (key, text) => {
    if (isFailing()) throw new Error("Storage is full");
    write(key, text);
  };
  return {
    ...storage,
    open(name) {
      const file = storage.open(name);
      return {
        ...file,
        set: guarded(file.set),
        remove: guarded(file.remove),
        clear: guarded(file.clear),
      };
    },
  };
}

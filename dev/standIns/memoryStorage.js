/** The storage adapter over a Map. */
export const createMemoryStorage = (entries = new Map()) => ({
  entries,
  get: (key) => entries.get(key),
  set: (key, text) => void entries.set(key, text),
  remove: (key) => void entries.delete(key),
  keys: () => [...entries.keys()],
});

/** Any adapter, made to throw at each write while `isFailing()`. */
export function withWriteSwitch(storage, isFailing) {
  const guarded = (write) => (key, text) => {
    if (isFailing()) throw new Error("Storage is full");
    write(key, text);
  };
  return {
    ...storage,
    set: guarded(storage.set),
    remove: guarded(storage.remove),
  };
}

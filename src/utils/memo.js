/** Remembers a function's result for each object, as long as that object lives. */
export function weakMemo(compute) {
  const results = new WeakMap();
  return (object) => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
}

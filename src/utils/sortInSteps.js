const RUN_LENGTH = 4096;

/** A stable, rising sort by a text of each item, in steps short enough to leave the screen alive. */
export async function sortInSteps(items, textOf, progress) {
  const texts = items.map(textOf);
  if (texts.every((text, index) => index === 0 || texts[index - 1] <= text))
    return items;
  const runs = [];
  for (let start = 0; start < items.length; start += RUN_LENGTH) {
    await progress(start / items.length);
    runs.push(
      texts
        .slice(start, start + RUN_LENGTH)
        .map((_, index) => start + index)
        .sort((a, b) =>
          texts[a] === texts[b] ? a - b : texts[a] < texts[b] ? -1 : 1,
        ),
    );
  }
  async function merge(from, to) {
    if (to - from === 1) return runs[from];
    const middle = (from + to) >> 1;
    const [left, right] = [await merge(from, middle), await merge(middle, to)];
    const merged = [];
    let [a, b] = [0, 0];
    while (a < left.length && b < right.length) {
      const length = merged.push(
        texts[right[b]] < texts[left[a]] ? right[b++] : left[a++],
      );
      if (length % RUN_LENGTH === 0) await progress(1);
    }
    return merged.concat(left.slice(a), right.slice(b));
  }
  return (await merge(0, runs.length)).map((index) => items[index]);
}

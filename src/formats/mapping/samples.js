/** The first values of a column that are not blank. */
export function samplesOf({ rows }, column, most = 200) {
  const samples = [];
  for (let index = 0; index < rows.length && samples.length < most; index++) {
    if (rows[index][column]) samples.push(rows[index][column]);
  }
  return samples;
}

/** How files write that there is no value, or that it is the one above. */
export const isNoValue = (text) =>
  /^(NA|N\/A|n\/a|#N\/A|NaN|null|NULL|<Null>|\[\]|\{\}|\?|-+|"|〃)$/.test(text);

export const mostly = (values, test) =>
  values.filter(test).length > values.length / 2;

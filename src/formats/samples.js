/** The first values of a column that are not blank. */
export function samplesOf({ rows }, column, most = 200) {
  const samples = [];
  for (let index = 0; index < rows.length && samples.length < most; index++) {
    if (rows[index][column]) samples.push(rows[index][column]);
  }
  return samples;
}

export const mostly = (values, test) =>
  values.filter(test).length > values.length / 2;

import { claimName } from "../utils/text";
import { UserError } from "../utils/UserError";

export const MAX_COLUMNS = 5000;

const SAMPLE_ROWS = 2000;
const SAMPLE_CELLS = 100_000;

export function checkWidth(count, name) {
  if (count > MAX_COLUMNS)
    throw new UserError("tooManyColumns", { name, limit: MAX_COLUMNS });
}

/** Adds a batch to a table's sample, and says whether there was still room. */
export function addToSample(sample, batch, width) {
  if (sample.rows.length >= Math.min(SAMPLE_ROWS, SAMPLE_CELLS / width))
    return false;
  for (const key in sample) sample[key] = sample[key].concat(batch[key]);
  return true;
}

/** Gives every column a name of its own, so that none can hide another. */
export function distinctHeaders(headers) {
  const taken = new Set();
  return headers.map((header, index) =>
    claimName(header.trim() || `column_${index + 1}`, taken, "_"),
  );
}

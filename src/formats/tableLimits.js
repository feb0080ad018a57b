import { grouped } from "../utils/numbers";
import { Refusal } from "../utils/Refusal";
import { claimName } from "../utils/text";

export const MAX_ROWS = 500_000;
export const MAX_COLUMNS = 5000;

export function checkLimit(count, limit, noun, fileName) {
  if (count > limit)
    throw new Refusal(
      `${fileName} has more than the limit of ${grouped(limit)} ${noun}. Split it into smaller files.`,
    );
}

/** Gives every column a name of its own, so that none can hide another. */
export function distinctHeaders(headers) {
  const taken = new Set();
  return headers.map((header, index) =>
    claimName(header.trim() || `column_${index + 1}`, taken, "_"),
  );
}

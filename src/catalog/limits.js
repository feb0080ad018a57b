import { UserError } from "../utils/UserError";

/**
 * What an import may bring a survey, or the whole store, up to. An open survey is
 * held in memory, and MMKV maps each file that it opens whole. Capture is never refused.
 */
export const LIMITS = {
  surveyObservations: 250_000,
  surveyCells: 6_000_000,
  // Rows times kept columns, blank or not.
  surveyGrid: 20_000_000,
  surveyHeadings: 1000,
  surveyBytes: 120e6,
  storeObservations: 1_000_000,
  storeBytes: 450e6,
};

/** Captures, edits and format 1 can take a phone past the limits, so its own files are allowed this many times more. */
export const OWN_FILE_HEADROOM = 3;

/** Refuses the first of these amounts, keyed as LIMITS is, that is too large. */
export function checkLimits(amounts, headroom = 1) {
  for (const [what, amount] of Object.entries(amounts)) {
    if (amount > LIMITS[what] * headroom)
      throw new UserError("overLimit", { what, limit: LIMITS[what] });
  }
}

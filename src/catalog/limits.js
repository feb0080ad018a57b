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

/**
 * How many times a survey's limits, and the store's, an import may reach. Captures and edits can
 * take a phone a little past them, and format 1 far past, yet its own files must come back in.
 * So that they always do, only what was on a phone before is given the most.
 */
export const HEADROOM = {
  survey: { other: 1, ours: 1.2, asItWas: 3 },
  store: { other: 1, ours: 2, asItWas: 3 },
};

/** Refuses the first of these amounts, keyed as LIMITS is, that is too large. */
export function checkLimits(amounts, headroom) {
  for (const [what, amount] of Object.entries(amounts)) {
    if (amount > LIMITS[what] * headroom)
      throw new UserError("overLimit", { what, limit: LIMITS[what] });
  }
}

/** Two taps closer together than this were meant as one. */
export const DOUBLE_TAP_MS = 400;

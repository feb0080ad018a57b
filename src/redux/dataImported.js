import { createAction } from "@reduxjs/toolkit";

/** An import or a restore, as one change: `{ surveys, tallies, types, settings, phone }`. Its pages are staged beforehand. */
export const dataImported = createAction("data/imported");

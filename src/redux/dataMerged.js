import { createAction } from "@reduxjs/toolkit";

/** An import or a restore, as one change: `{ sessions, observations, types, settings }`, each optional. */
export const dataMerged = createAction("data/merged");

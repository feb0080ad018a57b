import { createAction } from "@reduxjs/toolkit";

/** An import or a restore, as one change: `{ sessions, records, types, settings }`, each optional. */
export const dataMerged = createAction("data/merged");

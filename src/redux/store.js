import {
  combineReducers,
  configureStore,
  createAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore, REHYDRATE } from "redux-persist";

import { openArchive } from "../storage/archive";
import { migrateStore } from "../storage/migrateStore";
import { createProgress } from "../utils/progress";
import { damageSlice } from "./damageSlice";
import { observationsReducer } from "./observationsSlice";
import { phoneSlice, settingsSlice } from "./settingsSlice";
import { surveysSlice } from "./surveysSlice";
import { typesSlice } from "./typesSlice";
import { viewSlice } from "./viewSlice";

const STORED = [
  "surveys",
  "observations",
  "types",
  "settings",
  "phone",
  "damage",
];

const rolledBack = createAction("store/rolledBack");

/**
 * Loads the store, or rejects having written nothing. Once it is open, a
 * dispatch that returns is in storage, and one that throws changed nothing.
 */
export async function openStore(storage, progress = createProgress()) {
  await migrateStore(storage, progress);
  // Read before redux-persist starts: it answers a failed load by saving empty state.
  const archive = await openArchive(storage, progress);
  let failure = null;

  const slices = combineReducers({
    surveys: surveysSlice.reducer,
    observations: observationsReducer,
    types: typesSlice.reducer,
    settings: settingsSlice.reducer,
    phone: phoneSlice.reducer,
    damage: damageSlice.reducer,
    view: viewSlice.reducer,
  });

  const reducer = persistReducer(
    {
      key: "groundnote",
      whitelist: STORED,
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: async () => archive.state,
        async setItem(_key, state) {
          try {
            archive.save(state);
          } catch (error) {
            // redux-persist would swallow a rejection.
            failure = error;
          }
        },
      },
    },
    (state, action) =>
      rolledBack.match(action) ? action.payload : slices(state, action),
  );

  const writeThrough =
    ({ getState }) =>
    (next) =>
    (action) => {
      if (action.type === REHYDRATE) return next(action);
      const before = getState();
      const result = next(action);
      if (STORED.every((key) => getState()[key] === before[key])) return result;
      failure = null;
      persistor.flush();
      // Loading must work on a full disk. What it mended is stored with the next change.
      if (!failure || action.type.startsWith("loading/")) return result;
      const error = failure;
      next(rolledBack(before));
      persistor.flush();
      throw error;
    };

  const store = configureStore({
    reducer,
    // The development checks would walk every observation at every dispatch.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: archive },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(writeThrough),
    devTools: false,
  });

  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}

import {
  combineReducers,
  configureStore,
  createAction,
} from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";

import { openArchive } from "../storage/archive";
import { assessDamage } from "./damage";
import { observationsReducer } from "./observationsSlice";
import { sessionsSlice } from "./sessionsSlice";
import { settingsSlice } from "./settingsSlice";
import { typesSlice } from "./typesSlice";
import { viewSlice } from "./viewSlice";

const STORED = ["sessions", "observations", "types", "settings"];

const rolledBack = createAction("store/rolledBack");

/**
 * Loads the store, or rejects having written nothing. Once it is open, a
 * dispatch that returns is in storage, and one that throws changed nothing.
 */
export async function openStore(storage) {
  // Read before redux-persist starts: it answers a failed load by saving empty state.
  const archive = openArchive(storage);
  const damage = assessDamage(archive.damaged, archive.saved());
  let failure = null;

  const slices = combineReducers({
    sessions: sessionsSlice.reducer,
    observations: observationsReducer,
    types: typesSlice.reducer,
    settings: settingsSlice.reducer,
    view: viewSlice.reducer,
    damage: () => damage,
  });

  const reducer = persistReducer(
    {
      key: "groundnote",
      whitelist: STORED,
      serialize: false,
      deserialize: false,
      timeout: 0,
      storage: {
        getItem: async () => archive.saved(),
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
      const before = getState();
      const result = next(action);
      if (STORED.every((key) => getState()[key] === before[key])) return result;
      persistor.flush();
      if (!failure) return result;
      const error = failure;
      failure = null;
      next(rolledBack(before));
      persistor.flush();
      throw error;
    };

  const store = configureStore({
    reducer,
    // The development checks would walk every observation at every dispatch.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        writeThrough,
      ),
    devTools: false,
  });

  let persistor;
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}

import { createFixFeed } from "../src/location/fixFeed";
import { selectObservation } from "../src/redux/observationSelectors";
import { selectSession } from "../src/redux/sessionsSlice";
import { openStore } from "../src/redux/store";
import { openDrafts } from "../src/storage/drafts";

/** Opens the store, and adds to the services what depends on it or lasts as long as it does. */
export async function launch(services) {
  const store = await openStore(services.storage);
  const drafts = openDrafts(
    services.draftStorage,
    (sessionId, draft) =>
      selectSession(store.getState(), sessionId) &&
      !selectObservation(store.getState(), sessionId, draft.id),
  );
  // A draft whose removal failed must be gone before its observation can be deleted.
  store.subscribe(drafts.flush);
  return {
    store,
    services: {
      ...services,
      drafts,
      fixFeed: createFixFeed(services.location),
    },
  };
}

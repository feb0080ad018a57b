import { createFixFeed } from "../src/location/fixFeed";
import { isDraftWanted } from "../src/redux/draftKeys";
import { openStore } from "../src/redux/store";
import { openDrafts } from "../src/storage/drafts";

/** Opens the store, and adds to the services what depends on it or lasts as long as it does. */
export async function launch(services, progress) {
  const store = await openStore(services.storage, progress);
  const drafts = openDrafts(services.storage.open("drafts"), (key, draft) =>
    isDraftWanted(store.getState(), key, draft),
  );
  store.subscribe(drafts.flush);
  services.files.clearCache();
  return {
    store,
    services: {
      ...services,
      drafts,
      fixFeed: createFixFeed(services.location),
    },
  };
}

import { createFixFeed } from "../src/location/fixFeed";
import { createMapLibrary } from "../src/map/mapLibrary";
import { isDraftWanted } from "../src/redux/draftKeys";
import { recoverMapFiles } from "../src/redux/mapFiles";
import { createPhotoStore } from "../src/redux/photoStore";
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
  const mapLibrary = createMapLibrary(services);
  // If this fails, the next launch tries again.
  store.dispatch(recoverMapFiles(mapLibrary)).catch(() => {});
  const photoStore = createPhotoStore({ ...services, store, drafts });
  photoStore.sweep();
  return {
    store,
    services: {
      ...services,
      drafts,
      mapLibrary,
      photoStore,
      fixFeed: createFixFeed(services.location),
    },
  };
}

import { createFixFeed } from "../src/location/fixFeed";
import { createMapLibrary } from "../src/map/mapLibrary";
import { isDraftWanted } from "../src/redux/draftKeys";
import { createPhotoStore } from "../src/redux/photoStore";
import { selectMapFiles } from "../src/redux/settingsSlice";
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
  // A kill may have come between keeping a file and listing it. The next launch tries again.
  mapLibrary.keepOnly(selectMapFiles(store.getState())).catch(() => {});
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

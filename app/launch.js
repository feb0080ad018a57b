import { createFixFeed } from "../src/location/fixFeed";
import { selectEntry } from "../src/redux/observationSelectors";
import { openStore } from "../src/redux/store";
import { selectSurvey } from "../src/redux/surveysSlice";
import { selectTypesByKey } from "../src/redux/typesSlice";
import { openDrafts } from "../src/storage/drafts";

/** Opens the store, and adds to the services what depends on it or lasts as long as it does. */
export async function launch(services, progress) {
  const store = await openStore(services.storage, progress);
  const drafts = openDrafts(
    services.storage.open("drafts"),
    (surveyId, draft) =>
      selectSurvey(store.getState(), surveyId) &&
      selectTypesByKey(store.getState())[draft.typeKey] &&
      !selectEntry(store.getState(), surveyId, draft.id),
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

import { launch } from "../../app/launch";
import { addSurvey } from "../../dev/sampleData";
import { sampleMapFile } from "../../dev/sampleMap";
import { createStandIns } from "../../dev/standIns";
import { addMapFile, removeMapFile } from "../../src/redux/mapFiles";
import { selectMapFiles } from "../../src/redux/settingsSlice";
import { noProgress, sqlite, SURVEY } from "./support";

async function phoneWithMap() {
  const { services: device, conditions } = createStandIns({});
  device.sqlite = sqlite;
  const { store, services } = await launch(device, noProgress);
  const file = await sampleMapFile(sqlite);
  const add = () => store.dispatch(addMapFile(services.mapLibrary, file));
  await add();
  await addSurvey(store, { survey: SURVEY });
  return { device, conditions, store, services, add };
}

const keptIds = async ({ attachments }) =>
  (await attachments.list("maps")).map(({ name }) => name);

test("a map file comes back when the list of them is damaged", async () => {
  const { device, store, services } = await phoneWithMap();
  const [entry] = selectMapFiles(store.getState());
  for (const file of device.storage.files.values())
    for (const key of file.keys())
      if (key.startsWith("phone@")) file.set(key, "{");

  const { blobs } = device.attachments;
  const kept = [...blobs];
  blobs.clear();
  for (const [path, blob] of [["maps/unreadable", new Blob(["cut"])], ...kept])
    blobs.set(path, blob);

  const again = (await launch(device, noProgress)).store;
  await new Promise(again.subscribe);
  expect(selectMapFiles(again.getState())).toMatchObject([
    { id: entry.id, name: "Recovered map", bounds: entry.bounds },
  ]);

  const file = await sampleMapFile(sqlite);
  for (const name of ["day.mbtiles", "night.mbtiles"])
    await again.dispatch(addMapFile(services.mapLibrary, { ...file, name }));
  expect(selectMapFiles(again.getState()).map(({ name }) => name)).toEqual([
    "day.mbtiles",
    "night.mbtiles",
  ]);
});

test("adding a map again, or with storage full, leaves one file, and removing it leaves none", async () => {
  const { device, conditions, store, services, add } = await phoneWithMap();
  await add();
  for (const fault of ["failsStorage", "failsFileWrites"]) {
    conditions[fault] = true;
    await expect(add()).rejects.toThrow("storageFailed");
    conditions[fault] = false;
  }
  const entries = selectMapFiles(store.getState());
  expect(entries).toHaveLength(1);
  expect(await keptIds(device)).toEqual([entries[0].id]);

  await store.dispatch(removeMapFile(services.mapLibrary, entries[0]));
  expect([selectMapFiles(store.getState()), await keptIds(device)]).toEqual([
    [],
    [],
  ]);
});

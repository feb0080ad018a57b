import { registerRootComponent } from "expo";
import * as blobDatabase from "idb-keyval";
import { useEffect, useState } from "react";

import { createApp } from "../app/createApp";
import { photoIdsOf } from "../src/catalog/photos";
import { createLocationSource } from "../src/services/location";
import { createMapTiles } from "../src/services/mapTiles";
import { snapshot } from "../src/services/snapshot";
import { createStorage } from "../src/services/storage";
import { ControlPanel } from "./ControlPanel";
import { sampleSurvey, storeSample } from "./sampleData";
import { storeSampleMap } from "./sampleMap";
import { createStandIns } from "./standIns";
import { chooseFiles, download } from "./standIns/browserFiles";
import { createFakeCamera, storeSamplePhotos } from "./standIns/camera";
import { browserLocale } from "./standIns/locale";
import { startWalk } from "./standIns/location";
import { createMemoryStorage } from "./standIns/memoryStorage";

const { location, tiles, storage, seed, layout, copies } = Object.fromEntries(
  new URLSearchParams(window.location.search),
);

const isLasting = storage !== "memory" && !seed;
const { conditions, log, services } = createStandIns({
  storage: isLasting ? createStorage() : createMemoryStorage(),
  blobDatabase: isLasting ? blobDatabase : undefined,
  onHandOver: download,
  pick: chooseFiles,
  loadSqlite: async () =>
    (await import("sql.js/dist/sql-wasm-inline.js")).default(),
});
services.locale = browserLocale;
services.snapshot = snapshot;
services.camera = createFakeCamera(conditions, log);
if (location === "browser") services.location = createLocationSource();
else startWalk(services.location, conditions);
if (tiles)
  services.mapTiles = createMapTiles({
    template: tiles,
    credit: "© Test tiles",
  });

// Browser tests and benchmarks steer through this, and may give options for the sample beforehand.
window.groundnote = {
  ...window.groundnote,
  conditions,
  log,
  services,
  sampleSurvey,
};

const App = createApp(services);

async function fill() {
  const start = performance.now();
  if (seed)
    await storeSample(services.storage, Number(seed), {
      layout,
      copies,
      ...window.groundnote.sample,
    });
  if (window.groundnote.sample?.withPhotos)
    await storeSamplePhotos(
      services,
      sampleSurvey(Number(seed), window.groundnote.sample).observations.flatMap(
        photoIdsOf,
      ),
    );
  if (seed && layout === "street") await storeSampleMap(services);
  if (isLasting) await services.attachments.load();
  performance.measure("fill", { start });
}

function DevRoot() {
  // A new key starts the app again, on what is now in storage.
  const [launches, setLaunches] = useState(0);
  useEffect(() => void fill().then(() => setLaunches(1)), []);
  const loadSample = () =>
    storeSample(services.storage, 200, {
      seed: Date.now() % 1e6,
      layout: "street",
    })
      .then(() => storeSampleMap(services))
      .then(() => setLaunches(launches + 1));
  return (
    <>
      {launches > 0 && <App key={launches} />}
      <ControlPanel
        conditions={conditions}
        onChange={(changes) => Object.assign(conditions, changes)}
        onLoadSample={loadSample}
        onOpenWith={async () =>
          (await chooseFiles({})).forEach(services.files.receive)
        }
      />
    </>
  );
}

registerRootComponent(DevRoot);

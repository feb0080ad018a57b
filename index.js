import { registerRootComponent } from "expo";

import { createAttachments } from "./src/services/attachments";
import { createCamera } from "./src/services/camera";
import { createDevice } from "./src/services/device";
import { createFiles } from "./src/services/files";
import { createLightMeter } from "./src/services/lightMeter";
import { activateLanguage } from "./src/language/languages";
import { createLocale } from "./src/services/locale";
import { createLocationSource } from "./src/services/location";
import { createMapTiles } from "./src/services/mapTiles";
import { snapshot } from "./src/services/snapshot";
import { createSqlite } from "./src/services/sqlite";
import { createStorage } from "./src/services/storage";

const storage = createStorage();
const locale = createLocale(storage);
activateLanguage(locale.preferred());
const { createApp } = require("./app/createApp");

registerRootComponent(
  createApp({
    storage,
    locale,
    location: createLocationSource(),
    files: createFiles(),
    attachments: createAttachments(),
    snapshot,
    camera: createCamera(),
    sqlite: createSqlite(),
    lightMeter: createLightMeter(),
    device: createDevice(),
    mapTiles: createMapTiles({
      template: process.env.EXPO_PUBLIC_TILE_TEMPLATE,
      credit: process.env.EXPO_PUBLIC_TILE_CREDIT,
    }),
  }),
);

import { createFakeAttachments } from "./attachments";
import { createFakeFiles } from "./files";
import { createFakeLocation } from "./location";
import { createMemoryStorage, withWriteSwitch } from "./memoryStorage";
import { createMemorySqlite } from "./sqlite";

/** A stand-in for every service, steered by `conditions`. `log` counts what the device was asked to do. */
export function createStandIns({
  storage = createMemoryStorage(),

  loadSqlite,
  blobDatabase,
  ...fileHooks
}) {
  const conditions = {
    access: "granted",
    servicesOn: true,
    sendsFixes: true,
    isWalking: true,
    lat: 51.507351,
    lon: -0.127758,
    accuracyM: 8,
    mocked: false,
    hasLightSensor: true,
    lux: 12.5,
    failsStorage: false,
    failsFileWrites: false,
    canShare: true,
    allowsCamera: true,
  };
  const log = { settingsOpened: 0, buzzes: 0, cameraRequests: 0, wakeLocks: 0 };

  const services = {
    storage: withWriteSwitch(storage, () => conditions.failsStorage),

    location: createFakeLocation(conditions),
    files: createFakeFiles(conditions, fileHooks),
    sqlite: createMemorySqlite(loadSqlite),
    attachments: createFakeAttachments(conditions, blobDatabase),
    mapTiles: { source: () => null },
    lightMeter: {
      isAvailable: async () => conditions.hasLightSensor,
      watch(onLux) {
        onLux(conditions.lux);
        const timer = setInterval(() => onLux(conditions.lux), 250);
        return { remove: () => clearInterval(timer) };
      },
    },
    device: {
      hideSplash() {},
      setTheme() {},
      openSettings: () => void log.settingsOpened++,
      buzz: () => void log.buzzes++,
      stayAwake() {
        log.wakeLocks++;
        return () => void log.wakeLocks--;
      },
    },
  };
  return { conditions, log, services };
}

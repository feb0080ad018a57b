import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { LightSensor } from "expo-sensors";
import { Linking, Platform } from "react-native";
import { createMMKV } from "react-native-mmkv";

import { createDevice } from "../../src/services/device";
import { createLightMeter } from "../../src/services/lightMeter";
import { createLocationSource } from "../../src/services/location";
import { createMapTiles } from "../../src/services/mapTiles";
import { createStorage } from "../../src/services/storage";

// Each mock answers as that library's native source does.
jest.mock("expo-location", () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock("expo-sensors", () => ({
  LightSensor: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

describe("location", () => {
  function readingFrom(coords, rest) {
    const onReading = jest.fn();
    createLocationSource().watch(onReading);
    Location.watchPositionAsync.mock.lastCall[1]({
      coords: { latitude: 1, longitude: 2, accuracy: 8, ...coords },
      timestamp: 5.5,
      ...rest,
    });
    return onReading.mock.lastCall[0];
  }

  test("asks for a fix each second without movement or Google's dialog, and hears errors", () => {
    const onError = () => {};
    createLocationSource().watch(() => {}, onError);
    expect(Location.watchPositionAsync).toHaveBeenLastCalledWith(
      {
        accuracy: 5,
        timeInterval: 1000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      expect.any(Function),
      onError,
    );
  });

  test.each([
    [{ granted: false, status: "denied" }, "denied"],
    [{ granted: false, status: "undetermined" }, "undetermined"],
    [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
    [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
    [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  ])("reads %j as %s", async (response, access) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce(response);
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce(response);
    expect([
      await createLocationSource().readAccess(),
      await createLocationSource().askAccess(),
    ]).toEqual([access, access]);
  });

  test.each([
    [0, 0],
    [12, -1],
    [null, null],
  ])(
    "takes altitude %s with accuracy %s as unknown",
    (altitude, altitudeAccuracy) => {
      expect(readingFrom({ altitude, altitudeAccuracy })).toMatchObject({
        altitude: null,
        altitudeAccuracyM: null,
        altitudeDatum: null,
      });
    },
  );

  test("keeps a true altitude of 0, its datum and a mock provider", () => {
    expect(
      readingFrom({ altitude: 0, altitudeAccuracy: 3 }, { mocked: true }),
    ).toEqual({
      lat: 1,
      lon: 2,
      accuracyM: 8,
      altitude: 0,
      altitudeAccuracyM: 3,
      altitudeDatum: { ios: "sea_level", android: "ellipsoid" }[Platform.OS],
      mocked: true,
      timestamp: 5.5,
    });
  });
});

test("storage notices a remove or a clear that MMKV failed at without throwing", () => {
  createMMKV.mockReturnValue({
    remove: () => false,
    contains: () => true,
    clearAll() {},
    length: 1,
  });
  const file = createStorage().open("drafts");
  expect(createMMKV).toHaveBeenLastCalledWith({ id: "drafts" });
  expect(() => file.remove("b")).toThrow("Could not remove");
  expect(file.clear).toThrow("Could not clear");
});

test("tiles come from the user's template, or the built-in one, or nowhere", () => {
  const settings = { showBaseMap: true, tileTemplate: "", tileCredit: "" };
  const tiles = createMapTiles({ template: "built-in", credit: "Them" });
  expect(tiles.source(settings)).toEqual({
    template: "built-in",
    credit: "Them",
    headers: { "User-Agent": expect.stringMatching(/^Groundnote\/\d/) },
  });
  expect(
    tiles.source({ ...settings, tileTemplate: "mine", tileCredit: "Me" }),
  ).toMatchObject({ template: "mine", credit: "Me" });
  expect(tiles.source({ ...settings, showBaseMap: false })).toBeNull();
  expect(createMapTiles({}).source(settings)).toBeNull();
});

test("the light meter is unthrottled, and absent where asking fails", async () => {
  const onLux = jest.fn();
  createLightMeter().watch(onLux);
  LightSensor.addListener.mock.lastCall[0]({ illuminance: 4.5 });
  expect(onLux).toHaveBeenCalledWith(4.5);
  expect(LightSensor.setUpdateInterval).toHaveBeenCalledWith(0);
  LightSensor.isAvailableAsync.mockRejectedValueOnce(
    new Error("No such module"),
  );
  expect(await createLightMeter().isAvailable()).toBe(false);
});

test("the device opens settings, releases its wake lock, and shrugs off a missing vibrator", () => {
  Linking.openSettings.mockResolvedValueOnce();
  notificationAsync.mockRejectedValueOnce(new Error("Unavailable"));
  const device = createDevice();
  device.openSettings();
  device.buzz();
  device.stayAwake()();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(notificationAsync).toHaveBeenCalledWith("success");
  expect(deactivateKeepAwake.mock.calls).toEqual([
    activateKeepAwakeAsync.mock.lastCall,
  ]);
});

import * as Location from "expo-location";
import { Platform } from "react-native";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  // Left to its defaults, Android reports nothing until the phone has moved 25 m.
  timeInterval: 1000,
  distanceInterval: 0,
  // Declining Google's accuracy dialog would reject the watch, even with GPS on.
  mayShowUserSettingsDialog: false,
};

function accessOf({ granted, status, android, ios }) {
  if (!granted) return status === "undetermined" ? status : "denied";
  return android?.accuracy === "coarse" || ios?.accuracy === "reduced"
    ? "approximate"
    : "granted";
}

function readingOf({ coords, timestamp, mocked }) {
  const { altitude, altitudeAccuracy } = coords;
  // Unknown altitude is a negative accuracy on iOS, and 0 with 0 on Android.
  const hasAltitude =
    Number.isFinite(altitude) &&
    !(altitudeAccuracy < 0) &&
    Boolean(altitude || altitudeAccuracy);
  const datum = Platform.OS === "ios" ? "sea_level" : "ellipsoid";
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altitude: hasAltitude ? altitude : null,
    altitudeAccuracyM: (hasAltitude && altitudeAccuracy) || null,
    altitudeDatum: hasAltitude ? datum : null,
    mocked: mocked ?? null,
    // Unknown speed is negative on iOS, and 0 on Android.
    speed: coords.speed,
    timestamp,
  };
}

/** The phone's LocationSource. Access is "granted", "approximate", "denied" or "undetermined". */
export const createLocationSource = () => ({
  readAccess: async () =>
    accessOf(await Location.getForegroundPermissionsAsync()),
  askAccess: async () =>
    accessOf(await Location.requestForegroundPermissionsAsync()),
  servicesOn: () => Location.hasServicesEnabledAsync(),
  watch: (onReading, onError) =>
    Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => onReading(readingOf(position)),
      onError,
    ),
});

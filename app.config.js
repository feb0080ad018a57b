const { version } = require("./package.json");

const APP_ID = "org.groundnote.app";

// The location and sensor libraries link CoreMotion, and App Store Connect rejects a build without this text.
const MOTION =
  "Groundnote does not read motion or fitness data, and never asks for it.";

module.exports = {
  name: "Groundnote",
  slug: "groundnote",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: "#1e40af",
    },
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Groundnote records where each observation is made. Your location stays on this device.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION,
      },
    ],
    ["expo-sensors", { motionPermission: MOTION }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark.png",
        imageWidth: 240,
        backgroundColor: "#1e40af",
        dark: { backgroundColor: "#020617" },
      },
    ],
    "./plugins/withoutIosBackup",
  ],
};

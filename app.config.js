const { locales } = require("./lingui.config");
const { version } = require("./package.json");

const APP_ID = "org.groundnote.app";

const FILE_TYPE = "org.groundnote.file";

const permissionTextsIn = (locale) =>
  Object.fromEntries(
    Object.entries(require(`./src/language/locales/${locale}.js`).messages)
      .filter(([id]) => id.endsWith("UsageDescription"))
      .map(([id, text]) => [id, String(text)]),
  );

const {
  NSLocationWhenInUseUsageDescription: LOCATION,
  NSCameraUsageDescription: CAMERA,
  NSPhotoLibraryUsageDescription: LIBRARY,
  NSMotionUsageDescription: MOTION,
} = permissionTextsIn("en");

module.exports = {
  name: "Groundnote",
  slug: "groundnote",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    locales.map((locale) => [locale, { ios: permissionTextsIn(locale) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // iOS then hands the app a copy of its own.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Groundnote file",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Owner",
          LSItemContentTypes: [FILE_TYPE],
        },
        {
          CFBundleTypeName: "Table of points",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: [
            "public.comma-separated-values-text",
            "public.json",
          ],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: FILE_TYPE,
          UTTypeDescription: "Groundnote file",
          UTTypeConformsTo: ["public.data", "public.content"],
          UTTypeTagSpecification: {
            "public.filename-extension": ["groundnote"],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Android knows files by type, not name, and calls one with an ending of our own an octet stream.
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: [
          "application/octet-stream",
          "application/zip",
          "application/json",
          "application/geo+json",
          "application/geopackage+sqlite3",
          "application/gpx+xml",
          "application/vnd.google-earth.kml+xml",
          "application/vnd.google-earth.kmz",
          "text/csv",
          "text/comma-separated-values",
        ].map((mimeType) => ({ scheme: "content", mimeType })),
      },
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: "#1e40af",
    },
    blockedPermissions: [
      "android.permission.ACCESS_BACKGROUND_LOCATION",
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION,
      },
    ],
    // The barcode scanner would bring in Google's ML Kit, which reports its use.
    [
      "expo-camera",
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: LIBRARY,
        cameraPermission: CAMERA,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: locales }],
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
    // Built with the iOS 27 SDK, an app with no scene manifest crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "./plugins/withoutIosBackup",
  ],
};

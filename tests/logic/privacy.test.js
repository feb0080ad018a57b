import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import withoutIosBackup from "../../plugins/withoutIosBackup";

const MEANT = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
];

const run = (script, ...args) =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [path.join("node_modules/expo/bin", script), ...args, "--json"],
      { env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
    ),
  );

const { android, ios } = run("cli", "config", "--type", "introspect")._internal
  .modResults;
const { manifest } = android.manifest;

function librariesPermissions() {
  const folders = Object.keys(
    JSON.parse(fs.readFileSync("package-lock.json")).packages,
  ).filter(Boolean);
  return folders
    .flatMap((folder) =>
      ["android", "ReactAndroid"].map((part) =>
        path.join(folder, part, "src/main/AndroidManifest.xml"),
      ),
    )
    .filter(fs.existsSync)
    .flatMap((file) =>
      [
        ...fs
          .readFileSync(file, "utf8")
          .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ].map((match) => match[1]),
    );
}

test("Android gets only the permissions that we mean, counting the libraries' own", () => {
  const listed = manifest["uses-permission"].map(({ $ }) => $);
  const blocked = listed
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const asked = new Set([
    ...listed.map((entry) => entry["android:name"]),
    ...librariesPermissions(),
  ]);
  expect([...asked].filter((name) => !blocked.includes(name)).sort()).toEqual(
    MEANT.map((name) => `android.permission.${name}`),
  );
});

test("Android's cloud backup is off", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("both platforms offer to open a .groundnote file with the app", () => {
  const [{ UTTypeIdentifier, UTTypeTagSpecification }] =
    ios.infoPlist.UTExportedTypeDeclarations;
  expect(UTTypeTagSpecification["public.filename-extension"]).toEqual([
    "groundnote",
  ]);
  expect(ios.infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
    UTTypeIdentifier,
  ]);
  expect(
    manifest.application[0].activity[0]["intent-filter"].flatMap(
      ({ data = [] }) => data,
    ),
  ).toContainEqual({
    $: {
      "android:scheme": "content",
      "android:mimeType": "application/octet-stream",
    },
  });
});

test("iOS has a scene manifest, without which Xcode 27's builds crash", () => {
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

test("iOS describes foreground location and no background mode", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    // The development client's, which its own build step takes out of release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("the iOS plugin excludes the store from backups in Expo's own app delegate, once", async () => {
  const template = execFileSync(
    "tar",
    [
      "-xzOf",
      "node_modules/expo/template.tgz",
      "package/ios/HelloWorld/AppDelegate.swift",
    ],
    { encoding: "utf8" },
  );
  const apply = async (contents) =>
    (
      await withoutIosBackup({}).mods.ios.appDelegate({
        modResults: { contents },
        modRequest: {},
      })
    ).modResults.contents;
  const once = await apply(template);
  expect(once).toMatch(
    /didFinishLaunchingWithOptions[^]*"mmkv", "attachments"[^]*isExcludedFromBackup = true[^]*return super\.application/,
  );
  expect(await apply(once)).toBe(once);
  expect(require("../../app.config").plugins).toContain(
    "./plugins/withoutIosBackup",
  );
});

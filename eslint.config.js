const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const lingui = require("eslint-plugin-lingui");
const globals = require("globals");
const fs = require("node:fs");

// Each folder may import only itself and the ones listed for it.
const BASE = ["src/catalog", "src/language", "src/utils"];
const LOGIC = [
  "src/location",
  "src/map",
  "src/formats",
  "src/merge",
  "src/analysis",
  ...BASE,
];
const BELOW_FEATURES = [
  "components",
  "src/hooks",
  "src/context",
  "src/redux",
  "src/storage",
  ...LOGIC,
];
const FEATURES = fs
  .readdirSync(`${__dirname}/src/features`)
  .map((name) => `src/features/${name}`);
const MAY_IMPORT = {
  app: [...FEATURES, ...BELOW_FEATURES],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, BELOW_FEATURES])),
  "src/hooks": BELOW_FEATURES,
  "src/context": BELOW_FEATURES,
  components: LOGIC,
  "src/redux": ["src/storage", ...LOGIC],
  "src/services": ["src/storage", "src/utils"],
  "src/merge": ["src/formats", ...BASE],
  "src/analysis": ["src/location", ...BASE],
  "src/formats": BASE,
  "src/location": BASE,
  "src/map": BASE,
  "src/storage": BASE,
  "src/catalog": ["src/language", "src/utils"],
  "src/language": ["src/utils"],
  "src/utils": [],
  "index.js": ["app", "src/language", "src/services"],
};
const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...Object.keys(MAY_IMPORT), "dev", "tests", "bench"].filter(
    (other) => other !== target && !allowed.includes(other),
  ),
}));

const DEVICE_PACKAGES = [
  "react-native-mmkv",
  "expo-location",
  "expo-file-system",
  "expo-sharing",
  "expo-document-picker",
  "expo-camera",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-localization",
  "react-native-view-shot",
  "expo-linking",
  "expo-sqlite",
  "expo-sensors",
  "expo-haptics",
  "expo-keep-awake",
  "expo-splash-screen",
  "expo-system-ui",
];

const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
].map((use) => ({ ...use, message: "Hermes does not have it." }));

const BY_LOCALE = [
  "localeCompare",
  "toLocaleString",
  "toLocaleDateString",
  "toLocaleTimeString",
].map((property) => ({
  property,
  message: "It is slow on Hermes, and makes output depend on the locale.",
}));

module.exports = defineConfig([
  {
    ignores: [
      "dist",
      "android",
      "ios",
      "**/.expo",
      "test-results",
      "src/language/locales",
    ],
  },
  expo,
  {
    rules: {
      "no-unused-vars": ["error", { varsIgnorePattern: "^_$" }],
      "prefer-const": "error",
      "import/named": "error",
      "import/no-restricted-paths": ["error", { zones, basePath: __dirname }],
    },
  },
  {
    files: ["index.js", "{app,components,src}/**"],
    rules: {
      "no-console": "error",
      "no-restricted-properties": ["error", ...NOT_IN_HERMES, ...BY_LOCALE],
      "no-restricted-globals": ["error", "Intl", "WebAssembly", "__DEV__"],
    },
  },
  {
    files: ["{app,components,src}/**"],
    ignores: ["src/services/**"],
    rules: { "no-restricted-imports": ["error", ...DEVICE_PACKAGES] },
  },
  {
    files: ["{app,components}/**", "src/{features,hooks,context}/**"],
    ignores: ["components/theme.js"],
    plugins: { lingui },
    rules: {
      "lingui/no-unlocalized-strings": [
        "error",
        {
          // Codes, SVG commands, units and the app's name.
          ignore: [
            "^[a-z_][\\w.-]*$",
            "^[^a-z]*$",
            "^[Mmh][\\d .a-]*$",
            "^\\W*(k?m|h)\\W*$",
            "^(Groundnote|https:.*|[0-9a-f]{2})$",
          ],
          ignoreNames: [
            "testID",
            "key",
            "name",
            "transform",
            "fontFamily",
            "d",
          ],
          ignoreFunctions: [
            "navigate",
            "navigation.*",
            "goTo",
            "stampedFileName",
            "*.withTestId",
          ],
        },
      ],
    },
  },
  {
    files: [
      "{tests,bench,plugins}/**/*.js",
      "**/*.config.js",
      "dev/preview.js",
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

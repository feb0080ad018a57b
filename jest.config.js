// Packages that are published as untranspiled source.
const SOURCE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@reduxjs|react-redux|immer|standard-navigation|@exodus|saxen|geojson-vt|pbf|@mapbox";
const transformIgnorePatterns = [`node_modules/(?!(${SOURCE_PACKAGES}))`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/phone/**/*.test.js"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/tests/english.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/phone/support/setup.js"],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      setupFiles: ["<rootDir>/tests/english.js"],
      testMatch: ["<rootDir>/tests/logic/**/*.test.js"],
      transformIgnorePatterns,
    },
    phone("android"),
    phone("ios"),
  ],
};

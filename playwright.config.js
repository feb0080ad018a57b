const { defineConfig } = require("@playwright/test");

const { chromiumOptions } = require("./dev/preview");

module.exports = defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/support/build.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  reporter: "dot",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    timezoneId: "Europe/London",
    launchOptions: chromiumOptions(),
  },
});

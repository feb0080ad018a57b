const { expect, test: base } = require("@playwright/test");

const { servePreview } = require("../../../dev/preview");
const { Driver } = require("./Driver");

const TREE = ["Tree", { Condition: "Good" }];
const LUX = [
  "Brightness",
  { Lux: "12.5", Method: "Meter", "Sky condition": "Night" },
];
const BENCH = [
  "Sidewalk facility",
  { "Facility type": "Bench", Condition: "Damaged" },
];

const test = base.extend({
  preview: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await servePreview();
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],

  /** Makes fresh installs. Every test fails on a console error, or a request to anywhere but the app and its tiles. */
  install: async ({ browser, preview }, provide, testInfo) => {
    const problems = [];
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      const page = await context.newPage();
      const folder = `install-${contexts.push(context)}`;
      const app = new Driver(page, preview.url, (...parts) =>
        testInfo.outputPath(folder, ...parts),
      );
      const report = (text) =>
        app.expectedErrors?.test(text) || problems.push(text);
      page.on(
        "console",
        (message) => message.type() === "error" && report(message.text()),
      );
      page.on("pageerror", (error) => report(error.stack));
      page.on("request", (request) => {
        const { origin } = new URL(request.url());
        if (![preview.url, app.tileServer].includes(origin))
          problems.push(`Requested ${request.url()}`);
      });
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  app: async ({ install }, provide) => provide(await install()),

  /** An install that is showing a new, empty survey. */
  survey: async ({ app }, provide) => {
    await app.open();
    await app.newSurvey();
    await provide(app);
  },
});

const featuresOf = (file) => JSON.parse(file.text).features;

module.exports = { test, expect, featuresOf, TREE, LUX, BENCH };

// Saves a picture of every screen and dialog: npm run screenshots -- [390x844] [light|dark] [text scale] [tours]
const { chromium } = require("@playwright/test");
const path = require("node:path");

const {
  buildPreview,
  chromiumOptions,
  servePreview,
} = require("../../dev/preview");
const { Driver } = require("./support/Driver");
const { TOURS } = require("./support/tours");

const [size = "390x844", colorScheme = "light", textScale = "1", tours] =
  process.argv.slice(2);
const [width, height] = size.split("x").map(Number);
const folder = `dist/screenshots/${size}-${colorScheme}-${textScale}`;

// A browser has no system text size, so every rule is scaled, even where a phone would cap it.
function scaleText(factor) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    return insertRule.call(
      this,
      rule.replace(
        /(font-size|line-height):(\d+)px/g,
        (_, name, px) => `${name}:${px * factor}px`,
      ),
      index,
    );
  };
}

async function main() {
  buildPreview();
  const preview = await servePreview();
  const browser = await chromium.launch(chromiumOptions());
  const walk = async (tour) => {
    const page = await browser.newPage({
      viewport: { width, height },
      colorScheme,
      deviceScaleFactor: 2,
    });
    await page.addInitScript(scaleText, Number(textScale));
    await tour(
      new Driver(page, preview.url, (...parts) =>
        path.join(folder, "files", ...parts),
      ),
      async (name) => {
        await page.waitForTimeout(300);
        await page.screenshot({
          path: `${folder}/${name}.png`,
          style: "#controls { display: none }",
        });
      },
    );
  };
  const results = await Promise.allSettled(
    (tours?.split(",") ?? Object.keys(TOURS)).map((name) => walk(TOURS[name])),
  );
  await browser.close();
  preview.close();
  const failures = results.flatMap(({ reason }) => reason ?? []);
  if (failures.length > 0)
    throw new AggregateError(failures, "Some screens were not reached");
  console.log(`Saved in ${folder}`);
}

main();

const { expect, test } = require("./support/fixtures");
const { clippedWhenLonger } = require("./support/pseudoLanguage");
const { TOURS } = require("./support/tours");

test("the app follows the phone's language, until another is chosen in Settings", async ({
  install,
}) => {
  const app = await install({ locale: "de-AT" });
  await app.open();
  await app.tap("Einstellungen", "tab");
  await app.fill({ Sprache: "English" });
  await app.sees("No surveys yet");
  await app.open();
  await app.sees("No surveys yet");
});

for (const [title, tour] of Object.entries(TOURS)) {
  test(`words 40% longer clip nothing at 320×568: ${title}`, async ({
    install,
  }) => {
    test.slow();
    const app = await install({ viewport: { width: 320, height: 568 } });
    await tour(app, async (name) =>
      expect.soft(await clippedWhenLonger(app.page), name).toEqual([]),
    );
  });
}

const { expect, featuresOf, test, TREE } = require("./support/fixtures");

const table = (name, lat) => ({
  name,
  bytes: Buffer.from(`lat,lon,species\n${lat},2.5,Elm`),
});

test("a file waits for a half-filled form, and then leaves no screen under its import", async ({
  survey: app,
}) => {
  await app.startCapture(["Tree", { Species: "Oak", Condition: "Good" }]);
  await app.openWith(table("elms.csv", 1.5));
  await app.sees("Finish here to open it");
  await expect(app.field("Species")).toHaveValue("Oak");
  for (const name of ["Save", "Add another", "Open file", "Continue"])
    await app.tap(name);
  await app.finishImport();
  await expect(app.rows).toHaveText([/Elm/]);
  await app.tap("Back");
  await app.openSurvey();
  await expect(app.rows).toHaveText([/Oak/]);
});

test("a file waits for a question and for a selection, and can be put aside", async ({
  survey: app,
}) => {
  await app.capture(TREE);
  await app.tap("Survey menu");
  await app.openWith(table("elms.csv", 1.5));
  await app.tap("Select");
  await app.sees("Finish here to open it");
  await app.tap("Don't open it");
  await app.misses("elms.csv");
  await expect(app.rows).toHaveCount(1);
});

test("a file waits for a save that is waiting for its fix", async ({
  survey: app,
}) => {
  await app.capture(TREE);
  await app.open("", { sendsFixes: false });
  await app.openSurvey();
  await app.openRow("Tree");
  for (const name of ["Re-capture location", "Replace location"])
    await app.tap(name);
  await app.openWith(table("elms.csv", 1.5));
  await app.sees("Finish here to open it");
  await app.emit();
  await app.sees("Ready to import");
});

test("files that are opened one after another are each imported", async ({
  app,
}) => {
  await app.open();
  await app.openWith(table("north.csv", 1.5));
  await app.sees("Match columns");
  await app.openWith(table("south.csv", -1.5));
  await app.tap("Continue");
  await app.sees("Review import");
  await app.sees("Finish here to open it");
  await app.finishImport();
  for (const name of ["Open file", "Continue"]) await app.tap(name);
  await app.sees("Review import");
  await app.tap("Import");
  await app.sees("Import finished");
  await app.openWith(table("east.csv", 3.5));
  await app.tap("Continue");
  await app.finishImport();
  await app.tap("Back");
  for (const name of ["north", "south", "east"]) await app.sees(name);
});

for (const [girth, diameter] of [
  [undefined, 50],
  ["30", 9.5],
])
  test(`an interrupted edit with ${girth ?? "nothing"} typed as a girth saves ${diameter} cm after a colleague's 50`, async ({
    survey: app,
  }) => {
    await app.capture([
      "Tree",
      { Condition: "Good", "Trunk diameter (cm)": "30" },
    ]);
    const { name, text } = await app.export("CSV");
    await app.openRow("30 cm");
    await app.tap("Edit");
    await app.tap("Girth", "radio");
    await app.fill({ Species: "Oak", ...(girth && { "Girth (cm)": girth }) });

    await app.open();
    await app.openWith({
      name,
      bytes: Buffer.from(text.replace(",30.0,", ",50.0,")),
    });
    await app.finishImport();
    for (const button of ["Review an unfinished edit", "Save"])
      await app.tap(button);
    expect(featuresOf(await app.export("GeoJSON"))).toMatchObject([
      { properties: { tree_species: "Oak", tree_trunkDiameterCm: diameter } },
    ]);
  });

const { expect, featuresOf, test } = require("./support/fixtures");

const RAMP = ["Kerb ramp", { "Kerb type": "Flush", "Width (cm)": "90" }];

test.beforeEach(async ({ survey: app }) => {
  await app.openTypes();
  for (const name of [/^Kerb ramp/, "Save"]) await app.tap(name);
  await app.sees("Your types");
});

async function editType(app, changes = {}) {
  await app.openTypes();
  await app.text("Kerb ramp").first().click();
  await app.tap("Edit");
  for (const [field, entries] of Object.entries(changes)) {
    await app.tap(`Edit ${field}`);
    await app.fill(entries);
    await app.tap("Done");
  }
  await app.sees("Edit type");
}

const expectRamp = async (app) =>
  expect(featuresOf(await app.export("GeoJSON"))).toMatchObject([
    { properties: { kerbramp_kerbType: "flush", kerbramp_widthCm: 90 } },
  ]);

test("a type's draft can't change the meaning of what was recorded since", async ({
  survey: app,
}) => {
  await editType(app);
  await editType(app, {
    "Kerb type": { "Option 1": "None" },
    Width: { Unit: "mm" },
    Severity: { Label: "Barrier" },
  });
  await app.misses(/^What you had entered is back/);
  await app.open();
  await app.openSurvey();
  await app.capture(RAMP);

  await editType(app);
  for (const text of [/^Kerb type is in use/, /^Width is in use/, "Barrier"])
    await app.sees(text);
  await app.tap("Save");
  await app.sees("Your types");
  await app.open();
  await app.openSurvey();
  await expect(app.rows).toHaveText([/Flush/]);
  await expectRamp(app);
});

test("an entry that waits for its fix keeps its values through an edit of its type", async ({
  survey: app,
}) => {
  await app.open("", { sendsFixes: false });
  await app.openSurvey();
  await app.startCapture(RAMP);
  await app.tap("Keep adding", "switch");
  await app.tap("Save");
  await expect(app.field("Width (cm)")).toHaveValue("");

  await editType(app, { Width: { Maximum: "50" } });
  await app.tap("Edit Kerb type");
  await app.sees("This field holds values, so its kind can't change");
  for (const name of ["Retire field", "Save"]) await app.tap(name);
  await app.sees("Your types");
  await app.open();
  await app.openSurvey();
  for (const name of ["Add", "Continue", "Save it here"]) await app.tap(name);
  await app.sees("1 saved");
  await app.tap("Back");
  await expectRamp(app);
});

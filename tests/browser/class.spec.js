const { expect, featuresOf, test } = require("./support/fixtures");

const RAMP = ["Kerb ramp", { "Kerb type": "Flush", "Width (cm)": "90" }];

async function editWidth(app, width) {
  await app.openRow("Flush");
  await app.tap("Edit");
  await app.fill({ "Width (cm)": width });
  await app.tap("Save");
  await app.fact("Width", `${width} cm`);
  await app.tap("Back");
}

async function withKerbRamp(app) {
  await app.openTypes();
  await app.tap(/^Kerb ramp/);
  await app.tap("Save");
  await app.sees("Your types");
  await app.open();
  await app.newSurvey();
  await app.capture(RAMP);
}

test("a survey is handed out in one file, worked on, and handed in with each difference shown", async ({
  app: instructor,
  install,
}) => {
  await withKerbRamp(instructor);
  const handOut = await instructor.shareSurvey();
  expect(handOut.name).toMatch(/^park-transect_.*\.groundnote$/);
  await editWidth(instructor, "95");

  const student = await install();
  await student.open();
  await student.openWith(handOut);
  await student.fact("To add", "1");
  await student.sees(/^New type: Kerb type/);
  await student.fill({ "Your name": "Ana" });
  await student.finishImport();
  await editWidth(student, "120");
  await student.startCapture(["Kerb ramp", { "Kerb type": "Rolled" }]);
  await student.sees("Tick all that apply");
  for (const name of ["Ponding", "Cracked"])
    await student.tap(name, "checkbox");
  await student.tap("Save");
  await student.tap("Done");

  await instructor.openWith(await student.shareSurvey());
  await expect(
    instructor.control("This phone: 95 cm", "radio"),
  ).not.toBeChecked();
  await expect(instructor.control(/: 120 cm$/, "radio")).toBeChecked();
  await instructor.tap("This phone: 95 cm", "radio");
  await instructor.finishImport();
  expect(featuresOf(await instructor.export("GeoJSON"))).toMatchObject([
    { properties: { kerbramp_widthCm: 95, observer: null } },
    { properties: { kerbramp_defects: "cracked;ponding", observer: "Ana" } },
  ]);
});

test("retyping a used option says how many observations it changes, and can add a new one instead", async ({
  app,
}) => {
  await withKerbRamp(app);
  await app.tap("Back");
  await app.tap("Settings", "tab");
  await app.tap(/^Observation types/);
  await app.text("Kerb ramp").first().click();
  await app.tap("Edit");
  expect(await app.text("Lip height (mm)").last().innerText()).toBe(
    "LIP HEIGHT (mm)",
  );
  await app.tap("Edit Kerb type");
  await app.fill({ "Option 1": "None" });
  await app.tap("Done");
  await app.sees(/^1 observation recorded as “Flush” would read “None”/);
  await app.tap("Add as a new option");
  await app.tap("Menu for option 5");
  await app.tap("Move up");
  await app.tap("Done");
  await expect(app.field("Kerb type").locator("option")).toHaveText([
    "Choose…",
    "None",
    "Lowered",
    "Rolled",
    "Flush",
    "Raised",
    "Other",
  ]);
  await app.tap("Save");
  await app.sees("Your types");
  await app.open();
  await app.openSurvey();
  await expect(app.rows).toHaveText([/Flush/]);
});

const { expect } = require("@playwright/test");
const fs = require("node:fs");

/** Uses the app as a surveyor would, and counts the taps. */
class Driver {
  taps = 0;

  constructor(page, url, outputPath) {
    Object.assign(this, { page, url, outputPath });
  }

  async open(query = "", conditions = {}) {
    await this.page.goto(`${this.url}/?${query}`);
    await this.page.getByRole("heading").first().waitFor();
    await this.set(conditions);
  }

  set = (changes) =>
    this.page.evaluate(
      (values) => void Object.assign(window.groundnote.conditions, values),
      changes,
    );

  emit = (reading) =>
    this.page.evaluate(
      (values) => window.groundnote.services.location.emit(values),
      reading,
    );

  /** Makes any screen with a map throw while it is drawn. */
  breakMaps() {
    this.expectedErrors = /is not a function/;
    return this.page.evaluate(
      () => delete window.groundnote.services.mapTiles.source,
    );
  }

  /** Makes each read of a survey's file take this long. */
  slowReads = (milliseconds) =>
    this.page.evaluate((delay) => {
      const { storage } = window.groundnote.services;
      const { open } = storage;
      const isFirst = window.readDelay === undefined;
      window.readDelay = delay;
      if (!isFirst) return;
      storage.open = (name) => ({
        ...open(name),
        get(key) {
          const end = performance.now() + window.readDelay;
          while (performance.now() < end);
          return open(name).get(key);
        },
      });
    }, milliseconds);

  log = () =>
    this.page.evaluate(() => {
      const { log, services } = window.groundnote;
      return {
        ...log,
        watchers: services.location.watchers?.size,
        files: services.files.written.length,
      };
    });

  text = (text) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });

  sees = (text) => expect(this.text(text).first()).toBeVisible();

  misses = (text) => expect(this.text(text)).toHaveCount(0);

  // A dialog is drawn last, so its button wins over one of the same name beneath.
  control = (name, role = "button") =>
    this.page.getByRole(role, { name, exact: true }).last();

  field = (label) =>
    this.page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .first();

  get rows() {
    // FlashList recycles its rows, so their order in the document is not their order on screen.
    return this.page.getByTestId("observation").filter({ visible: true });
  }

  rowTexts = () =>
    this.rows.evaluateAll((rows) =>
      rows
        .sort(
          (a, b) =>
            a.getBoundingClientRect().top - b.getBoundingClientRect().top,
        )
        .map((row) => row.innerText.split("\n")[1]),
    );

  async tap(name, role) {
    this.taps++;
    await this.control(name, role).click();
  }

  async menu(item) {
    await this.tap("Survey menu");
    await this.tap(item);
  }

  async openRow(text) {
    this.taps++;
    await this.rows.filter({ hasText: text }).first().click();
  }

  /** Types into text boxes and chooses in pickers, by label. */
  async fill(entries) {
    for (const [label, value] of Object.entries(entries)) {
      const field = this.field(label);
      if ((await field.evaluate((node) => node.tagName)) === "SELECT")
        await field.selectOption({ label: value });
      else await field.fill(value);
    }
  }

  async newSurvey(name = "Park transect") {
    await this.tap("New survey");
    await this.fill({ Name: name });
    await this.tap("Save");
    await this.sees("0 observations");
  }

  openSurvey = (name = "Park transect") => this.text(name).click();

  async startCapture([type, entries]) {
    await this.tap("Add");
    await this.tap(type, "radio");
    await this.fill(entries);
  }

  async capture(...points) {
    for (const point of points) {
      if (point[2]) await this.set({ isWalking: false, ...point[2] });
      await this.startCapture(point);
      await this.tap("Save");
      if (point[2]?.accuracyM > 30) await this.tap("Save anyway");
      await this.tap("Done");
    }
  }

  /** Presses a button that hands over a file. */
  async download(button) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tap(button),
    ]);
    const name = download.suggestedFilename();
    const path = this.outputPath(String(this.taps), name);
    await download.saveAs(path);
    const bytes = fs.readFileSync(path);
    return { name, path, bytes, text: bytes.toString() };
  }

  /** Exports the open survey and comes back to it. */
  async export(format) {
    await this.tap("Export");
    await this.tap(format, "radio");
    const file = await this.download("Export");
    await this.tap("Back");
    return file;
  }

  /** Presses a button that opens the file chooser, and gives it files with a `name`, and `bytes` or `text`. */
  async upload(button, ...files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(button),
    ]);
    await chooser.setFiles(
      files.map(({ name, bytes, text }) => ({
        name,
        mimeType: "application/octet-stream",
        buffer: bytes ?? Buffer.from(text),
      })),
    );
  }

  /** Starts the app afresh, and goes to its observation types. */
  async openTypes() {
    await this.open();
    await this.tap("Settings", "tab");
    await this.tap(/^Observation types/);
  }

  async shareSurvey() {
    await this.tap("Survey menu");
    await this.tap("Share survey");
    const file = await this.download("Share");
    await this.tap("Back");
    return file;
  }

  /** As if the file had been tapped in a message. */
  openWith = ({ name, bytes }) =>
    this.page.evaluate(
      (file) =>
        window.groundnote.services.files.receive(
          new File([Uint8Array.from(file.bytes)], file.name),
        ),
      { name, bytes: [...bytes] },
    );

  async startImport(...files) {
    await this.tap("Import");
    await this.upload("Choose files", ...files);
  }

  async finishImport() {
    await this.sees("Review import");
    await this.tap("Import");
    await this.tap("Open survey");
  }

  /** Expects a label to have this value beside it. */
  fact = (label, value) =>
    expect(
      this.text(label).first().locator("xpath=following-sibling::*[1]"),
    ).toHaveText(value);
}

module.exports = { Driver };

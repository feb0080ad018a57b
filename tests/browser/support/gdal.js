const { test } = require("@playwright/test");
const { execFileSync, spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const CSV_OPTIONS = [
  "X_POSSIBLE_NAMES=lon",
  "Y_POSSIBLE_NAMES=lat",
  "AUTODETECT_TYPE=YES",
].flatMap((option) => ["-oo", option]);
const opening = (file) => [
  file.path,
  ...(file.name.endsWith(".csv") ? CSV_OPTIONS : []),
];

/** Skips the test where GDAL is missing, except in CI, where it then fails. */
function needsGdal() {
  const isMissing =
    !process.env.CI && Boolean(spawnSync("ogrinfo", ["--version"]).error);
  if (isMissing)
    console.log(`Skipped, as GDAL is not installed: ${test.info().title}`);
  test.skip(isMissing);
}

const ogrinfo = (file) =>
  execFileSync("ogrinfo", ["-ro", "-al", ...opening(file)], {
    encoding: "utf8",
  });

function ogr2ogr(file, name, ...options) {
  const target = path.join(path.dirname(file.path), name);
  execFileSync("ogr2ogr", [target, ...opening(file), ...options]);
  return { name, text: fs.readFileSync(target, "utf8") };
}

module.exports = { needsGdal, ogrinfo, ogr2ogr };

// Fails unless each phone bundle is Hermes bytecode with nothing from dev/ in it, and prints its size.
const assert = require("node:assert/strict");
const fs = require("node:fs");

const HERMES_MAGIC = "c61fbc03c103191f";

const read = (name) => fs.readFileSync(`dist/phone/${name}`);
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(1)} MB`;
const { fileMetadata } = JSON.parse(read("metadata.json"));

for (const platform of ["android", "ios"]) {
  const { bundle, assets } = fileMetadata[platform];
  const code = read(bundle);
  const { sources } = JSON.parse(read(`${bundle}.map`));
  const ours = sources.filter((source) => !source.includes("node_modules"));

  assert.equal(code.toString("hex", 0, 8), HERMES_MAGIC);
  assert.ok(ours.some((source) => source.endsWith("src/services/location.js")));
  assert.deepEqual(
    ours.filter((source) => /^\/?(dev|tests|bench)\//.test(source)),
    [],
  );

  const assetBytes = assets.reduce(
    (sum, { path }) => sum + read(path).length,
    0,
  );
  console.log(
    `${platform}: ${megabytes(code.length)} of bytecode, ${megabytes(assetBytes)} of assets`,
  );
}

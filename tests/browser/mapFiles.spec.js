const { execSync } = require("node:child_process");
const fs = require("node:fs");

const { expect, test, TREE } = require("./support/fixtures");
const { needsGdal } = require("./support/gdal");

const HERE = { lat: 43.7712, lon: 11.2534 };
const corners = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
  [-1, -1],
].map(([x, y]) => [HERE.lon + x * 0.0001, HERE.lat + y * 0.00007]);
const SQUARE = JSON.stringify({
  type: "Feature",
  properties: { name: "Plot" },
  geometry: { type: "Polygon", coordinates: [corners] },
});

/** The middle of the pixels on the map that have about this colour. */
async function middleOf({ page }, colour) {
  const png = await page.getByTestId("map").screenshot();
  return page.evaluate(
    async ([bytes, wanted]) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        "2d",
      );
      context.drawImage(image, 0, 0);
      const { data, width } = context.getImageData(
        0,
        0,
        image.width,
        image.height,
      );
      let [x, y, count] = [0, 0, 0];
      for (let at = 0; at < data.length / 4; at++)
        if (
          wanted.every(
            (part, index) => Math.abs(data[4 * at + index] - part) < 2,
          )
        )
          [x, y, count] = [
            x + (at % width) + 0.5,
            y + Math.floor(at / width) + 0.5,
            count + 1,
          ];
      return [x / count, y / count];
    },
    [[...png], colour],
  );
}

const MAPS = {
  vector: {
    colour: [0xc3, 0xdc, 0xf0],
    command:
      "ogr2ogr map.mbtiles square.geojson -nln water -dsco MINZOOM=14 -dsco MAXZOOM=17",
  },
  raster: {
    colour: [255, 0, 0],
    command:
      "ogr2ogr -t_srs EPSG:3857 square.gpkg square.geojson && gdal_rasterize -burn 255 -burn 0 -burn 0 -ot Byte -tr 0.1 0.1 square.gpkg map.tif && gdal_translate map.tif map.mbtiles",
  },
};

for (const [kind, { colour, command }] of Object.entries(MAPS)) {
  test(`after a reload, a pin and an outline sit within 1 px of their mark on a ${kind} map file`, async ({
    survey: app,
  }, testInfo) => {
    needsGdal();
    fs.writeFileSync(testInfo.outputPath("square.geojson"), SQUARE);
    execSync(command, { cwd: testInfo.outputPath(), stdio: "pipe" });
    const bytes = fs.readFileSync(testInfo.outputPath("map.mbtiles"));

    await app.capture([...TREE, HERE]);
    await app.menu("Outlines");
    await app.upload("Add outlines", { name: "plot.geojson", text: SQUARE });
    await app.sees("1 outline · Plot");
    await app.open();
    await app.tap("Settings", "tab");
    await app.upload("Add a map file", {
      name: "cut.mbtiles",
      bytes: bytes.subarray(0, bytes.length / 2),
    });
    await app.sees(/^cut.mbtiles is/);
    await app.upload("Add a map file", { name: "map.mbtiles", bytes });
    await app.sees(/ MB · /);

    await app.open();
    await app.openSurvey();
    await app.tap("Map", "radio");
    await app.tap("Zoom out");
    const [x, y] = (
      await app.page
        .getByTestId("pins")
        .locator("path")
        .last()
        .getAttribute("d")
    )
      .match(/\d+/g)
      .map(Number);
    for (const wanted of [colour, [0x7e, 0x22, 0xce]])
      await expect
        .poll(() =>
          middleOf(app, wanted).then((mark) =>
            Math.max(Math.abs(mark[0] - x), Math.abs(mark[1] - y)),
          ),
        )
        .toBeLessThanOrEqual(1);

    await app.tap("Back");
    await app.tap("Settings", "tab");
    await app.tap("Remove map.mbtiles");
    await app.tap("Delete");
    await expect
      .poll(() =>
        app.page.evaluate(
          () => window.groundnote.services.attachments.blobs.size,
        ),
      )
      .toBe(0);
  });
}

const { execSync } = require("node:child_process");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const serve = require("serve-handler");

// What browser tests and benchmarks need to drive the preview build.

/** Silent unless it fails. */
const buildPreview = () =>
  void execSync("npm run build:preview", { stdio: "pipe" });

/** Starts a server on a free loopback port. */
async function listen(handler) {
  const server = http.createServer(handler);
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

const servePreview = () =>
  listen((request, response) =>
    serve(request, response, { public: path.resolve("dist/preview") }),
  );

function chromiumOptions() {
  const onPath = ["chromium", "chromium-browser", "google-chrome"].flatMap(
    (name) =>
      process.env.PATH.split(path.delimiter).map((folder) =>
        path.join(folder, name),
      ),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? onPath.find(fs.existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.",
    );
  return {
    executablePath,
    args: [
      "--disable-quic",
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}

module.exports = { buildPreview, chromiumOptions, listen, servePreview };

const { cpSync } = require("node:fs");
const { join } = require("node:path");
const { version } = require("maplibre-gl/package.json");

/** The browser's map loads its worker by URL, so Metro must serve the file as it is. */
module.exports = function publishMapWorker() {
  cpSync(
    require.resolve("maplibre-gl/dist/maplibre-gl-worker.mjs"),
    join(__dirname, "public", "map", `worker-${version}.mjs`),
    { force: false },
  );
};

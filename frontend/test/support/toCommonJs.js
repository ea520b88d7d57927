const { transformSync } = require("esbuild");

// For libraries in plain JavaScript, on which Babel would spend much of a first run.
module.exports = {
  process: (source) => ({
    code: transformSync(source, { format: "cjs" }).code,
  }),
};

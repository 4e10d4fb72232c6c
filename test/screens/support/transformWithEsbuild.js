const { transformSync } = require("esbuild");

const OPTIONS = { format: "cjs", supported: { "dynamic-import": false }, logLevel: "error" };

module.exports = { process: (source) => ({ code: transformSync(source, OPTIONS).code }) };

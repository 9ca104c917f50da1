const { expo } = require("../app.json");

// Asset and plugin paths are relative to the project root, which is this directory for the dev entry.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...config, platforms: [...config.platforms, "web"] };

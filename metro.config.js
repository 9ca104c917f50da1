const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// With inline requires a module loads on first use, so the Board opens before the sorter loads.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;

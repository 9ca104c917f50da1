const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const productionConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions =
  productionConfig.transformer.getTransformOptions;
config.watchFolders = [path.join(__dirname, "..")];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/]\.\w+[\\/]/,
];
// In the browser preview, SQLite is a WebAssembly file.
config.resolver.assetExts.push("wasm");

module.exports = config;

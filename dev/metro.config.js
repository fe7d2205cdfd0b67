const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")]; // The app's source is one folder up.
config.resolver.assetExts.push("wasm"); // SQLite in the browser.

module.exports = config;

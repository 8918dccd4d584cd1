const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];
// The web bundle contains expo-sqlite, which imports a .wasm file, although it never runs it.
config.resolver.assetExts.push('wasm');

module.exports = config;

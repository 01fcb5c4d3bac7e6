const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
// This directory is its own Expo project, and the app's source is in its parent.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();
config.resolver.resolveRequest = releaseConfig.resolver.resolveRequest;

module.exports = config;

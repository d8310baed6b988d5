const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// By default Metro watches the npm workspaces, and the app's source is in their parent directory.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces and their packages; the shared rules lie beside them.
config.watchFolders.push(path.join(__dirname, '../domain'));

module.exports = withNativeWind(config, { input: './src/styles/global.css', inlineRem: 16 });

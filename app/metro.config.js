const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// The shared rules and the installed packages are beside this folder, not in it.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['core', 'node_modules'].map(name =>
    path.resolve(__dirname, '..', name),
  ),
});

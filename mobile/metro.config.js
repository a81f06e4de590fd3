const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The packages and the hoisted node_modules are outside mobile/.
  watchFolders: [path.resolve(__dirname, '..')],
  server: {
    // A debug build would fetch each import() by its path from mobile/, and no URL reaches ../packages.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
});

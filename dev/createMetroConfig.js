const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Expo's default config for a dev entry. `watchFolders` makes Fast Refresh cover src/. */
module.exports = function createMetroConfig(entryDirectory) {
  return {
    ...getDefaultConfig(entryDirectory),
    watchFolders: [path.resolve(entryDirectory, "../..")],
  };
};

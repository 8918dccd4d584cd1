const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

/** Returns the ES modules of the package `packageName`, in the form of Metro's `blockList`. */
function buildInlineRequiresBlockList(packageName) {
  const directory = path.dirname(require.resolve(packageName));
  const fileNames = fs.readdirSync(directory, { recursive: true });
  const modulePaths = fileNames
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.join(directory, fileName));
  return Object.fromEntries(modulePaths.map((modulePath) => [modulePath, true]));
}

// Inlined, Drizzle's imports cost several `require` calls for each column of each row.
const inlineRequires = { blockList: buildInlineRequiresBlockList('drizzle-orm') };

// Evaluates each module at its first use. Expo's default evaluates all of them at startup.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires },
});

module.exports = config;

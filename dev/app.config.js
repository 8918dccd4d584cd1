const path = require('node:path');
const { getConfig } = require('expo/config');

const repositoryRoot = path.dirname(require.resolve('../package.json'));
const { name, slug, scheme, version, userInterfaceStyle, experiments } =
  getConfig(repositoryRoot).exp;

// Native projects are generated from the root config; this one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/logo.png' },
};

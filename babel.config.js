module.exports = {
  presets: ['babel-preset-expo'],
  // Both plugins reduce the bundle's size.
  env: {
    production: {
      plugins: ['react-native-paper/babel', require.resolve('./scripts/babelPluginJsonParse')],
    },
  },
};

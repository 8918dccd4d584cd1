module.exports = {
  presets: ['babel-preset-expo'],
  // These plugins reduce the bundle's size.
  env: {
    production: {
      plugins: [
        'react-native-paper/babel',
        require.resolve('./scripts/babelPluginPackedTable'),
        require.resolve('./scripts/babelPluginRuntimeRegExp'),
      ],
    },
  },
};

module.exports = {
  presets: ['babel-preset-expo'],
  // Loads only the Paper components that are imported, in release bundles and in tests.
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['react-native-paper/babel'] },
  },
};

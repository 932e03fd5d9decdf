module.exports = function createBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper imports to single modules, which keeps unused components out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};

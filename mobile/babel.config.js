module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Keeps the Paper components that the app does not use out of its bundles.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});

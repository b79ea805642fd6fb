module.exports = {
  presets: ['babel-preset-expo'],
  // Scenes are imported as SVG text, so that the app can recolor them.
  plugins: [['inline-import', { extensions: ['.svg'] }]],
};

const { colors } = require('./src/styles/colors');

module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  // The app has one light look; with the default, 'media', NativeWind throws on the web.
  darkMode: 'class',
  theme: { extend: { colors } },
};

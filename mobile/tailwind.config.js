const { colors } = require('./src/styles/colors');

module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  // The app has one light look; with the default, 'media', NativeWind throws on the web.
  darkMode: 'class',
  // Tailwind's reset colours placeholders with gray-400, which is too pale to read.
  theme: { extend: { colors: { ...colors, gray: { 400: colors.muted } } } },
};

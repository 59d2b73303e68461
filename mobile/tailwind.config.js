const path = require('node:path');

const { light, fixed } = require('./src/theme/colors.json');

const themedColors = Object.fromEntries(
  Object.keys(light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors: { ...themedColors, ...fixed }, maxWidth: { content: '720px', form: '440px' } } },
};

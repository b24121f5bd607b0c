const { lightColors } = require('./src/theme/colors');
const { fontFamilies } = require('./src/theme/typography');

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a phone each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour placeholders with gray-400, whose default has too little contrast.
      gray: { 400: 'var(--textMuted)' },
      ...Object.fromEntries(Object.keys(lightColors).map((name) => [toKebabCase(name), `var(--${name})`])),
    },
    fontFamily: fontFamilies,
    extend: { borderRadius: { field: '14px', card: '18px', sheet: '24px' }, spacing: { control: '52px' } },
  },
};

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    env: {
      // Bundles only the Paper components that are imported.
      production: { plugins: ['react-native-paper/babel'] },
      // Jest's CommonJS runtime has no import().
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    ['module:react-native-dotenv', { quiet: true }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Jest runs CommonJS modules, so `import()` must become `require()`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};

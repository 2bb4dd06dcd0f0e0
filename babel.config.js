/** On the web, worklets run on the main thread and need no serialised copy of their source. */
const WEB_WORKLETS_PLUGIN = [
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [WEB_WORKLETS_PLUGIN] : [],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});

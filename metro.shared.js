const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Creates the Metro configuration for the production entry or the dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate a module at its first use, so launch runs only Day Log's code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    // The browser's rem, so that the web build shows the sizes that phones show.
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel converts the imports, as it does in Jest and in React Native's own template. Expo's
// conversion adds a getter for every export, 0.2 MB of bytecode in all.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;

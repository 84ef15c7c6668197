const path = require('node:path');

const releaseConfig = require('@rondalog/mobile/metro.config.cjs');
const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls this function, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
// On Node 20, Expo does not discover the other workspaces, and edits in them would not reload.
config.watchFolders = ['node_modules', 'domain', 'mobile'].map((directoryName) =>
  path.join(__dirname, '..', directoryName),
);
// In a browser, expo-sqlite runs on WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');
const { servePreview } = require('./dev/preview/servePreview');

const config = getDefaultConfig(__dirname);

// The preview runs expo-sqlite's WebAssembly build.
config.resolver.assetExts.push('wasm');

config.server.enhanceMiddleware = middleware => (request, response, next) =>
  servePreview(request, response, () => middleware(request, response, next));

module.exports = config;

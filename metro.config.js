const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm'); // SQLite in the browser
config.resolver.sourceExts.push('sql'); // migrations

module.exports = config;

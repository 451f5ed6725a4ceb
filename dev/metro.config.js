const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withInlineRequires } = require('../scripts/withInlineRequires');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder.
config.resolver.assetExts.push('wasm');

module.exports = withInlineRequires({
  ...config,
  watchFolders: [path.join(__dirname, '..')],
});

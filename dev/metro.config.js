const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withInlineRequires } = require('../scripts/withInlineRequires');

module.exports = withInlineRequires({
  ...getDefaultConfig(__dirname),
  watchFolders: [path.join(__dirname, '..')],
});

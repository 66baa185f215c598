const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tsv');

module.exports = withNativeWind(
  { ...config, watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);

// Metro's dev server calls this function, which Node 20 lacks.
require('core-js/actual/promise/with-resolvers');

const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, blockList, sourceExts } = defaultConfig.resolver;

/** Metro neither crawls nor watches these directories, so an import from one of them fails. */
const BLOCKED_DIRECTORIES = [
  '.cache',
  'android',
  'build',
  'coverage',
  'dev',
  'e2e',
  'ios',
  'screenshots',
  'scripts',
  'server',
  'test-results',
  'tests',
  'vendor',
];

function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\]|$)`);
}

module.exports = mergeConfig(defaultConfig, {
  // SVG files are compiled to react-native-svg components instead of being copied as assets.
  transformer: { babelTransformerPath: require.resolve('react-native-svg-transformer/react-native') },
  resolver: {
    assetExts: assetExts.filter((extension) => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    blockList: BLOCKED_DIRECTORIES.map(buildDirectoryPattern).concat(blockList),
  },
});

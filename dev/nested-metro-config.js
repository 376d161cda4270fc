const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const root = path.dirname(__dirname);

/** The Metro config of an entry point that is an Expo project of its own, in `folder`. */
module.exports = (folder) =>
  withNativeWind(
    { ...getDefaultConfig(folder), watchFolders: [root] },
    {
      input: path.join(root, 'global.css'),
      configPath: path.join(root, 'tailwind.config.ts'),
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = 'android.permission.INTERNET';

/**
 * The main manifest blocks INTERNET. A debug build needs it to reach Metro, so its own manifest,
 * which outranks the main one, puts it back. Expo has no safer mod for these files.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(
          mod.modRequest.platformProjectRoot,
          `app/src/${variant}/AndroidManifest.xml`,
        );
        const { manifest } = await readAndroidManifestAsync(file);
        manifest['uses-permission'] = [
          ...(manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET),
          { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
        ];
        await writeAndroidManifestAsync(file, { manifest });
      }
      return mod;
    },
  ]);

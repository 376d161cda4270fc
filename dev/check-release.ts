// Checks what can be known of a release without a native SDK: its config and its bundles.
import type { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT = 'dist';
const MAX_ANDROID_BYTES = 5_300_000;
const MIN_STORAGE_MB = 100;

interface AndroidFiles {
  manifest: AndroidConfig.Manifest.AndroidManifest;
  gradleProperties: { key?: string; value?: string }[];
}

function expo(command: string): string {
  return execFileSync(process.execPath, ['dev/expo.mjs', ...command.split(' ')], {
    encoding: 'utf8',
  });
}

/** Gradle merges these into the app's manifest, and introspection doesn't show them. */
function libraryPermissions(): string[] {
  const lock: { packages: object } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(lock.packages)
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(
      (file) =>
        readFileSync(file, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

function checkAndroidConfig(): void {
  const android: AndroidFiles = JSON.parse(expo('config --type introspect --json'))._internal
    .modResults.android;
  const { application, 'uses-permission': declared = [] } = android.manifest.manifest;

  const permissions = new Set(libraryPermissions());
  for (const { $ } of declared) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    else permissions.add($['android:name']);
  }
  assert.deepEqual([...permissions], ['android.permission.ACCESS_NETWORK_STATE']);
  assert.equal(application?.[0]?.$['android:allowBackup'], 'false', 'Cloud backup must be off.');

  const room = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.ok(Number(room?.value) >= MIN_STORAGE_MB, `Storage needs ${MIN_STORAGE_MB} MB of room.`);
  console.log(`android: only ACCESS_NETWORK_STATE, no backup, ${room?.value} MB of storage`);
}

function bundleFile(platform: string, extension: string): string {
  const folder = path.join(OUTPUT, '_expo/static/js', platform);
  const [file, ...others] = readdirSync(folder).filter((name) => name.endsWith(extension));
  assert.ok(file && others.length === 0, `Expected one ${extension} file in ${folder}.`);
  return path.join(folder, file);
}

function checkSources(platform: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(bundleFile(platform, '.map'), 'utf8'),
  );
  // If the map wrote its paths another way, the search below would pass without looking.
  assert.ok(sources.includes('/services/storage.ts'), 'The source map lacks the app’s own files.');
  const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.equal(strays.length, 0, `The ${platform} bundle holds ${strays.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

function checkAndroidSize(): void {
  const { size } = statSync(bundleFile('android', '.hbc'));
  console.log(
    `android: ${(size / 1e6).toFixed(3)} MB of bytecode, of ${MAX_ANDROID_BYTES / 1e6} allowed`,
  );
  assert.ok(size <= MAX_ANDROID_BYTES, 'The Android bytecode is too large.');
}

checkAndroidConfig();

expo(`export -p ios -p android --source-maps --output-dir ${OUTPUT}`);
checkSources('ios');
checkSources('android');

// Source maps take about 0.9 MB of debug tables out of the bytecode. The limit counts them.
expo(`export -p android --output-dir ${OUTPUT}`);
checkAndroidSize();

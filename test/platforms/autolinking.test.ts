import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import manifest from '../../package.json';

const NATIVE_SOURCE_PATTERNS = { android: /\.(java|kt)$/, ios: /\.podspec$/ };

function hasNativeCode(packageName, platform) {
  const packageDirectory = `node_modules/${packageName}`;
  const expoConfigPath = `${packageDirectory}/expo-module.config.json`;
  const isReactNativeModule = 'codegenConfig' in JSON.parse(readFileSync(`${packageDirectory}/package.json`, 'utf8'));
  // An Expo module may ship sources for a platform that it does not declare, as burnt does for Android.
  if (platform === 'android' && existsSync(expoConfigPath) && !isReactNativeModule)
    return JSON.parse(readFileSync(expoConfigPath, 'utf8')).platforms.includes('android');
  return readdirSync(packageDirectory, { recursive: true }).some(
    (filePath) => !filePath.startsWith('node_modules') && NATIVE_SOURCE_PATTERNS[platform].test(filePath),
  );
}

function runAutolinking(command, platform) {
  return JSON.parse(execFileSync('npx', ['expo-modules-autolinking', command, '--json', '--platform', platform]));
}

/** Runs the commands that android/settings.gradle and ios/Podfile run. */
function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

test.each(['android', 'ios'])('every dependency with %s code is autolinked', (platform) => {
  const nativePackages = Object.keys(manifest.dependencies).filter(
    (packageName) => packageName !== 'react-native' && hasNativeCode(packageName, platform),
  );
  const linkedPackages = listLinkedPackages(platform);
  expect(nativePackages).toContain('@nozbe/watermelondb');
  expect(nativePackages.filter((packageName) => !linkedPackages.includes(packageName))).toEqual([]);
});

test('iOS links the simdjson pod that WatermelonDB depends on', () => {
  expect(listLinkedPackages('ios')).toContain('@nozbe/simdjson');
});

import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../src/domain/language';

const listMatches = (filePath, pattern) => readFileSync(filePath, 'utf8').match(pattern).sort();

test.each(LANGUAGES)('every iOS usage description has a translation in %s', (language) => {
  const usageKeyPattern = /NS\w+UsageDescription/g;
  expect(listMatches(`ios/Hivelog/Supporting/${language}.lproj/InfoPlist.strings`, usageKeyPattern)).toEqual(
    listMatches('ios/Hivelog/Info.plist', usageKeyPattern),
  );
});

test('Android lists every language of the app in its per-app language setting', () => {
  expect(listMatches('android/app/src/main/res/xml/locales_config.xml', /(?<=android:name=")\w+/g)).toEqual(
    [...LANGUAGES].sort(),
  );
});

test('Info.plist names the scene delegate class that Expo exports', () => {
  expect(listMatches('ios/Hivelog/Info.plist', /(?<=UISceneDelegateClassName<\/key>\s*<string>)\w+/g)).toEqual(
    listMatches('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift', /(?<=^@objc\()\w+/gm),
  );
});

import fs from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../App/content/paths.js';
import { getLinkedPackageNames } from './bundle/autolinking.js';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

const readText = (...segments) => fs.readFileSync(path.join(...segments), 'utf8');
const findValues = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function readLibraryManifests() {
  return getLinkedPackageNames('android')
    .map((name) => path.join(REPOSITORY_DIRECTORY, 'node_modules', name, 'android', MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => readText(manifestPath));
}

test('Android has three permissions after the manifests of the linked packages are merged', () => {
  const appManifest = readText(APP_DIRECTORY, 'android/app', MANIFEST_PATH);
  const allManifests = [appManifest, ...readLibraryManifests()].join('');
  const declaredNames = findValues(allManifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
  const removedNames = findValues(appManifest, /android:name="([^"]+)" tools:node="remove"/g);

  const mergedNames = [...new Set(declaredNames)].filter((name) => !removedNames.includes(name));

  expect(mergedNames.sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test.each(['en', 'zh-Hans'])('iOS has the name and every permission text in %s', (locale) => {
  const infoPlist = readText(APP_DIRECTORY, 'ios/Mingtang/Info.plist');
  const strings = readText(APP_DIRECTORY, `ios/Mingtang/${locale}.lproj/InfoPlist.strings`);

  expect(findValues(strings, /^(\w+) = ".+";$/gm)).toEqual([
    'CFBundleDisplayName',
    ...findValues(infoPlist, /<key>(\w+UsageDescription)</g),
  ]);
});

test('both iOS configurations have the version of App/package.json', () => {
  const { version } = JSON.parse(readText(APP_DIRECTORY, 'package.json'));
  const project = readText(APP_DIRECTORY, 'ios/Mingtang.xcodeproj/project.pbxproj');

  expect(findValues(project, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

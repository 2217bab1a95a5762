// The native projects repeat these values of src/ and package.json, because they cannot import them.
import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from '@/domain/language';
import { COLORS } from '@/shared/theme';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const XCODE_PROJECT = 'ios/Udaya.xcodeproj/project.pbxproj';

const readText = (filePath: string) => readFileSync(filePath, 'utf8');
const readJson = (filePath: string) => JSON.parse(readText(filePath));
const listCaptures = (filePath: string, pattern: RegExp) =>
  Array.from(readText(filePath).matchAll(pattern), (match) => match[1]);

describe.each(LANGUAGES)('in %s', (language) => {
  const { appName } = readJson(`src/shared/i18n/locales/${language}/common.json`);
  const iosStringsPath = `ios/Udaya/${language}.lproj/InfoPlist.strings`;

  test("Android has the app's name", () => {
    const directory = language === 'en' ? 'values' : `values-${language}`;
    expect(readText(`${ANDROID_RESOURCES}/${directory}/strings.xml`)).toContain(`"app_name">${appName}<`);
  });

  test("iOS has the app's name", () => {
    expect(readText(iosStringsPath)).toContain(`"CFBundleDisplayName" = "${appName}";`);
  });

  test('iOS has a text for the location permission', () => {
    expect(readText(iosStringsPath)).toMatch(/"NSLocationWhenInUseUsageDescription" = ".+";/);
  });
});

describe.each([
  ['light', 'values', 0],
  ['dark', 'values-night', 1],
] as const)('in the %s theme', (colorScheme, androidDirectory, iosColorIndex) => {
  test.each(['background', 'accent'] as const)('Android has the %s colour', (token) => {
    const colors = readText(`${ANDROID_RESOURCES}/${androidDirectory}/colors.xml`);
    expect(colors).toContain(`"${token}">${COLORS[colorScheme][token]}<`);
  });

  test.each([
    ['background', 'Background'],
    ['accent', 'AccentColor'],
  ] as const)('iOS has the %s colour', (token, assetName) => {
    const { colors } = readJson(`ios/Udaya/Images.xcassets/${assetName}.colorset/Contents.json`);
    const { red, green, blue } = colors[iosColorIndex].color.components;
    expect(`#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase()).toBe(COLORS[colorScheme][token]);
  });
});

test('Android declares every language', () => {
  expect(listCaptures(`${ANDROID_RESOURCES}/xml/locales_config.xml`, /android:name="(\w+)"/g)).toEqual(LANGUAGES);
});

test('the Xcode project includes every language', () => {
  expect(listCaptures(XCODE_PROJECT, /(\w+)\.lproj/g).sort()).toEqual([...LANGUAGES].sort());
});

test('iOS registers every font file', () => {
  const expectedFileNames = readdirSync('src/assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));
  expect(listCaptures('ios/Udaya/Info.plist', /fonts\/(.+\.ttf)/g)).toEqual(expectedFileNames.sort());
});

test("both Xcode configurations have package.json's version", () => {
  const { version } = readJson('package.json');
  expect(listCaptures(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

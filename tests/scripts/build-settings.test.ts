import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { transformSync } from '@babel/core';

import { listReleaseErrors, readBuildSettings } from '../../scripts/build-settings/settings';

describe('readBuildSettings', () => {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'udaya-settings-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  function writeBackendUrls(urlsByFileName: Record<string, string>) {
    for (const [fileName, url] of Object.entries(urlsByFileName)) {
      writeFileSync(path.join(directory, fileName), `BACKEND_URL=${url}\nGOOGLE_IOS_CLIENT_ID=\n`);
    }
  }

  /** Under Jest, the mode of react-native-dotenv is `test`. */
  function compileBackendUrl() {
    const plugins = [['module:react-native-dotenv', { path: path.join(directory, '.env'), quiet: true }]];
    return transformSync("import { BACKEND_URL } from '@env'; connect(BACKEND_URL);", { configFile: false, plugins })
      .code;
  }

  test.each([
    ['.env', { '.env': 'expected' }],
    ['a quoted value before a comment', { '.env': '"expected" # comment' }],
    ["the mode's file over .env", { '.env': 'other', '.env.test': 'expected' }],
    [".env.local over the mode's file", { '.env.test': 'other', '.env.local': 'expected' }],
    ["the mode's local file over .env.local", { '.env.local': 'other', '.env.test.local': 'expected' }],
    ['.env over an empty value', { '.env': 'expected', '.env.test': '' }],
    [".env over another mode's file", { '.env': 'expected', '.env.production': 'other' }],
  ])('reads %s, as react-native-dotenv does', (_, urlsByFileName) => {
    writeBackendUrls(urlsByFileName);
    expect(readBuildSettings('test', directory, {}).BACKEND_URL).toBe('expected');
    expect(compileBackendUrl()).toBe('connect("expected");');
  });

  test('prefers an environment variable to every file', () => {
    writeBackendUrls({ '.env.test.local': 'other' });
    expect(readBuildSettings('test', directory, { BACKEND_URL: 'expected' }).BACKEND_URL).toBe('expected');
  });
});

describe('listReleaseErrors', () => {
  const BACKEND_URL = 'https://api.udaya.test';

  test('accepts an https URL without client ids', () => {
    expect(listReleaseErrors({ BACKEND_URL })).toEqual([]);
  });

  test('accepts a Google client id', () => {
    expect(listReleaseErrors({ BACKEND_URL, GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com' })).toEqual([]);
  });

  test.each([undefined, 'https://', 'api.udaya.test'])('rejects the BACKEND_URL %p', (url) => {
    expect(listReleaseErrors({ BACKEND_URL: url })[0]).toMatch('BACKEND_URL must be a URL');
  });

  test('rejects an http URL', () => {
    expect(listReleaseErrors({ BACKEND_URL: 'http://api.udaya.test' })).toEqual([
      'BACKEND_URL must start with https:// in a release build, received "http://api.udaya.test"',
    ]);
  });

  test('rejects a reversed client id', () => {
    const settings = { BACKEND_URL, GOOGLE_ANDROID_CLIENT_ID: 'com.googleusercontent.apps.123-abc' };
    expect(listReleaseErrors(settings)[0]).toMatch('GOOGLE_ANDROID_CLIENT_ID must be an OAuth client id');
  });
});

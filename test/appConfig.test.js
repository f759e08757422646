import { execFileSync } from 'node:child_process';

import buildAppConfig from '../app.config.js';

function buildReleaseConfig(environment) {
  jest.replaceProperty(process, 'env', {
    NODE_ENV: 'production',
    API_URL: 'https://api.example.com',
    ...environment,
  });
  return buildAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('a release build', () => {
  test.each([
    [{ API_URL: undefined }, 'API_URL must be an https URL'],
    [{ API_URL: 'http://api.example.com' }, 'API_URL must be an https URL'],
    [{ API_URL: 'https://' }, 'API_URL must be an https URL'],
    [{ PREMIUM_INCLUDED: 'yes' }, 'PREMIUM_INCLUDED must be "true" or "false"'],
    [{ BUILD_NUMBER: '1.2' }, 'BUILD_NUMBER must be a positive integer'],
  ])('fails with %p', (environment, expectedMessage) => {
    expect(() => buildReleaseConfig(environment)).toThrow(expectedMessage);
  });

  test('removes a trailing slash from API_URL', () => {
    const { extra } = buildReleaseConfig({ API_URL: 'https://api.example.com/' });

    expect(extra.apiUrl).toBe('https://api.example.com');
  });

  test.each([
    [undefined, false],
    ['true', true],
  ])('with PREMIUM_INCLUDED=%s has isPremiumIncluded = %s', (value, expected) => {
    expect(buildReleaseConfig({ PREMIUM_INCLUDED: value }).extra.isPremiumIncluded).toBe(expected);
  });
});

describe('the native projects that the config plugins generate', () => {
  let android, ios;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
    ({ android, ios } = JSON.parse(output)._internal.modResults);
  });

  test('iOS asks for the photo library only', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('iOS has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('Android declares only the permissions in use', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('AsyncStorage holds 512 MB on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});

import { existsSync } from 'node:fs';

import { createAppConfig } from '@/app.config';

// The config checks only that the service files exist.
const SERVICE_FILES = {
  GOOGLE_SERVICES_JSON: 'package.json',
  GOOGLE_SERVICE_INFO_PLIST: 'package.json',
};
const MISSING_SERVICE_FILE = { GOOGLE_SERVICES_JSON: 'missing.json' };

describe.each(['preview', 'production'])('a %s build', (profile) => {
  const environment = {
    ...SERVICE_FILES,
    EAS_BUILD_PROFILE: profile,
    API_BASE_URL: 'https://api.example.com',
  };

  test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses the API address %p',
    (address) => {
      expect(() => createAppConfig({ ...environment, API_BASE_URL: address })).toThrow(
        /https:\/\/ API_BASE_URL/,
      );
    },
  );

  test('includes Crashlytics', () => {
    expect(createAppConfig(environment).plugins).toContain('@react-native-firebase/crashlytics');
  });
});

test.each(['development', 'preview', 'production'])(
  'a %s build refuses a missing service file and names it',
  (profile) => {
    const environment = { EAS_BUILD_PROFILE: profile, API_BASE_URL: 'https://api.example.com' };

    expect(() =>
      createAppConfig({ ...environment, ...SERVICE_FILES, ...MISSING_SERVICE_FILE }),
    ).toThrow(/missing\.json/);
  },
);

test('a development build accepts an HTTP address, and drops its trailing slash', () => {
  const config = createAppConfig({
    ...SERVICE_FILES,
    EAS_BUILD_PROFILE: 'development',
    API_BASE_URL: 'http://localhost:8000/',
  });

  expect(config.extra.apiBaseUrl).toBe('http://localhost:8000');
});

test('without the service files, the config leaves Firebase out', () => {
  expect(JSON.stringify(createAppConfig(MISSING_SERVICE_FILE))).not.toMatch(
    /firebase|googleServicesFile/,
  );
});

test('every image that the config names exists', () => {
  const imagePaths = JSON.stringify(createAppConfig({})).match(/\.\/assets\/[^"]+/g);

  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

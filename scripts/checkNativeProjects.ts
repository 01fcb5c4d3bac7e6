/**
 * Generates the iOS and Android projects in a temporary directory, offline, and checks their
 * linking and permissions. It compiles nothing, so it needs neither Xcode nor the Android SDK.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

/** Prebuild only copies and parses these, so they need no credentials. */
const EMPTY_SERVICE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
};

const BILLING_CLASS_BY_PLATFORM = {
  apple: '"StoreBillingModule"',
  android: '"expo.modules.storebilling.StoreBillingModule"',
};

/** The app's own manifest. Gradle adds those of the libraries when it merges the manifests. */
const EXPECTED_ANDROID_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'minoribi-native-'));

function copyPrebuildInputs(): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  for (const [name, content] of Object.entries(EMPTY_SERVICE_FILES)) {
    writeFileSync(path.join(projectDirectory, name), content);
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
}

function runTool(...commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      API_BASE_URL: 'https://api.example.com',
      EAS_BUILD_PROFILE: 'production',
      EXPO_OFFLINE: '1',
    },
  });
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map(([, capture]) => capture).sort();
}

function checkAutolinking(): void {
  for (const [platform, className] of Object.entries(BILLING_CLASS_BY_PLATFORM)) {
    const output = runTool('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
    assert.ok(output.includes(className), `Autolinking omits ${className} on ${platform}.`);
  }
}

function checkIosProject(): void {
  assert.deepEqual(
    listCaptures(readGeneratedFile('ios/Minoribi/Minoribi.entitlements'), /<key>(.+)<\/key>/g),
    [],
  );
  assert.deepEqual(
    listCaptures(readGeneratedFile('ios/Minoribi/Info.plist'), /<key>NS(\w+)UsageDescription</g),
    // The development client adds LocalNetwork, and a build phase removes it from a release.
    ['LocalNetwork', 'LocationWhenInUse'],
  );
  assert.match(readGeneratedFile('ios/Podfile'), /^\$RNFirebaseDisableSPM = true$/m);
  assert.match(readGeneratedFile('ios/Minoribi/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
}

function checkAndroidProject(): void {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(
    listCaptures(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g),
    EXPECTED_ANDROID_PERMISSIONS,
  );
  assert.match(readGeneratedFile('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);
  for (const resourcePath of ['values/styles', 'values/colors', 'values-night/colors']) {
    assert.match(readGeneratedFile(`android/app/src/main/res/${resourcePath}.xml`), /colorAccent/);
  }
}

try {
  copyPrebuildInputs();
  checkAutolinking();
  runTool('expo', 'prebuild', '--no-install');
  checkIosProject();
  checkAndroidProject();
  console.log('The iOS and Android projects are generated as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}

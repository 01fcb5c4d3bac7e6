import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'jp.minoribi.app';
const SPLASH_BACKGROUND = '#0B0D0A';
const ACCENT_COLORS = { light: '#3B6A0C', dark: '#C4EE6B' };

const LOCATION_PURPOSE = {
  ja: '近くの観測地点を探すために現在地を使います。現在地が端末の外に送られることはありません。',
  en: 'Your location is used to list the nearest weather stations. It never leaves this phone.',
};

/** The account, plan and diagnostics data that reaches the server or Crashlytics, by purpose. */
const COLLECTED_DATA_PURPOSES = {
  EmailAddress: ['AppFunctionality'],
  UserID: ['AppFunctionality', 'Analytics'],
  OtherUserContent: ['AppFunctionality'],
  PurchaseHistory: ['AppFunctionality'],
  ProductInteraction: ['Analytics'],
  CrashData: ['AppFunctionality'],
  OtherDiagnosticData: ['AppFunctionality'],
};

/** The union of the manifests of React Native and the native modules in use. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA_PURPOSES).map(([type, purposes]) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: purposes.map(
      (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
    ),
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PLUGINS: Plugins = [
  // Mods run in reverse order, so this one must precede expo-notifications.
  './plugins/withoutPushEntitlement.ts',
  ['./plugins/withAndroidAccentColor.ts', ACCENT_COLORS],
  ['expo-localization', { supportedLocales: ['ja', 'en'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_PURPOSE.ja,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLORS.light }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: SPLASH_BACKGROUND },
  ],
];

/**
 * Firebase comes from CocoaPods, which requires static frameworks. With Swift packages, the build
 * phase of Crashlytics 26.4 fails, because it looks for the service file in the wrong directory.
 * https://github.com/invertase/react-native-firebase/issues/9304
 */
const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

type Environment = Record<string, string | undefined>;

function isHttpsUrl(url: string | undefined): boolean {
  return url !== undefined && URL.canParse(url) && new URL(url).protocol === 'https:';
}

export function createAppConfig(environment: Environment): ExpoConfig {
  const apiBaseUrl = environment.API_BASE_URL?.replace(/\/+$/, '') || undefined;
  const serviceFiles = {
    ios: environment.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist',
    android: environment.GOOGLE_SERVICES_JSON ?? './google-services.json',
  };
  const missingServiceFiles = Object.values(serviceFiles).filter((path) => !existsSync(path));
  const hasFirebase = missingServiceFiles.length === 0;

  // EAS sets EAS_BUILD_PROFILE on the machine that builds, where the service files are present.
  const profile = environment.EAS_BUILD_PROFILE;
  if (profile !== undefined) {
    if (profile !== 'development' && !isHttpsUrl(apiBaseUrl)) {
      throw new Error(
        `The ${profile} build requires an https:// API_BASE_URL, got ${apiBaseUrl ?? 'none'}.`,
      );
    }
    // Crashlytics' iOS build phase fails without its service file, in a development build too.
    if (!hasFirebase) {
      throw new Error(
        `The ${profile} build requires the Firebase service files; missing: ${missingServiceFiles.join(', ')}.`,
      );
    }
  }

  return {
    name: 'Minoribi',
    slug: 'minoribi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      ja: {
        ios: {
          CFBundleDisplayName: 'みのりび',
          NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.ja,
        },
        android: { app_name: 'みのりび' },
      },
      en: {
        ios: {
          CFBundleDisplayName: 'Minoribi',
          NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.en,
        },
        android: { app_name: 'Minoribi' },
      },
    },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      googleServicesFile: hasFirebase ? serviceFiles.ios : undefined,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_IDENTIFIER,
      googleServicesFile: hasFirebase ? serviceFiles.android : undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: SPLASH_BACKGROUND,
      },
      // Added by the template or a library, and never used.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    // The Firebase plugins fail without both service files.
    plugins: hasFirebase ? [...PLUGINS, ...FIREBASE_PLUGINS] : PLUGINS,
    extra: { apiBaseUrl },
  };
}

export default createAppConfig(process.env);

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.cachetsign.app';
const BRAND_COLOR = '#11294D';
const FACE_ID_USAGE = 'Cachet Sign uses Face ID to unlock the app.';

/** The PIV application's identifier, truncated and in full (NIST SP 800-73-4, part 1, section 2.2). */
const PIV_APPLICATION_IDS = ['A00000030800001000', 'A000000308000010000100'];

/** Mail apps often label a PDF attachment as an octet stream. */
const OPENED_MIME_TYPES = ['application/pdf', 'application/octet-stream'];

/** Libraries and Expo's template declare these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Cachet Sign',
  slug: 'cachet-sign',
  scheme: 'cachetsign',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.smartcard': true },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'PDF document',
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.adobe.pdf'],
        },
      ],
      // iOS then hands over a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Cachet Sign turns the photos you choose into a PDF.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    // Its data extraction rules also keep files and databases out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE }],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: OPENED_MIME_TYPES,
          multipleShareMimeTypes: OPENED_MIME_TYPES,
        },
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: 'Cachet Sign reads your smart card when you hold it to your phone.',
        selectIdentifiers: PIV_APPLICATION_IDS,
        includeNdefEntitlement: false,
      },
    ],
    // react-native-pdf and React Native each ship this library.
    ['expo-build-properties', { android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } } }],
    './plugins/with-android-launch-intent',
    './plugins/with-async-storage-size',
    './plugins/with-ios-backup-exclusion',
    './plugins/with-optional-card-hardware',
  ],
};

export default config;

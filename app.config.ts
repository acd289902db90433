import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.pinfolk';
const BRAND_COLOR = '#2468C4';

// The Google plugin needs a client id, and `pod install` needs the plugin even without sign-in.
const googleIosClientId =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unconfigured.apps.googleusercontent.com';
// The phone apps open invite links on the web client's host.
const webHost = process.env.PINFOLK_WEB_URL && new URL(process.env.PINFOLK_WEB_URL).host;

/** Android caps AsyncStorage at 6 MB by default, which a large place cache exceeds. */
const withLargerAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: '200' },
    ];
    return gradleConfig;
  });

/** expo-image-picker opens the camera on Android 9 and earlier only with this permission. */
const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    const { manifest } = manifestConfig.modResults;
    const attributes = {
      'android:name': name,
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter((item) => item.$['android:name'] !== name),
      { $: attributes },
    ];
    return manifestConfig;
  });

const plugins: ExpoConfig['plugins'] = [
  'expo-apple-authentication',
  [
    'expo-image-picker',
    {
      cameraPermission: 'Pinfolk uses the camera to add photos to your places and your profile.',
      photosPermission: 'Pinfolk adds the photos you choose to your places and your profile.',
      microphonePermission: false,
    },
  ],
  // The app is in English only, so a right-to-left system language must not mirror it.
  ['expo-localization', { supportsRTL: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Pinfolk uses your location to pin new places, show what is nearby and give directions.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: BRAND_COLOR,
      dark: { backgroundColor: '#173A68' },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  [
    'react-native-nitro-google-signin',
    { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
  ],
];

const appConfig: ExpoConfig = {
  name: 'Pinfolk',
  slug: 'pinfolk',
  description: 'Your places. Your friends’ best finds.',
  version,
  scheme: 'pinfolk',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: webHost ? [`applinks:${webHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Android issues a device push token only to an app that has this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A backup would copy the cached places and private notes to the user's Google account.
    allowBackup: false,
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    intentFilters: webHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: webHost, pathPrefix: '/invite/' }],
          },
        ]
      : [],
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: BRAND_COLOR },
  plugins,
};

export default withLargerAsyncStorage(withLegacyCameraPermission(appConfig));

import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.pinfolk';
const BRAND_COLOR = '#2468C4';

const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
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
];

if (googleIosClientId) {
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['react-native-nitro-google-signin', { iosUrlScheme }]);
}

export default withLargerAsyncStorage({
  name: 'Pinfolk',
  slug: 'pinfolk',
  description: 'Your places. Your friends’ best finds.',
  version,
  scheme: 'pinfolk',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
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
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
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
});

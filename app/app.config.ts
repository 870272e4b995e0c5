import type { ExpoConfig } from 'expo/config';

const BLACK = '#000000';
const APP_ID = 'app.matchmakingnetwork';

const config: ExpoConfig = {
  name: 'Matchmaking Network',
  slug: 'matchmaking-network',
  scheme: 'matchmaking',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // A backup would carry the session token off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLACK },
    // Libraries declare these for features that the app does not use. The photo picker needs none.
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-IN', themeColor: BLACK },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: BLACK }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Your contacts show how you are connected to each match. Numbers are hashed before they are sent, and names stay on this phone.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose the photos to show on a profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    ...(process.env.SENTRY_DSN ? ['@sentry/react-native'] : []),
  ],
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;

import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/en.json';
import colors from './src/theme/colors.json';

const APPLICATION_ID = 'app.tern.messenger';
const LANGUAGES = ['en', 'es', 'zh-Hans', 'ar', 'hi', 'vi'];

// Both systems refuse plain HTTP in a release build.
const buildProfile = process.env.EAS_BUILD_PROFILE;
if (buildProfile && buildProfile !== 'development' && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL for the build profile "${buildProfile}"`);
}

const config: ExpoConfig = {
  name: 'Tern',
  slug: 'tern',
  scheme: 'tern',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The `audio` mode keeps a call running in the background.
    infoPlist: { ...englishTexts.ios, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy the message cache to the user's cloud account.
    allowBackup: false,
    // For calls in the background and over a Bluetooth headset. Plugins and libraries declare the others.
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    ],
    // Libraries declare these for features that Tern does not use.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.light.primary,
    },
  },
  plugins: [
    './plugins/withBackupExclusion.ts',
    './plugins/withMicrophoneService.ts',
    '@config-plugins/react-native-webrtc',
    // react-native-incall-manager finds the ringback tone by this file name.
    ['expo-asset', { assets: ['./assets/incallmanager_ringback.mp3'] }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-camera',
    'expo-contacts',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.light.primary, defaultChannel: 'messages' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
    'expo-sqlite',
    'expo-video',
  ],
};

export default config;

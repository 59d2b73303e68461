import type { ExpoConfig } from 'expo/config';

import colors from './src/theme/colors.json';

const APPLICATION_ID = 'app.tern.messenger';

const buildProfile = process.env.EAS_BUILD_PROFILE;
if (buildProfile && buildProfile !== 'development' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(`EXPO_PUBLIC_API_URL is required for the build profile "${buildProfile}"`);
}

const config: ExpoConfig = {
  name: 'Tern',
  slug: 'tern',
  scheme: 'tern',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // A backup would copy the message cache to the user's cloud account.
    allowBackup: false,
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.light.primary,
    },
  },
  plugins: [
    // Listed first so that it runs last: the audio and video plugins remove the `audio` background mode.
    './plugins/withBackgroundCalls.ts',
    ['expo-camera', { cameraPermission: 'Tern uses the camera for video calls, photos and QR codes.' }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Tern looks for people you know. Names stay on this phone, and numbers are hashed before they are sent.',
      },
    ],
    '@config-plugins/react-native-webrtc',
    [
      'expo-audio',
      {
        microphonePermission: 'Tern uses the microphone for voice messages and calls.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-media-library',
      { savePhotosPermission: 'Tern saves the photos and videos that you choose to keep.', granularPermissions: [] },
    ],
    'expo-video',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { photosPermission: 'Tern lets you choose photos and videos to send or post.' }],
    'expo-localization',
    'expo-sqlite',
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
  ],
};

export default config;

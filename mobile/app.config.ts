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
    // A backup would copy the message cache to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.light.primary,
    },
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sqlite',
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

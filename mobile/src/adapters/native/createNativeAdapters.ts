import { DEVICE_NAME_MAX_LENGTH, truncateGraphemes } from '@tern/protocol';
import { setStringAsync } from 'expo-clipboard';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { deviceType, DeviceType, modelName } from 'expo-device';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Image } from 'expo-image';
import { getCalendars, getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Platform, Share } from 'react-native';
import { io } from 'socket.io-client';

import type { DeviceAdapters } from '../DeviceAdapters';
import { systemClock } from '../systemClock';
import { createNativeNotifications } from './createNativeNotifications';
import { nativeAddressBook } from './nativeAddressBook';
import { nativeAppState } from './nativeAppState';
import { nativeAudio } from './nativeAudio';
import { createNativeCalls } from './nativeCalls';
import { nativeConnectivity } from './nativeConnectivity';
import { nativeFiles } from './nativeFiles';
import { nativeLinks } from './nativeLinks';
import { nativeLocalization } from './nativeLocalization';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeQrScanner } from './nativeQrScanner';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSqlite } from './nativeSqlite';

function reportError(error: unknown): void {
  console.error(error);
}

export function createNativeAdapters(): DeviceAdapters {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    description: {
      name: truncateGraphemes(modelName ?? Platform.OS, DEVICE_NAME_MAX_LENGTH),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      isTablet: deviceType === DeviceType.TABLET,
    },
    locale: { languageTag, regionCode, uses24HourClock: uses24hourClock ?? true },
    localization: nativeLocalization,
    clock: systemClock,
    secureStorage: nativeSecureStorage,
    sqlite: nativeSqlite,
    files: nativeFiles,
    audio: nativeAudio,
    appState: nativeAppState,
    connectivity: nativeConnectivity,
    crypto: { createUuid: randomUUID, computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text) },
    links: nativeLinks,
    calls: createNativeCalls(reportError),
    notifications: createNativeNotifications(),
    addressBook: nativeAddressBook,
    qrScanner: nativeQrScanner,
    photoPicker: nativePhotoPicker,
    createSocket: io,
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
    playHaptic() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(reportError);
    },
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    hideSplashScreen,
    reportError,
  };
}

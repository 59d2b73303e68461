import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** Android keeps the microphone of a background app alive only under a foreground service of that type. */
const withMicrophoneService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'microphone' } },
    ];
    return manifestConfig;
  });

const withAudioBackgroundMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = [...new Set([...(modResults.UIBackgroundModes ?? []), 'audio'])];
    return plistConfig;
  });

/** Declares what a call needs to continue in the background, also over a Bluetooth headset. */
const withBackgroundCalls: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(withAudioBackgroundMode(withMicrophoneService(config)), [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ]);

export default withBackgroundCalls;

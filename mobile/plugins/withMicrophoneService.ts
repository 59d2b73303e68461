import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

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

export default withMicrophoneService;

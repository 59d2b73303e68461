import { CALL_RING_TIMEOUT_MS } from '@tern/protocol';
import { noop } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions, RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';

import colors from '@/theme/colors.json';

import type { CallAdapter, CallPermission, CallVideoProps } from '../CallAdapter';
import { createWebRtcEngine } from '../webrtc/createWebRtcEngine';
import type { WebRtcApi } from '../webrtc/WebRtcApi';

const ANDROID_12_API_LEVEL = 31;
const KEEP_AWAKE_TAG = 'call';
const RING_SECONDS = CALL_RING_TIMEOUT_MS / 1000;
// The library plays a pattern once, so this one lasts as long as the ringing.
const VIBRATION_PATTERN_MS = [0, ...Array.from({ length: RING_SECONDS }, () => 1000)];

const nativeWebRtc: WebRtcApi = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
  releaseStream: (stream: MediaStream) => stream.release(),
};

async function requestPermission(name: CallPermission): Promise<boolean> {
  const isGranted = (await permissions.request({ name })) === true;
  if (isGranted && name === 'microphone' && Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    // Only Bluetooth headsets need it, so a call proceeds whatever the answer.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return isGranted;
}

function NativeVideoView({ stream, isMirrored = false, isOnTop = false }: CallVideoProps): ReactNode {
  return (
    <RTCView
      // Every stream in the app comes from `nativeWebRtc`.
      streamURL={(stream as MediaStream).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createNativeCalls(reportError: (error: unknown) => void): CallAdapter {
  return {
    requestPermission,
    createEngine: (listeners) => createWebRtcEngine(nativeWebRtc, listeners),
    VideoView: NativeVideoView,
    startRingtone() {
      InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
      return () => InCallManager.stopRingtone();
    },
    startRingback() {
      // Plays assets/incallmanager_ringback.mp3. The library's default on iOS is the Marimba ringtone.
      InCallManager.startRingback('_BUNDLE_');
      return () => InCallManager.stopRingback();
    },
    startAudioSession(media) {
      InCallManager.start({ media: media === 'video' ? 'video' : 'audio' });
      return () => InCallManager.stop();
    },
    setAudioRoute(route) {
      // @ts-expect-error The library documents null as its default routing, but its types omit it.
      InCallManager.setForceSpeakerphoneOn(route === 'default' ? null : route === 'speaker');
    },
    startKeepAwake() {
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(reportError);
      return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(reportError);
    },
    startForegroundService({ title, body }) {
      // iOS has no such service: its `audio` background mode keeps the call running.
      if (Platform.OS !== 'android') {
        return noop;
      }
      // The service lasts as long as its task, so the task never resolves and `stop` ends it.
      const serviceStart = BackgroundService.start(() => new Promise(noop), {
        taskName: 'call',
        taskTitle: title,
        taskDesc: body,
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        color: colors.light.primary,
        foregroundServiceType: ['microphone'],
      }).catch(reportError);
      return () => void serviceStart.then(() => BackgroundService.stop()).catch(reportError);
    },
  };
}

import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { difference, partition, union } from 'es-toolkit';
import type { AndroidConfig } from 'expo/config-plugins';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { APP_LANGUAGES } from '@/i18n/appLanguages';

import englishTexts from '../mobile/locales/en.json';
import { dependencies } from '../mobile/package.json';
import { addBackupExclusion } from '../mobile/plugins/withBackupExclusion';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
}

function introspectConfig() {
  const output = execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []);
}

let config: NativeConfig;

beforeAll(() => {
  config = introspectConfig();
});

describe('iOS', () => {
  it('has exactly the usage texts that are translated', () => {
    const usageTexts = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageTexts)).toEqual(englishTexts.ios);
  });

  it('runs in the background only for call audio', () => {
    expect(config.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('has only the push entitlement', () => {
    expect(Object.keys(config.ios.entitlements)).toEqual(['aps-environment']);
  });

  it('declares the languages of the interface', () => {
    expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(APP_LANGUAGES);
  });

  it('leaves the layout direction to the app', () => {
    expect(Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
  });

  it('excludes the document directory from backups before React Native starts', () => {
    const templateSource = execFileSync(
      'tar',
      ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
      { encoding: 'utf8' },
    );

    expect(addBackupExclusion(templateSource)).toMatch(
      /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});

describe('Android', () => {
  it('requests exactly the permissions that are used', () => {
    const declarations = (config.android.manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const [removals, requests] = partition(declarations, (declaration) => declaration['tools:node'] === 'remove');
    const requestedNames = requests.map((declaration) => declaration['android:name']);
    const removedNames = removals.map((declaration) => declaration['android:name']);

    const permissions = difference(union(requestedNames, listLibraryPermissions()), removedNames);

    expect(permissions.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE', // Reconnecting when the network changes
      'ACCESS_WIFI_STATE',
      'BLUETOOTH', // Headsets in calls
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'FOREGROUND_SERVICE', // Calls in the background
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS', // Speaker or earpiece
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'READ_EXTERNAL_STORAGE', // Implied by WRITE_EXTERNAL_STORAGE
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK', // The proximity sensor, and calls in the background
      'WRITE_EXTERNAL_STORAGE', // Saving to the gallery up to Android 12
    ]);
  });

  it('adds only a microphone foreground service', () => {
    expect(config.android.manifest.manifest.application).toMatchObject([
      { service: [{ $: { 'android:foregroundServiceType': 'microphone' } }] },
    ]);
  });

  it('disables backups', () => {
    expect(config.android.manifest.manifest.application).toMatchObject([{ $: { 'android:allowBackup': 'false' } }]);
  });
});

it('rejects a release build whose API address is not HTTPS', async () => {
  vi.stubEnv('EAS_BUILD_PROFILE', 'production');
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'http://127.0.0.1:4000');
  onTestFinished(() => void vi.unstubAllEnvs());

  await expect(import('../mobile/app.config')).rejects.toThrow('must be an https:// URL');
});

import { waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { permissions } from 'react-native-webrtc';

import { createNativeCalls } from './nativeCalls';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(async () => {}), stop: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({ setForceSpeakerphoneOn: jest.fn() }));
jest.mock('react-native-webrtc', () => ({ permissions: { request: jest.fn() } }));

const SERVICE_TEXT = { title: 'Call with Bob', body: 'Tap to return' };
const reportError = jest.fn();
const calls = createNativeCalls(reportError);

beforeEach(() => jest.clearAllMocks());

it.each([
  { route: 'default', expectedFlag: null },
  { route: 'speaker', expectedFlag: true },
  { route: 'earpiece', expectedFlag: false },
] as const)('sets the speaker flag to $expectedFlag for the route $route', ({ route, expectedFlag }) => {
  calls.setAudioRoute(route);

  expect(jest.mocked(InCallManager).setForceSpeakerphoneOn.mock.calls).toEqual([[expectedFlag]]);
});

it('reports a refused permission', async () => {
  jest.mocked(permissions).request.mockResolvedValue(false);

  expect(await calls.requestPermission('microphone')).toBe(false);
});

it('starts a foreground service on Android only', () => {
  calls.startForegroundService(SERVICE_TEXT);

  expect(jest.mocked(BackgroundService).start.mock.calls).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

if (Platform.OS === 'android') {
  it('proceeds when the Bluetooth permission is refused', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    jest.mocked(permissions).request.mockResolvedValue(true);
    const requestAndroidPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    expect(await calls.requestPermission('microphone')).toBe(true);
    expect(requestAndroidPermission).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
  });

  it('stops a foreground service that is still starting', async () => {
    const stopService = calls.startForegroundService(SERVICE_TEXT);

    stopService();

    await waitFor(() => expect(jest.mocked(BackgroundService).stop.mock.calls).toHaveLength(1));
  });

  it('reports a foreground service that the system refuses', async () => {
    const error = new Error('ForegroundServiceStartNotAllowedException');
    jest.mocked(BackgroundService).start.mockRejectedValueOnce(error);

    calls.startForegroundService(SERVICE_TEXT);

    await waitFor(() => expect(reportError).toHaveBeenCalledWith(error));
  });
}

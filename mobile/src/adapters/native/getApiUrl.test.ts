import Constants from 'expo-constants';

import { getApiUrl } from './getApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setMetroAddress(hostUri: string | undefined) {
  Object.assign(Constants, { expoConfig: { hostUri } });
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('finds the API on the host of Metro in a development build', () => {
  setMetroAddress('192.0.2.7:8081');

  expect(getApiUrl()).toBe('http://192.0.2.7:4000');
});

it('prefers the configured address', () => {
  setMetroAddress('192.0.2.7:8081');
  process.env.EXPO_PUBLIC_API_URL = 'https://chat.example.org/';

  expect(getApiUrl()).toBe('https://chat.example.org');
});

it('requires the address in a release build', () => {
  setMetroAddress(undefined);

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});

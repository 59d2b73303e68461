import { addEventListener, configure } from '@react-native-community/netinfo';

import { nativeConnectivity } from './nativeConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

const wifi = { type: 'wifi', isConnected: true };

it.each([
  { change: 'the initial state', states: [wifi], expectedCount: 0 },
  { change: 'a change of signal strength', states: [wifi, { ...wifi, details: { strength: 40 } }], expectedCount: 0 },
  { change: 'a switch of network', states: [wifi, { ...wifi, type: 'cellular' }], expectedCount: 1 },
  { change: 'a lost connection', states: [wifi, { ...wifi, isConnected: false }], expectedCount: 1 },
])('calls the listener $expectedCount times for $change', ({ states, expectedCount }) => {
  const listener = jest.fn();
  nativeConnectivity.subscribe(listener);
  const [emitState] = (addEventListener as jest.Mock).mock.lastCall;

  states.forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('disables the reachability requests to a third party', () => {
  const configuration = jest.mocked(configure).mock.calls[0]?.[0];

  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

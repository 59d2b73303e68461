import { AppState } from 'react-native';

import { nativeAppState } from './nativeAppState';

it.each([
  { state: 'active', expectedCalls: [[true]] },
  { state: 'background', expectedCalls: [[false]] },
  { state: 'inactive', expectedCalls: [] },
])('reports $expectedCalls when the state becomes $state', ({ state, expectedCalls }) => {
  const listener = jest.fn();
  nativeAppState.subscribe(listener);
  const [, emitState] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  emitState(state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('is in the foreground under a system dialog', () => {
  AppState.currentState = 'inactive';

  expect(nativeAppState.isForeground()).toBe(true);
});

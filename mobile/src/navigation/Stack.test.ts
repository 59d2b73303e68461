import { renderHook } from '@testing-library/react-native';

import { useStackOptions } from './Stack';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => true }));

it('keeps the swipe-back gesture when reduced motion disables transitions', () => {
  const { result } = renderHook(useStackOptions);

  expect(result.current).toMatchObject({ animation: 'none', gestureEnabled: true });
});

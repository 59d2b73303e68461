import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParams } from './routes';

export const Stack = createStackNavigator<StackParams>();

export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: useReducedMotion() ? 'none' : undefined,
    // By default, `animation: 'none'` also disables the swipe-back gesture.
    gestureEnabled: Platform.OS === 'ios',
  };
}

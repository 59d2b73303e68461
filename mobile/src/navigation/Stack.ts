import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParams } from './routes';

export const Stack = createStackNavigator<StackParams>();

export function useStackOptions(): StackNavigationOptions {
  return { headerShown: false, cardStyle: { flex: 1 }, animation: useReducedMotion() ? 'none' : undefined };
}

import type { ReactNode } from 'react';

import { EnterCodeScreen } from '@/screens/auth/EnterCodeScreen';
import { LinkDeviceScreen } from '@/screens/auth/LinkDeviceScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack, useStackOptions } from './Stack';

export function SignedOutStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
      <Stack.Screen name="LinkDevice" component={LinkDeviceScreen} />
    </Stack.Navigator>
  );
}

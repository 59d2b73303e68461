import { ConfirmDeviceLinkScreen } from '@/screens/devices/ConfirmDeviceLinkScreen';
import { MyDevicesScreen } from '@/screens/devices/MyDevicesScreen';
import { AppearanceScreen } from '@/screens/me/AppearanceScreen';
import { AppLanguageScreen } from '@/screens/me/AppLanguageScreen';
import { ChangeAddressScreen } from '@/screens/me/ChangeAddressScreen';
import { ChangePasswordScreen } from '@/screens/me/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/me/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/me/EditProfileScreen';
import { EnterAccountCodeScreen } from '@/screens/me/EnterAccountCodeScreen';
import { LanguageScreen } from '@/screens/me/LanguageScreen';
import { NotificationSettingsScreen } from '@/screens/me/NotificationSettingsScreen';
import { PrivacyScreen } from '@/screens/me/PrivacyScreen';
import { StorageScreen } from '@/screens/me/StorageScreen';

import { Stack } from './Stack';

/** The screens behind the Me tab. A navigator accepts only Screen and Group elements, so this is not a component. */
export const ME_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangeAddress" component={ChangeAddressScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="EnterAccountCode" component={EnterAccountCodeScreen} />
    <Stack.Screen name="AppLanguage" component={AppLanguageScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="MyDevices" component={MyDevicesScreen} />
    <Stack.Screen name="ConfirmDeviceLink" component={ConfirmDeviceLinkScreen} />
  </Stack.Group>
);

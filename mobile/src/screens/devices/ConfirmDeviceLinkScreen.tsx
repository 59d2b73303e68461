import { hasErrorCode } from '@tern/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { WarningList } from '@/components/account/WarningList';
import { DeviceTile } from '@/components/devices/DeviceTile';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { InlineError } from '@/components/ui/InlineError';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useShowToast } from '@/hooks/app/useToast';
import { useDeviceLinkApproval, useLinkingDevice } from '@/hooks/devices/useDeviceLinkApproval';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';

/** Only the in-app scanner may navigate here: a link that opened this screen could be used to take over an account. */
export function ConfirmDeviceLinkScreen({ route, navigation }: ScreenProps<'ConfirmDeviceLink'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isCompact = useIsShortWindow();
  const deviceQuery = useLinkingDevice(route.params.code);
  const approval = useDeviceLinkApproval(route.params.code);
  const errorText = useErrorText(approval.error);
  const device = deviceQuery.data;

  function showLinkedDevice(): void {
    showToast(t('devices.confirmLink.done'));
    navigation.popTo('MyDevices');
  }

  if (hasErrorCode(approval.error ?? deviceQuery.error, 'device_link_expired')) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon="timer-off"
          title={t('devices.confirmLink.expiredTitle')}
          description={t('errors.codes.device_link_expired')}
          action={{
            label: t('devices.confirmLink.scanAgain'),
            icon: 'qr-code-scanner',
            onPress: () => navigation.replace('ScanQr'),
          }}
        />
      </Screen>
    );
  }
  if (!device) {
    return (
      <Screen header={<Header />}>
        <QueryFallback query={deviceQuery} />
      </Screen>
    );
  }
  return (
    <Screen header={<Header />}>
      <ScrollView contentContainerClassName="w-full max-w-form grow self-center px-6 pb-6">
        <View className="grow justify-center pb-4">
          <Text role="heading" variant="headline" weight="bold" className="text-center">
            {t('devices.confirmLink.title')}
          </Text>
          <View className={`items-center ${isCompact ? 'py-3' : 'py-8'}`}>
            <DeviceTile device={device} size={isCompact ? 48 : 88} />
            <Text variant="title" weight="bold" className="mt-3 text-center">
              {device.name}
            </Text>
            <Text variant="callout" color="text-secondary">
              {t(`devices.platforms.${device.platform}`)}
            </Text>
          </View>
          <WarningList
            warnings={[
              { icon: 'lock-open', text: t('devices.confirmLink.accessWarning') },
              { icon: 'warning', text: t('devices.confirmLink.fraudWarning') },
            ]}
          />
          <InlineError text={errorText} />
        </View>
        <Button
          label={t('devices.confirmLink.action')}
          isBusy={approval.isPending}
          onPress={() => approval.mutate(undefined, { onSuccess: showLinkedDevice })}
        />
        <Button label={t('common.cancel')} variant="neutral" onPress={() => navigation.goBack()} className="mt-2.5" />
      </ScrollView>
    </Screen>
  );
}

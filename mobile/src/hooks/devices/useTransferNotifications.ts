import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/context/SessionContext';
import { useAppNavigation } from '@/hooks/app/useAppNavigation';

/** Announces a received file unless My devices is open, and opens that screen on a tap. */
export function useTransferNotifications(): void {
  const { t } = useTranslation();
  const { deviceTransfers, notifications, scope } = useSession();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      deviceTransfers.onReceive(({ id, attachment, fromDeviceName }) => {
        if (navigation.getState().routes.at(-1)?.name === 'MyDevices') {
          return;
        }
        scope.runInBackground(
          notifications.showNotification(({ showsPreviews }) => ({
            target: { type: 'deviceTransfer', transferId: id },
            title: showsPreviews ? attachment.fileName : t('common.appName'),
            body: showsPreviews
              ? t('devices.transfers.receivedFrom', { name: fromDeviceName })
              : t('devices.transfers.received'),
          })),
        );
      }),
    [deviceTransfers, navigation, notifications, scope, t],
  );

  useEffect(
    () => notifications.onResponse('deviceTransfer', () => navigation.navigate('MyDevices', undefined, { pop: true })),
    [navigation, notifications],
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardItem } from '@/components/devices/CardItem';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { NoTransfers } from '@/components/devices/NoTransfers';
import { TransferMenu } from '@/components/devices/TransferMenu';
import { TransferRow } from '@/components/devices/TransferRow';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { useDevices } from '@/hooks/devices/useDevices';
import { useDeviceTransfers } from '@/hooks/devices/useDeviceTransfers';
import type { ScreenProps } from '@/navigation/routes';

export function MyDevicesScreen({ navigation }: ScreenProps<'MyDevices'>): ReactNode {
  const { t } = useTranslation();
  const devicesQuery = useDevices();
  const transfersQuery = useDeviceTransfers();
  const [menu, setMenu] = useState({ transferId: '', isOpen: false });
  const devices = devicesQuery.data;
  const transfers = transfersQuery.data ?? [];
  const selectedTransfer = transfers.find((transfer) => transfer.id === menu.transferId);

  const scanButton = (
    <IconButton icon="qr-code-scanner" label={t('devices.scan')} onPress={() => navigation.navigate('ScanQr')} />
  );
  return (
    <Screen background="grouped" header={<Header title={t('devices.title')} actions={scanButton} />}>
      {devices ? (
        <FlashList
          data={transfers}
          keyExtractor={(transfer) => transfer.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: 24 }}
          ListHeaderComponent={
            <>
              {devices.map((device, index) => (
                <CardItem key={device.id} cardTitle={t('devices.signedIn')} index={index} itemCount={devices.length}>
                  <DeviceRow device={device} />
                </CardItem>
              ))}
            </>
          }
          ListEmptyComponent={
            transfersQuery.data ? (
              <NoTransfers deviceCount={devices.length} />
            ) : (
              <QueryFallback query={transfersQuery} />
            )
          }
          renderItem={({ item: transfer, index }) => (
            <CardItem cardTitle={t('devices.transfers.title')} index={index} itemCount={transfers.length}>
              <TransferRow transfer={transfer} onPress={() => setMenu({ transferId: transfer.id, isOpen: true })} />
            </CardItem>
          )}
        />
      ) : (
        <QueryFallback query={devicesQuery} />
      )}
      {selectedTransfer && (
        <TransferMenu
          key={selectedTransfer.id}
          transfer={selectedTransfer}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}

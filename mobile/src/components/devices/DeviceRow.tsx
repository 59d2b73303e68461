import { DEVICE_NAME_MAX_LENGTH, type Device } from '@tern/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { NameDialog } from '@/components/ui/NameDialog';
import { Text } from '@/components/ui/Text';
import { useConnectionStatus } from '@/hooks/app/useConnectionStatus';
import { useServerNow, useTimeFormatter } from '@/hooks/app/useTime';
import { useDeviceRename, useOwnDeviceId, useRemoteSignOut } from '@/hooks/devices/useDevices';

import { DeviceTile } from './DeviceTile';
import { TileRow } from './TileRow';
import { TransferButton } from './TransferButton';

function DeviceStatus({ device, isOwn }: { device: Device; isOwn: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatLastSeen } = useTimeFormatter();
  const now = useServerNow();
  if (useConnectionStatus() === 'online' && device.isOnline && !isOwn) {
    return (
      <Text variant="subtitle" color="success">
        {t('time.online')}
      </Text>
    );
  }
  return (
    <Text variant="subtitle" color="text-secondary">
      {isOwn ? t('devices.thisDevice') : formatLastSeen(device.lastSeenAt, now)}
    </Text>
  );
}

export function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { id, name, platform } = device;
  const isOwn = useOwnDeviceId() === id;
  const rename = useDeviceRename(id);
  const signOut = useRemoteSignOut(id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<'rename' | 'signOut' | null>(null);

  const menuItems: MenuItem[] = [{ icon: 'edit', label: t('devices.rename'), onPress: () => setDialog('rename') }];
  if (!isOwn) {
    const label = t('me.signOut.action');
    menuItems.push({ icon: 'logout', label, isDestructive: true, onPress: () => setDialog('signOut') });
  }

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      <TileRow
        tile={<DeviceTile device={device} />}
        onPress={() => setIsMenuOpen(true)}
        actions={
          <>
            {!isOwn && <TransferButton device={device} />}
            <IconButton icon="more-vert" label={t('devices.options', { name })} onPress={() => setIsMenuOpen(true)} />
          </>
        }
      >
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        <DeviceStatus device={device} isOwn={isOwn} />
      </TileRow>
      {isMenuOpen && (
        <MenuSheet
          title={t('devices.nameAndPlatform', { name, platform: t(`devices.platforms.${platform}`) })}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {dialog === 'rename' && (
        <NameDialog
          title={t('devices.rename')}
          label={t('devices.name')}
          initialName={name}
          maxLength={DEVICE_NAME_MAX_LENGTH}
          mutation={rename}
          onSubmit={(newName) => rename.mutate(newName, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'signOut' && (
        <ConfirmDialog
          title={t('devices.signOut.title', { name })}
          description={t('devices.signOut.description')}
          confirmLabel={t('me.signOut.action')}
          onConfirm={() => signOut.mutate()}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

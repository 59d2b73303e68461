import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraDeniedDialog } from '@/components/photos/CameraDeniedDialog';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Spinner } from '@/components/ui/Spinner';
import { useProfilePicture, type ProfilePictureKind } from '@/hooks/account/useProfileUpdate';

interface ChangePictureButtonProps {
  kind: ProfilePictureKind;
  hasPicture: boolean;
}

export function ChangePictureButton({ kind, hasPicture }: ChangePictureButtonProps): ReactNode {
  const { t } = useTranslation();
  const { picker, removePicture, isSaving } = useProfilePicture(kind);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = t(`account.picture.${kind}`);

  const items: MenuItem[] = [
    { icon: 'image', label: t('photos.chooseFromLibrary'), onPress: () => picker.pickPhotos('library') },
    { icon: 'photo-camera', label: t('photos.takePhoto'), onPress: () => picker.pickPhotos('camera') },
  ];
  if (hasPicture) {
    items.push({ icon: 'delete-outline', label: t('photos.removePhoto'), isDestructive: true, onPress: removePicture });
  }

  return (
    <>
      {isSaving ? (
        <View className="m-0.5 size-10 items-center justify-center rounded-full bg-primary">
          <Spinner aria-label={t('account.picture.saving')} color="white" />
        </View>
      ) : (
        <IconButton
          icon="photo-camera"
          variant={kind === 'avatar' ? 'filled' : 'overlay'}
          label={label}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && <MenuSheet title={label} items={items} onClose={() => setIsMenuOpen(false)} />}
      <CameraDeniedDialog picker={picker} />
    </>
  );
}

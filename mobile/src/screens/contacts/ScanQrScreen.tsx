import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Viewfinder } from '@/components/qr/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionDenied } from '@/components/ui/PermissionDenied';
import { Screen } from '@/components/ui/Screen';
import { Text, COMPACT_MAX_FONT_SCALE } from '@/components/ui/Text';
import { useQrScanner } from '@/hooks/qr/useQrScanner';
import type { ScreenProps } from '@/navigation/routes';

export function ScanQrScreen({ navigation }: ScreenProps<'ScanQr'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { Camera, hasPermission, hasUnknownCode, handleScan } = useQrScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (hasPermission === false) {
    return (
      <Screen header={<Header title={t('contacts.qr.scanTitle')} />}>
        <PermissionDenied
          icon="photo-camera"
          title={t('contacts.qr.deniedTitle')}
          description={t('contacts.qr.deniedDescription')}
        />
      </Screen>
    );
  }
  return (
    <View className="flex-1 bg-black">
      {isFocused && <StatusBar style="light" />}
      {isFocused && hasPermission && <Camera isTorchOn={isTorchOn} onScan={handleScan} />}
      <Viewfinder
        hint={t(hasUnknownCode ? 'contacts.qr.unknownCode' : 'contacts.qr.scanHint')}
        hasError={hasUnknownCode}
      >
        <Button
          label={t('contacts.qr.myCode')}
          icon="qr-code"
          onPress={() => navigation.navigate('MyQrCode', undefined, { pop: true })}
          className="mb-8 self-center"
        />
      </Viewfinder>
      <View pointerEvents="box-none" className="absolute" style={insets}>
        <View className="min-h-14 flex-row items-center gap-1.5 px-1.5">
          <IconButton icon="arrow-back" color="white" label={t('common.back')} onPress={() => navigation.goBack()} />
          <Text
            role="heading"
            variant="title"
            weight="bold"
            color="white"
            numberOfLines={1}
            className="flex-1"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('contacts.qr.scanTitle')}
          </Text>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight-on'}
            color="white"
            label={t(isTorchOn ? 'contacts.qr.torchOff' : 'contacts.qr.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </View>
  );
}

import { DEVICE_LINK_LIFETIME_MS } from '@tern/protocol';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QrCode } from '@/components/qr/QrCode';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useErrorText } from '@/hooks/app/useErrorText';
import { useNow } from '@/hooks/app/useTime';
import { useDeviceLinkCode } from '@/hooks/devices/useDeviceLinkCode';
import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';
import { formatDuration } from '@/i18n/timeFormatter';

const STEPS = ['open', 'scan', 'confirm'] as const;

function RenewalCountdown({ expiresAt }: { expiresAt: number }): ReactNode {
  const { t } = useTranslation();
  const remainingMs = clamp(expiresAt - useNow(1000), 0, DEVICE_LINK_LIFETIME_MS);
  return t('devices.link.renewsIn', { time: formatDuration(Math.ceil(remainingMs / 1000)) });
}

export function LinkDeviceScreen(): ReactNode {
  const { t } = useTranslation();
  const { code, error, retryLinking } = useDeviceLinkCode();
  const isCompact = useIsShortWindow();
  const errorText = useErrorText(error);

  return (
    <Screen background="grouped" header={<Header title={t('devices.link.title')} />}>
      {errorText ? (
        <ErrorState description={errorText} onRetry={retryLinking} />
      ) : (
        <ScrollView contentContainerClassName={`w-full max-w-form self-center px-7 ${isCompact ? 'py-3' : 'py-11'}`}>
          <View className="size-[260px] items-center justify-center self-center rounded-3xl bg-white">
            {code ? (
              <QrCode payload={code.payload} label={t('devices.link.qrCode')} size={212} />
            ) : (
              <Spinner size="large" color="primary" />
            )}
          </View>
          <Text variant="preview" color="text-secondary" className="mb-4 mt-3.5 min-h-5 text-center">
            {code && <RenewalCountdown expiresAt={code.expiresAt} />}
          </Text>
          {STEPS.map((step, index) => (
            <View key={step} className="flex-row items-center gap-3 py-2">
              <View className="size-7 items-center justify-center rounded-full bg-primary">
                <Text variant="preview" weight="medium" color="white" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
              <Text className="flex-1">{t(`devices.link.steps.${step}`)}</Text>
            </View>
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

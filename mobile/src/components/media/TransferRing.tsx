import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import type { Transfer } from '@/stores/fileStore';
import { useTheme } from '@/theme/theme';

const SIZE = 44;
const CENTER = SIZE / 2;
const RADIUS = 18;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// A short arc shows that the transfer has started.
const MIN_PERCENTAGE = 3;

interface TransferRingProps {
  transfer: Transfer;
  /** `overlay` lies on a picture. */
  variant?: 'overlay' | 'filled';
  onCancel: () => void;
}

/** A round cancel button whose edge shows the progress. */
export function TransferRing({ transfer, variant = 'overlay', onCancel }: TransferRingProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUpload = transfer.direction === 'upload';
  const percentage = Math.round((transfer.transferredBytes / Math.max(transfer.totalBytes, 1)) * 100);
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', stroke: colors.white, strokeWidth: 2.5 };
  return (
    <View className={`size-11 rounded-full ${variant === 'overlay' ? 'bg-black/50' : 'bg-primary'}`}>
      <View
        accessible
        role="progressbar"
        aria-label={t(isUpload ? 'files.uploading' : 'files.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
      >
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} strokeOpacity={0.25} />
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * Math.max(percentage, MIN_PERCENTAGE)) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
      </View>
      <Pressable
        role="button"
        aria-label={t(isUpload ? 'files.cancelUpload' : 'files.cancelDownload')}
        onPress={onCancel}
        className="absolute inset-0 items-center justify-center active:opacity-60"
      >
        <Icon name="close" size={20} color="white" />
      </Pressable>
    </View>
  );
}

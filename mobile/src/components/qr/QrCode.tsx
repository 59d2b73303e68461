import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { useTheme } from '@/theme/theme';

interface QrCodeProps {
  payload: string;
  /** What a screen reader says. */
  label: string;
  /** The side of the code, without the white margin of 16 around it. */
  size?: number;
}

/** Black on white in both colour schemes, because many scanners cannot read an inverted code. */
export function QrCode({ payload, label, size = 208 }: QrCodeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-2xl bg-white p-4">
      <QrCodeSvg value={payload} size={size} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}

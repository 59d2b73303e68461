import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label?: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactNode {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1 overflow-hidden rounded-full bg-icon/20"
    >
      <View className="h-1 rounded-full bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsShortWindow } from '@/hooks/ui/useIsShortWindow';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactNode {
  const isCompact = useIsShortWindow();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName={`grow items-center justify-center px-8 ${isCompact ? 'py-4' : 'py-8'}`}
    >
      <View
        className={`items-center justify-center rounded-full bg-accent/15 ${isCompact ? 'size-16' : 'size-[104px]'}`}
      >
        <Icon name={icon} size={isCompact ? 32 : 48} color="accent" />
      </View>
      <Text role="heading" variant="title" weight="bold" className="mt-5 text-center">
        {title}
      </Text>
      <Text variant="callout" color="text-secondary" className="mt-2 max-w-[300px] text-center">
        {description}
      </Text>
      {action && <Button {...action} className="mt-6" />}
    </ScrollView>
  );
}

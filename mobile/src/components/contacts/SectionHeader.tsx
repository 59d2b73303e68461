import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SectionHeaderProps {
  title: string;
  count: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SectionHeader({ title, count, isExpanded, onToggle }: SectionHeaderProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-11 flex-row items-center gap-1.5 border-b border-border bg-surface pe-4 ps-3 active:opacity-70"
    >
      <Icon name={isExpanded ? 'expand-more' : 'chevron-right'} size={22} />
      <Text variant="preview" weight="medium" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      <Text variant="preview" color="text-secondary">
        {count}
      </Text>
    </Pressable>
  );
}

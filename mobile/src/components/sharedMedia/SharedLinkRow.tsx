import { getPlainText, type Message } from '@tern/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/hooks/conversation/useOpenLink';
import { formatLinkTarget } from '@/utils/linkTarget';

interface SharedLinkRowProps {
  url: string;
  message: Message;
  /** Shown at the end of the first line. */
  meta: ReactNode;
}

/** Shows the link's whole host rather than its label, so it opens without a confirmation. */
export function SharedLinkRow({ url, message, meta }: SharedLinkRowProps): ReactNode {
  const openLink = useOpenLink();
  const target = formatLinkTarget(url);
  const host = target.split(/[/?#\\]/)[2];
  const text = getPlainText(message);
  return (
    <Pressable role="link" onPress={() => openLink(url)} className="flex-row gap-3 ps-4 active:bg-input-background">
      <View className="mt-3 size-11 items-center justify-center rounded-xl bg-primary-soft">
        <Icon name="link" color="link" />
      </View>
      <View className="flex-1 items-start border-b border-border py-3 pe-4">
        <View className="w-full flex-row items-center justify-between gap-3">
          <Text weight="medium" className="shrink">
            {host}
          </Text>
          {meta}
        </View>
        {!url.endsWith(text) && (
          <Text variant="preview" color="text-secondary" numberOfLines={2}>
            {text.replace(url, '').trim()}
          </Text>
        )}
        <Text variant="preview" color="link" numberOfLines={1}>
          {target}
        </Text>
      </View>
    </Pressable>
  );
}

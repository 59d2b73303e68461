import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useUserName } from '@/hooks/contacts/useUserName';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';
import { useGroupSenderId } from '@/hooks/groups/useGroupSenderId';
import { SENDER_NAME_COLORS } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { pickByKey } from '@/utils/pickByKey';

/** Shown once a run, on other members' messages in a group. */
export function SenderName({ item }: { item: MessageItem }): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const senderId = useGroupSenderId(item);
  const name = useUserName(senderId);
  if (!senderId || !item.isRunStart) {
    return null;
  }
  return (
    <Text
      variant="subtitle"
      weight="medium"
      numberOfLines={1}
      className="mb-0.5 max-w-full self-start"
      style={{ color: pickByKey<Record<typeof scheme, string>>(SENDER_NAME_COLORS, senderId)[scheme] }}
    >
      {name ?? t('groups.unknownMember')}
    </Text>
  );
}

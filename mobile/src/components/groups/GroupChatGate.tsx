import type { Conversation } from '@tern/protocol';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/ui/BottomBar';
import { Text } from '@/components/ui/Text';

/** Renders the composer in `children`, or in a left or dissolved group, the reason that there is none. */
export function GroupChatGate({
  conversation: { group },
  children,
}: PropsWithChildren<{ conversation: Conversation }>): ReactNode {
  const { t } = useTranslation();
  if (!group || group.status === 'active') {
    return children;
  }
  return (
    <BottomBar>
      <Text variant="preview" color="text-secondary" className="px-4 py-[18px] text-center">
        {t(`groups.status.${group.status}`)}
      </Text>
    </BottomBar>
  );
}

import { useTranslation } from 'react-i18next';

import type { MenuItem } from '@/components/ui/Menu';
import type { MessageItem } from '@/hooks/conversation/buildTimelineItems';

import { useFileActions } from './useFileActions';

export function useFileMenuItems({ message }: MessageItem): MenuItem[] {
  const { t } = useTranslation();
  const { shareFile } = useFileActions();
  const attachment = message.details?.attachment;
  return attachment?.kind === 'file'
    ? [{ icon: 'share', label: t('files.share'), onPress: () => shareFile(attachment) }]
    : [];
}

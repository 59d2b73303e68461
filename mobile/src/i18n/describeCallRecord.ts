import type { CallRecord } from '@tern/protocol';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';

import type { MessageDescription } from './describeMessage';
import { formatDuration } from './timeFormatter';

const MISSED_ICONS = { voice: 'phone-missed', video: 'missed-video-call' } as const;
export const MEDIA_ICONS = { voice: 'call', video: 'videocam' } as const;

interface CallRecordDescription {
  icon: IconName;
  title: string;
  detail: string;
  isMissed: boolean;
}

function describeOutcome(t: TFunction, { outcome, durationSeconds }: CallRecord): string {
  const duration = formatDuration(durationSeconds ?? 0);
  if (outcome === 'ended') {
    return duration;
  }
  return durationSeconds === undefined
    ? t(`calls.record.${outcome ?? 'ongoing'}`)
    : t('calls.record.failedAfter', { duration });
}

export function describeCallRecord(t: TFunction, record: CallRecord, isCaller: boolean): CallRecordDescription {
  const { media, outcome, durationSeconds } = record;
  const isMissed = !isCaller && outcome !== undefined && outcome !== 'declined' && durationSeconds === undefined;
  return isMissed
    ? { isMissed, icon: MISSED_ICONS[media], title: t(`calls.missed.${media}`), detail: t('calls.record.callBack') }
    : { isMissed, icon: MEDIA_ICONS[media], title: t(`calls.title.${media}`), detail: describeOutcome(t, record) };
}

export function summarizeCallRecord(t: TFunction, record: CallRecord, isCaller: boolean): MessageDescription {
  const { icon, title, detail, isMissed } = describeCallRecord(t, record, isCaller);
  return isMissed
    ? { icon, iconColor: 'danger', text: title }
    : { icon, text: t('calls.record.summary', { title, detail }) };
}

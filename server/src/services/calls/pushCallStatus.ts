import type { CallMedia, ParticipantStatus } from '@tern/protocol';

import type { Translate } from '../../i18n/getTranslate';
import type { ServiceContext } from '../context';
import { serializeCall, type StoredCall, type StoredParticipant } from './storedCalls';
import { pushToUsers } from '../notifications/pushToUsers';

function describeStatus(t: Translate, status: ParticipantStatus, media: CallMedia): string {
  switch (status) {
    case 'ringing':
      return t(media === 'video' ? 'incomingVideoCall' : 'incomingVoiceCall');
    case 'joined':
      return t('callAnswered');
    case 'declined':
      return t('callDeclined');
    default:
      return t(media === 'video' ? 'missedVideoCall' : 'missedVoiceCall');
  }
}

/** Rings a callee's devices, or replaces that notification, since a push cannot dismiss one. */
export function pushCallStatus(context: ServiceContext, call: StoredCall, { userId, status }: StoredParticipant): void {
  const { id: callId, conversationId, messageSeq: seq, caller, media } = serializeCall(call);
  pushToUsers(context, { userIds: [userId], senderId: caller.id }, (t, { showsPreviews, nicknames }) => ({
    target:
      status === 'ringing'
        ? { type: 'call', callId, conversationId }
        : { type: 'message', conversationId, seq, callId },
    title: showsPreviews ? (nicknames[caller.id] ?? caller.displayName) : t('appName'),
    body: describeStatus(t, status, media),
    isSilent: status === 'joined' || status === 'declined',
  }));
}

import { CALL_MAX_PARTICIPANTS, type CallParticipant, type UserProfile } from '@tern/protocol';

import type { CallStream } from '@/adapters/webrtc/WebRtcApi';
import { useSession } from '@/context/SessionContext';
import { findCallParticipant, listRemoteParticipants, type CurrentCall } from '@/stores/callStore';

/** What the call screens show of one person. */
export interface CallTile {
  userId: string;
  /** Undefined for one's own tile until the server has created the call. */
  user: UserProfile | undefined;
  isOwn: boolean;
  status: 'ringing' | 'connecting' | 'connected';
  /** Null while the person sends no picture. */
  videoStream: CallStream | null;
  isMirrored: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  isSpeaking: boolean;
  isLastSpeaker: boolean;
}

interface CallTiles {
  ownTile: CallTile;
  /** In joining order. */
  joinedTiles: CallTile[];
  /** As many as fit beside those who have joined. */
  ringingTiles: CallTile[];
}

function buildRemoteTile(
  current: CurrentCall,
  { user, status, peerId, isMuted, isCameraOn }: CallParticipant,
): CallTile {
  const media = current.mediaByPeerId[peerId];
  const connectionStatus = media?.isConnected ? 'connected' : 'connecting';
  return {
    userId: user.id,
    user,
    isOwn: false,
    status: status === 'ringing' ? 'ringing' : connectionStatus,
    videoStream: isCameraOn && media?.isConnected ? media.stream : null,
    isMirrored: false,
    isMuted,
    isCameraOn,
    isSpeaking: peerId === current.speakingPeerId && !isMuted,
    isLastSpeaker: peerId === current.lastSpeakerPeerId,
  };
}

export function useCallTiles(current: CurrentCall): CallTiles {
  const { userId } = useSession().credentials;
  const joinedParticipants = listRemoteParticipants(current, userId);
  const ringingParticipants = (current.call?.participants ?? [])
    .filter(({ status, user }) => status === 'ringing' && user.id !== userId)
    .slice(0, Math.max(0, CALL_MAX_PARTICIPANTS - 1 - joinedParticipants.length));
  return {
    ownTile: {
      userId,
      user: findCallParticipant(current.call ?? undefined, userId)?.user,
      isOwn: true,
      status: 'connected',
      videoStream: current.isCameraOn ? current.localStream : null,
      isMirrored: current.cameraFacing === 'user',
      isMuted: current.isMuted,
      isCameraOn: current.isCameraOn,
      isSpeaking: false,
      isLastSpeaker: false,
    },
    joinedTiles: joinedParticipants.map((participant) => buildRemoteTile(current, participant)),
    ringingTiles: ringingParticipants.map((participant) => buildRemoteTile(current, participant)),
  };
}

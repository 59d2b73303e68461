import type { Call, CallMedia, CallOutcome, CallParticipant } from '@tern/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallPermission } from '@/adapters/CallAdapter';
import type { PeerMedia } from '@/adapters/CallEngine';
import type { CallStream, CameraFacing } from '@/adapters/webrtc/WebRtcApi';

/** The call that this device is starting, is in, or has just left. */
export interface CurrentCall {
  conversationId: string;
  media: CallMedia;
  /** Null until the server has created the call. */
  call: Call | null;
  /** Null until this device has joined. */
  ownPeerId: number | null;
  endReason: CallOutcome | null;
  localStream: CallStream | null;
  mediaByPeerId: Record<number, PeerMedia>;
  speakingPeerId: number | null;
  lastSpeakerPeerId: number | null;
  /** Whether any peer has ever been connected. */
  hasConnected: boolean;
  /** False in a voice call, and in a video call that this device joined by voice. */
  hasCamera: boolean;
  isCameraOn: boolean;
  cameraFacing: CameraFacing;
  isMuted: boolean;
  isSpeakerOn: boolean;
  /** Whether the audio session was started for video, whose default route is the speaker. */
  isSpeakerDefault: boolean;
  isMinimized: boolean;
}

export interface CallState {
  callsById: Record<string, Call>;
  /** False while `callsById` may be outdated, as it is offline. */
  isSynced: boolean;
  isForeground: boolean;
  /** Calls that this device has answered or declined, whether or not the server knows yet. */
  handledCallIds: string[];
  current: CurrentCall | null;
  deniedPermission: CallPermission | null;
  userId: string;
}

export type CallStore = StoreApi<CallState>;
export type CallPhase = 'outgoing' | 'connecting' | 'active' | 'reconnecting' | 'ended';

export function createCallStore(userId: string, isForeground: boolean): CallStore {
  return createStore<CallState>(() => ({
    callsById: {},
    isSynced: false,
    isForeground,
    handledCallIds: [],
    current: null,
    deniedPermission: null,
    userId,
  }));
}

export function buildCurrentCall(conversationId: string, media: CallMedia, call: Call | null): CurrentCall {
  const hasCamera = media === 'video';
  return {
    conversationId,
    media: call?.media ?? media,
    call,
    ownPeerId: null,
    endReason: null,
    localStream: null,
    mediaByPeerId: {},
    speakingPeerId: null,
    lastSpeakerPeerId: null,
    hasConnected: false,
    hasCamera,
    isCameraOn: hasCamera,
    cameraFacing: 'user',
    isMuted: false,
    isSpeakerOn: hasCamera,
    isSpeakerDefault: hasCamera,
    isMinimized: false,
  };
}

export function updateCurrentCall(store: CallStore, fields: Partial<CurrentCall>): void {
  store.setState(({ current }) => ({ current: current && { ...current, ...fields } }));
}

export function findCallParticipant(call: Call | undefined, userId: string): CallParticipant | undefined {
  return call?.participants.find(({ user }) => user.id === userId);
}

/** The current call, unless it has ended. */
export function selectOngoingCall({ current }: CallState): CurrentCall | undefined {
  return current && !current.endReason ? current : undefined;
}

export function isCallRinging({ handledCallIds, userId }: CallState, call: Call | undefined): call is Call {
  return !!call && findCallParticipant(call, userId)?.status === 'ringing' && !handledCallIds.includes(call.id);
}

export function selectIncomingCall(state: CallState): Call | undefined {
  const canRing = state.isSynced && !selectOngoingCall(state);
  return canRing ? Object.values(state.callsById).find((call) => isCallRinging(state, call)) : undefined;
}

export function selectLiveCall({ callsById, isSynced }: CallState, conversationId: string): Call | undefined {
  return Object.values(callsById).find((call) => isSynced && call.conversationId === conversationId && !call.outcome);
}

export function selectIsInCall(state: CallState): boolean {
  return Boolean(selectOngoingCall(state) ?? selectIncomingCall(state));
}

/** A ringing call gives way to the dialog that explains why it could not be answered. */
export function selectIsCallScreenOpen(state: CallState): boolean {
  return !state.deniedPermission && (selectIncomingCall(state) !== undefined || state.current?.isMinimized === false);
}

export function listRemoteParticipants({ call }: CurrentCall, userId: string): CallParticipant[] {
  return call?.participants.filter(({ status, user }) => status === 'joined' && user.id !== userId) ?? [];
}

/** False while there are other participants and media from none of them. */
export function isMediaConnected(current: CurrentCall, userId: string): boolean {
  const participants = listRemoteParticipants(current, userId);
  return participants.length === 0 || participants.some(({ peerId }) => current.mediaByPeerId[peerId]?.isConnected);
}

export function selectCallPhase({ current, isSynced, userId }: CallState): CallPhase {
  if (!current || current.endReason) {
    return 'ended';
  }
  const { call, hasConnected, ownPeerId } = current;
  if ((ownPeerId !== null && !isSynced) || (hasConnected && !isMediaConnected(current, userId))) {
    return 'reconnecting';
  }
  if (!call || (call.status === 'ringing' && call.caller.id === userId)) {
    return 'outgoing';
  }
  return hasConnected ? 'active' : 'connecting';
}

/** After an unanswered or failed call, the full screen stays open to offer another try. */
export function selectIsEndedCallClosing({ current }: CallState): boolean {
  return !!current?.endReason && (current.isMinimized || ['ended', 'cancelled'].includes(current.endReason));
}

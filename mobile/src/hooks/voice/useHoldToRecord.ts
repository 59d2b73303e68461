import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import { useSession } from '@/context/SessionContext';
import { useTakeReply } from '@/hooks/conversation/useReply';
import { VoiceError } from '@/services/voice/VoiceError';

import { useShowVoiceError } from './useShowVoiceError';
import { useVoiceState } from './useVoiceState';

const CANCEL_DISTANCE = 64;

export interface HoldToRecord {
  isRecording: boolean;
  /** The finger is far enough up that releasing it discards the recording. */
  isCancelling: boolean;
  isMicrophoneDenied: boolean;
  closeMicrophoneDenied: () => void;
  responderHandlers: GestureResponderHandlers;
  /** The gesture's equivalent for screen readers: starts a recording, or stops it as a draft. */
  toggleRecording: () => void;
}

export function useHoldToRecord(conversationId: string): HoldToRecord {
  const { scope, voice } = useSession();
  const takeReply = useTakeReply(conversationId);
  const showVoiceError = useShowVoiceError();
  const isRecording = useVoiceState((state) => state.recording?.conversationId === conversationId);
  const [isCancelling, setIsCancelling] = useState(false);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const startPageY = useRef(0);

  // The button can unmount under the finger, and then no release follows.
  useEffect(() => () => scope.runInBackground(voice.saveRecording()), [scope, voice]);

  function startRecording(): void {
    setIsCancelling(false);
    voice.startRecording(conversationId).catch((error: Error) => {
      if (error instanceof VoiceError && error.reason === 'microphoneDenied') {
        setIsMicrophoneDenied(true);
      } else {
        showVoiceError(error);
      }
    });
  }

  function saveRecording(): void {
    voice.saveRecording().catch(showVoiceError);
  }

  function isPastCancelDistance({ nativeEvent }: GestureResponderEvent): boolean {
    return startPageY.current - nativeEvent.pageY > CANCEL_DISTANCE;
  }

  return {
    isRecording,
    isCancelling,
    isMicrophoneDenied,
    closeMicrophoneDenied: () => setIsMicrophoneDenied(false),
    toggleRecording: isRecording ? saveRecording : startRecording,
    responderHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        startPageY.current = nativeEvent.pageY;
        startRecording();
      },
      onResponderMove: (event) => setIsCancelling(isPastCancelDistance(event)),
      onResponderRelease(event) {
        (isPastCancelDistance(event) ? voice.discardRecording() : voice.sendRecording(takeReply)).catch(showVoiceError);
      },
      onResponderTerminate: saveRecording,
    },
  };
}

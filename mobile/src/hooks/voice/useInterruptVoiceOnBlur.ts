import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSession } from '@/context/SessionContext';

/** Leaving the screen stops the playback, whose controls would be out of reach, and saves a recording as a draft. */
export function useInterruptVoiceOnBlur(): void {
  const { scope, voice } = useSession();
  useFocusEffect(useCallback(() => () => scope.runInBackground(voice.interruptAudio()), [scope, voice]));
}

import { useStore } from 'zustand';

import { useSession } from '@/context/SessionContext';
import type { VoiceState } from '@/stores/voiceStore';

export function useVoiceState<Selected>(selector: (state: VoiceState) => Selected): Selected {
  return useStore(useSession().voice.store, selector);
}

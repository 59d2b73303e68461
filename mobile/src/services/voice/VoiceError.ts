import type { VoiceStore } from '@/stores/voiceStore';

export type VoiceErrorReason = 'microphoneDenied' | 'duringCall' | 'tooShort' | 'cannotRecord' | 'cannotPlay';

/** An expected failure of recording or playback, which the app explains to the user. */
export class VoiceError extends Error {
  override name = 'VoiceError';
  readonly reason: VoiceErrorReason;

  constructor(reason: VoiceErrorReason, cause?: unknown) {
    super(`Voice operation failed with reason ${reason}`, { cause });
    this.reason = reason;
  }
}

export function assertAudioAvailable(store: VoiceStore): void {
  if (store.getState().isSuspended) {
    throw new VoiceError('duringCall');
  }
}

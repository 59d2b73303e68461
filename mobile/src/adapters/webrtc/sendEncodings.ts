import type { SendEncoding } from './WebRtcApi';

export const CAMERA_FORMAT = { width: 1280, height: 720, frameRate: 30 };

/** Bits per second to all peers together. It leaves 100 kbit/s below 1.5 Mbit/s for retransmissions. */
const UPLOAD_BUDGET = 1_400_000;
const AUDIO_BITRATE = 24_000;
/** Headers of 50 audio packets a second, RTCP and ICE checks. */
const OVERHEAD_BITRATE_PER_PEER = 36_000;
const VIDEO_PAYLOAD_RATIO = 0.88;

export interface SendEncodings {
  audio: SendEncoding;
  video: SendEncoding;
}

function getVideoFormat(peerCount: number): SendEncoding {
  if (peerCount === 1) {
    return { scaleResolutionDownBy: 1, maxFramerate: 30 };
  }
  if (peerCount <= 3) {
    return { scaleResolutionDownBy: 2, maxFramerate: 24 };
  }
  return { scaleResolutionDownBy: 4, maxFramerate: 15 };
}

/** In a mesh a phone encodes and uploads once for each peer, so the peers share one budget. */
export function getSendEncodings(peerCount: number): SendEncodings {
  const videoBudget = UPLOAD_BUDGET / peerCount - AUDIO_BITRATE - OVERHEAD_BITRATE_PER_PEER;
  return {
    audio: { maxBitrate: AUDIO_BITRATE },
    video: { ...getVideoFormat(peerCount), maxBitrate: Math.floor(videoBudget * VIDEO_PAYLOAD_RATIO) },
  };
}

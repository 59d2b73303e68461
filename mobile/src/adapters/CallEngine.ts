import type { CallMedia, IceConfiguration, Signal } from '@tern/protocol';

import type { CallStream, CameraFacing } from './webrtc/WebRtcApi';

export interface PeerMedia {
  stream: CallStream | null;
  isConnected: boolean;
}

export interface CallEngineListeners {
  /** `signal` must reach the engine of `peerId`. */
  onSignal: (peerId: number, signal: Signal) => void;
  onPeerChange: (peerId: number, media: PeerMedia) => void;
  /** The connection to `peerId` has ended. */
  onPeerEnd: (peerId: number) => void;
  onError: (error: unknown) => void;
}

export interface CallTopology {
  /** What the call carries, which is more than this device sends if it joined a video call without its camera. */
  media: CallMedia;
  ownPeerId: number;
  remotePeerIds: number[];
  iceConfiguration: IceConfiguration;
}

/** The media transport of one call. */
export interface CallEngine {
  /** Opens the microphone, and for video the camera. It must resolve before `setTopology` is called. */
  openMedia: (media: CallMedia) => Promise<CallStream>;
  /** Connects to each new peer, and disconnects from each one that is no longer listed. */
  setTopology: (topology: CallTopology) => void;
  receiveSignal: (peerId: number, signal: Signal) => void;
  setMuted: (isMuted: boolean) => void;
  setCameraOn: (isCameraOn: boolean) => void;
  setCameraFacing: (facing: CameraFacing) => Promise<void>;
  restartIce: () => void;
  /** Returns the peer who is loudest now, or null if nobody speaks. */
  findSpeakingPeerId: () => Promise<number | null>;
  /** Ends every connection and releases the microphone and camera, even if they are still opening. */
  close: () => void;
}

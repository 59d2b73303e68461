import type { IceConfiguration } from '@tern/protocol';

// The part of the W3C API that react-native-webrtc and browsers have in common. Members use method syntax,
// whose parameters TypeScript compares bivariantly, so that each platform's own track and stream types fit.

export type CameraFacing = 'user' | 'environment';

export interface CameraConstraints {
  facingMode: CameraFacing;
  width: number;
  height: number;
  frameRate: number;
}

export interface CallTrack {
  readonly kind: string;
  enabled: boolean;
  applyConstraints(constraints: CameraConstraints): Promise<void>;
  stop(): void;
}

export interface CallStream {
  getTracks(): CallTrack[];
  getAudioTracks(): CallTrack[];
  getVideoTracks(): CallTrack[];
}

export interface SendEncoding {
  maxBitrate?: number | null;
  maxFramerate?: number | null;
  scaleResolutionDownBy?: number | null;
}

interface RtpSender {
  readonly track: CallTrack | null;
  getParameters(): { encodings: SendEncoding[] };
  setParameters(parameters: { encodings: SendEncoding[] }): Promise<void>;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

interface PeerConnectionEvents {
  icecandidate: { candidate: IceCandidate | null };
  track: { streams: readonly CallStream[] };
  connectionstatechange: unknown;
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly remoteDescription: unknown;
  addEventListener<Name extends keyof PeerConnectionEvents>(
    name: Name,
    listener: (event: PeerConnectionEvents[Name]) => void,
  ): void;
  addTrack(track: CallTrack, stream: CallStream): unknown;
  getSenders(): RtpSender[];
  createOffer(options: { iceRestart: boolean; offerToReceiveVideo: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{ forEach(callback: (report: { type: string; audioLevel?: number }) => void): void }>;
  close(): void;
}

export interface WebRtcApi {
  createPeerConnection(configuration: IceConfiguration & { bundlePolicy: 'max-bundle' }): PeerConnection;
  getUserMedia(constraints: { audio: true; video: CameraConstraints | false }): Promise<CallStream>;
  /** Frees the devices behind a stream from `getUserMedia`. */
  releaseStream(stream: CallStream): void;
}

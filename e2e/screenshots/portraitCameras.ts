import type { Page } from '@playwright/test';
import { PEOPLE, type SeedPerson } from '@tern/dev/server/seed/people';
import { drawAvatar } from '@tern/dev/server/seed/seedPeople';
import { joinCall, sendCallReport } from '@tern/dev/server/testing/calls';
import type { TestClient } from '@tern/dev/server/testing/TestClient';
import type { Call, CallSignal } from '@tern/protocol';

import { enableCalls } from '../support/calls';

const PORTRAIT_SIZE = 1024;

declare global {
  interface Window {
    openPortraitStream: (imageUrl: string | null, isSpeaking?: boolean) => Promise<MediaStream>;
  }
}

async function drawPortrait({ address }: TestClient): Promise<string | null> {
  const person = Object.values<SeedPerson>(PEOPLE).find((candidate) => candidate.address === address);
  const image = person?.avatar && (await drawAvatar(person.displayName, person.avatar, PORTRAIT_SIZE));
  return image ? `data:image/png;base64,${image.toString('base64')}` : null;
}

/** Makes the page's camera show the drawn portrait of `user`. */
export async function enablePortraitCamera(page: Page, user: TestClient): Promise<void> {
  await enableCalls(page);
  await page.evaluate(
    (ownImageUrl) => {
      window.openPortraitStream = async (imageUrl, isSpeaking = false) => {
        const audio = new AudioContext();
        const output = audio.createMediaStreamDestination();
        const tone = new OscillatorNode(audio);
        tone.connect(new GainNode(audio, { gain: isSpeaking ? 0.3 : 0 })).connect(output);
        tone.start();
        if (!imageUrl) {
          return output.stream;
        }
        const image = Object.assign(new Image(), { src: imageUrl });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width: 360, height: 640 });
        setInterval(() => {
          canvas.getContext('2d')?.drawImage(image, 0, 0, 1, 1, 0, 0, 360, 640);
          canvas.getContext('2d')?.drawImage(image, -80, 120, 520, 520);
        }, 300);
        const [videoTrack] = canvas.captureStream().getVideoTracks() as [MediaStreamTrack];
        videoTrack.contentHint = 'detail';
        return new MediaStream([...output.stream.getTracks(), videoTrack]);
      };
      navigator.mediaDevices.getUserMedia = (constraints) =>
        window.openPortraitStream(constraints?.video ? ownImageUrl : null);
    },
    await drawPortrait(user),
  );
}

/** Joins `call` as `client`, whose end of the peer connection runs inside the caller's `page`. */
export async function answerWithPortrait(
  page: Page,
  client: TestClient,
  { id: callId, media }: Call,
  { isSpeaking = false, isMuted = false, isCameraOn = media === 'video' } = {},
): Promise<void> {
  const imageUrl = isCameraOn ? await drawPortrait(client) : null;
  const offerEvent = new Promise<CallSignal>((resolve) => client.socket.once('call:signal', resolve));
  await joinCall(client, callId, media);
  await sendCallReport(client, callId, { isMuted, isCameraOn });
  client.socket.off('call:ping').on('call:ping', () => {
    client.socket.emit('call:report', { callId, isMuted, isCameraOn, isConnected: true });
  });

  const { peerId, signal: offer } = await offerEvent;
  const { sdp, candidate } = await page.evaluate(
    async (options) => {
      const connection = new RTCPeerConnection();
      const stream = await window.openPortraitStream(options.imageUrl, options.isSpeaking);
      stream.getTracks().forEach((track) => connection.addTrack(track, stream));
      const udpCandidate = new Promise<RTCIceCandidate>((resolve) => {
        connection.onicecandidate = (event) => event.candidate?.protocol === 'udp' && resolve(event.candidate);
      });
      await connection.setRemoteDescription(options.offer as RTCSessionDescriptionInit);
      await connection.setLocalDescription();
      return { sdp: connection.localDescription?.sdp, candidate: (await udpCandidate).toJSON() };
    },
    { offer, imageUrl, isSpeaking },
  );
  await client.callEvent('call:signal', { callId, peerId, signal: { type: 'answer', offerId: 1, sdp } });
  await client.callEvent('call:signal', { callId, peerId, signal: { type: 'candidate', ...candidate } });
}

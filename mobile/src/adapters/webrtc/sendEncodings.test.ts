import { range } from 'es-toolkit';

import { getSendEncodings } from './sendEncodings';

// 50 packets a second, each with 70 bytes of IP, UDP and SRTP headers.
const AUDIO_HEADER_BITRATE = 28_000;

it.each(range(1, 9))('keeps the upload to %i peers under 1.5 Mbit/s', (peerCount) => {
  const { audio, video } = getSendEncodings(peerCount);

  const bitratePerPeer = Number(audio.maxBitrate) + AUDIO_HEADER_BITRATE + Number(video.maxBitrate) * 1.1;

  expect(peerCount * bitratePerPeer).toBeLessThan(1_500_000);
});

it('lowers the resolution as peers join', () => {
  expect([1, 2, 8].map((peerCount) => getSendEncodings(peerCount).video.scaleResolutionDownBy)).toEqual([1, 2, 4]);
});

import type { Audio as AudioAdapter } from '@/adapters/Audio';

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function getPeakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

export const browserAudio: AudioAdapter = {
  async requestMicrophonePermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        return false;
      }
      throw error;
    }
  },

  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.addEventListener('dataavailable', (event) => resolve(event.data));
    });
    recorder.start();

    async function stopRecorder(): Promise<void> {
      recorder.stop();
      stopTracks(stream);
      await context.close();
    }

    return {
      getDecibels: () => getPeakDecibels(analyser),
      async finish() {
        await stopRecorder();
        const blob = await recordedBlob;
        return { uri: URL.createObjectURL(blob), fileName: 'voice.webm', mimeType: 'audio/webm', sizeBytes: blob.size };
      },
      discard: stopRecorder,
    };
  },

  async createPlayer(uri, { onProgress, onEnd, onError }) {
    const element = new Audio(uri);
    const controller = new AbortController();
    const { signal } = controller;
    for (const eventName of ['timeupdate', 'pause']) {
      element.addEventListener(
        eventName,
        () => onProgress({ positionMs: element.currentTime * 1000, isPlaying: !element.paused }),
        { signal },
      );
    }
    element.addEventListener('ended', onEnd, { signal });
    element.addEventListener('error', onError, { signal });
    return {
      // The promise also rejects when a pause interrupts it; the `error` event reports real failures.
      play: () => void element.play().catch(() => undefined),
      pause: () => element.pause(),
      async seekTo(positionMs) {
        element.currentTime = positionMs / 1000;
      },
      setRate(rate) {
        element.playbackRate = rate;
      },
      release() {
        controller.abort();
        element.pause();
      },
    };
  },
};

import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '@tern/protocol';
import { range } from 'es-toolkit';

import type { TestFile } from '../testing/attachments';

const SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;
const PENTATONIC_FREQUENCIES = [262, 294, 330, 392, 440];

/** Encodes samples from -1 to 1 as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(WAV_HEADER_BYTES + samples.length * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * 2));
  return wav;
}

/** A quiet tune stands in for speech, with one note for each bar of the waveform. */
export function createSampleVoice(durationSeconds: number): TestFile {
  const volumes = range(WAVEFORM_BAR_COUNT).map((index) => 0.2 + 0.8 * Math.sin(index ** 2 + durationSeconds) ** 2);
  const samplesPerNote = Math.round((durationSeconds * SAMPLE_RATE) / WAVEFORM_BAR_COUNT);
  const samples = volumes.flatMap((volume, noteIndex) => {
    const frequency = PENTATONIC_FREQUENCIES[(noteIndex * 3) % PENTATONIC_FREQUENCIES.length] ?? 0;
    return range(samplesPerNote).map((index) => {
      const envelope = Math.sin((Math.PI * index) / samplesPerNote);
      return 0.2 * volume * envelope * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
    });
  });
  return {
    kind: 'voice',
    fileName: 'voice.wav',
    mimeType: 'audio/wav',
    content: encodeWav(samples),
    durationMs: durationSeconds * 1000,
    waveform: volumes.map((volume) => Math.round(volume * WAVEFORM_MAX_LEVEL)),
  };
}

/** One A4 page. `title` and `lines` must be ASCII without parentheses or backslashes. */
export function createSamplePdf(title: string, lines: string[]): TestFile {
  const text = `BT /F1 24 Tf 72 760 Td (${title}) Tj /F1 12 Tf 0 -16 Td 22 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return {
    fileName: `${title}.pdf`,
    mimeType: 'application/pdf',
    content: Buffer.from(body + crossReferences + trailer),
  };
}

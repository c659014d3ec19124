/** Writes the notification sound: three rising plucked notes, as 16-bit mono PCM. The output is committed. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ALERT_SOUND_FILE_NAME } from '@salname/dataset/alerts';

const SAMPLE_RATE = 44_100;
const DURATION_SECONDS = 1.1;
const FADE_OUT_SECONDS = 0.25;
const ATTACK_SECONDS = 0.004;
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
const HARMONIC_GAINS = [1, 0.45, 0.22, 0.1, 0.05];
const NOTES = [
  { startSeconds: 0, frequency: 587.33 },
  { startSeconds: 0.11, frequency: 783.99 },
  { startSeconds: 0.27, frequency: 880 },
];

/** Higher harmonics decay faster, as on a string. */
function computeNoteSample(frequency: number, seconds: number): number {
  if (seconds < 0) return 0;
  const sample = HARMONIC_GAINS.reduce(
    (sum, gain, index) =>
      sum + gain * Math.exp(-seconds * (6 + 4 * index)) * Math.sin(2 * Math.PI * frequency * (index + 1) * seconds),
    0,
  );
  return sample * Math.min(1, seconds / ATTACK_SECONDS);
}

function computeSample(seconds: number): number {
  const sample = NOTES.reduce((sum, note) => sum + computeNoteSample(note.frequency, seconds - note.startSeconds), 0);
  return sample * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
}

function encodeWave(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const samples = Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
  computeSample(index / SAMPLE_RATE),
);
const peak = Math.max(...samples.map(Math.abs));
writeFileSync(
  path.join(import.meta.dirname, '../assets/sounds', ALERT_SOUND_FILE_NAME),
  encodeWave(Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE)),
);

// Synthesizes assets/sounds/alarm.wav: a rising four-note chime, played three times.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'assets/sounds/alarm.wav');
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const MAX_SAMPLE_VALUE = 32_767;
const PEAK_AMPLITUDE = 0.94;

const DURATION_SEC = 5.6;
const ATTACK_SEC = 0.006;
const FADE_OUT_SEC = 0.5;
const PHRASE_STARTS_SEC = [0, 1.75, 3.5];

// D5, A5, D6 and F#6: a major chord in the range where phone speakers are loudest.
const PHRASE_NOTES = [
  { startSec: 0, frequencyHz: 587.33, decaySec: 0.22 },
  { startSec: 0.21, frequencyHz: 880, decaySec: 0.22 },
  { startSec: 0.42, frequencyHz: 1174.66, decaySec: 0.22 },
  { startSec: 0.63, frequencyHz: 1479.98, decaySec: 0.75 },
];

// Higher partials decay faster, as in a struck bar.
const PARTIALS = [
  { frequencyRatio: 1, amplitude: 1, decayRate: 1 },
  { frequencyRatio: 2, amplitude: 0.18, decayRate: 2 },
  { frequencyRatio: 4, amplitude: 0.1, decayRate: 7 },
];

type Note = (typeof PHRASE_NOTES)[number];

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Rises smoothly from 0 to 1 as `progress` does. A step in amplitude is audible as a click. */
function calculateRamp(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function sampleNote({ frequencyHz, decaySec }: Note, elapsedSec: number): number {
  if (elapsedSec < 0) return 0;
  const partialValues = PARTIALS.map(
    ({ frequencyRatio, amplitude, decayRate }) =>
      amplitude *
      Math.exp((-elapsedSec * decayRate) / decaySec) *
      Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * elapsedSec),
  );
  return calculateRamp(elapsedSec / ATTACK_SEC) * sumValues(partialValues);
}

function sampleAlarm(timeSec: number): number {
  const noteValues = PHRASE_STARTS_SEC.flatMap((phraseStartSec) =>
    PHRASE_NOTES.map((note) => sampleNote(note, timeSec - phraseStartSec - note.startSec)),
  );
  return calculateRamp((DURATION_SEC - timeSec) / FADE_OUT_SEC) * sumValues(noteValues);
}

function normalizeSamples(samples: number[]): number[] {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, each from -1 to 1, as 16-bit mono linear PCM, which both platforms play. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) => {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return wav;
}

const alarmSamples = Array.from({ length: Math.round(DURATION_SEC * SAMPLE_RATE_HZ) }, (_, index) =>
  sampleAlarm(index / SAMPLE_RATE_HZ),
);
writeFileSync(OUTPUT_PATH, encodeWav(normalizeSamples(alarmSamples)));
console.log(`Wrote ${OUTPUT_PATH}`);

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';

const wav = readFileSync(path.join(PROJECT_ROOT, 'assets/sounds/alarm.wav'));
const samples = Array.from(
  { length: wav.readUInt32LE(40) / 2 },
  (_, index) => wav.readInt16LE(44 + index * 2) / 32_768,
);

function findPeak(values: number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
}

function differentiateSignal(values: number[]): number[] {
  return values.slice(1).map((value, index) => (value - (values[index] ?? 0)) / 2);
}

test('the alarm is a 16-bit mono linear PCM WAV file', () => {
  expect({
    container: wav.toString('ascii', 0, 4) + wav.toString('ascii', 8, 12),
    formatCode: wav.readUInt16LE(20),
    channelCount: wav.readUInt16LE(22),
    bitsPerSample: wav.readUInt16LE(34),
  }).toEqual({ container: 'RIFFWAVE', formatCode: 1, channelCount: 1, bitsPerSample: 16 });
});

test('the alarm is smaller than 400 KB', () => {
  expect(wav.length).toBeLessThan(400_000);
});

test('the alarm is shorter than the 30 s that iOS allows', () => {
  expect(samples.length / wav.readUInt32LE(24)).toBeLessThan(30);
});

test('the average level is above -14 dBFS', () => {
  const meanSquare = samples.reduce((total, sample) => total + sample ** 2, 0) / samples.length;

  expect(10 * Math.log10(meanSquare)).toBeGreaterThan(-14);
});

test('no sample clips', () => {
  expect(findPeak(samples)).toBeLessThan(0.98);
});

test('the waveform has no discontinuity, including at its start and end', () => {
  const silence = new Array<number>(20).fill(0);
  // Repeated differencing is a high-pass filter: it removes the notes and passes a click.
  let highFrequencies = [...silence, ...samples, ...silence];
  for (let order = 0; order < 16; order += 1) {
    highFrequencies = differentiateSignal(highFrequencies);
  }

  expect(findPeak(highFrequencies)).toBeLessThan(0.002);
});

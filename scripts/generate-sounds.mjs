// Synthesises the sound effects as 16-bit mono WAV files.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORIES = ['assets/audio', 'android/app/src/main/res/raw'];
const SAMPLE_RATE_HZ = 22_050;
const ATTACK_SECONDS = 0.005;
const MAX_SAMPLE = 0x7fff;

// Notes are MIDI numbers. They start `interval` seconds apart and each lasts `duration`.
const EFFECTS = {
  tap: { notes: [81], interval: 0, duration: 0.06, volume: 0.15 },
  correct: { notes: [79, 84], interval: 0.08, duration: 0.25, volume: 0.3 },
  mistake: { notes: [62, 59], interval: 0.11, duration: 0.22, volume: 0.25 },
  reward: { notes: [84, 88, 91], interval: 0.07, duration: 0.4, volume: 0.25 },
  level_up: {
    notes: [72, 76, 79, 84, 88],
    interval: 0.1,
    duration: 0.65,
    volume: 0.25,
  },
};

/** Returns a bell-like tone: two partials with a short attack and cubic decay. */
function getNoteAmplitude(note, time, duration) {
  if (time < 0 || time > duration) {
    return 0;
  }
  const phase = 2 * Math.PI * 440 * 2 ** ((note - 69) / 12) * time;
  const envelope =
    Math.min(time / ATTACK_SECONDS, 1) * (1 - time / duration) ** 3;
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function renderSamples({ notes, interval, duration, volume }) {
  const totalSeconds = interval * (notes.length - 1) + duration;
  const length = Math.ceil(totalSeconds * SAMPLE_RATE_HZ);
  return Int16Array.from({ length }, (_, sampleIndex) => {
    const time = sampleIndex / SAMPLE_RATE_HZ;
    const amplitude = notes
      .map((note, index) =>
        getNoteAmplitude(note, time - index * interval, duration),
      )
      .reduce((sum, value) => sum + value);
    return amplitude * volume * MAX_SAMPLE;
  });
}

function encodeWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, effect] of Object.entries(EFFECTS)) {
  const wav = encodeWav(renderSamples(effect));
  for (const directory of OUTPUT_DIRECTORIES) {
    fs.writeFileSync(path.join(directory, `${name}.wav`), wav);
  }
}

// Generates the WAV files in src/assets/tones: `node dev/make-tones.js`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 16000;
const RING_SECONDS = 0.9;

// Each tone has a different note count so that it is distinguishable by ear.
const CHIMES = {
  'ten-minutes': { notes: [659], beat: 0 },
  'five-minutes': { notes: [659, 880], beat: 0.32 },
  'one-minute': { notes: [988, 988, 988], beat: 0.22 },
  time: { notes: [1047, 784, 659, 523, 1047, 784, 659, 523], beat: 0.24 },
};

const sampleBell = (pitch, time) =>
  time < 0
    ? 0
    : Math.min(1, time * 200) *
      Math.exp(-time * 5) *
      (Math.sin(2 * Math.PI * pitch * time) + 0.35 * Math.sin(4 * Math.PI * pitch * time));

function synthesizeSamples({ notes, beat }) {
  const length = Math.round(((notes.length - 1) * beat + RING_SECONDS) * SAMPLE_RATE);
  const wave = Array.from({ length }, (_, index) =>
    notes.reduce(
      (sum, pitch, note) => sum + sampleBell(pitch, index / SAMPLE_RATE - note * beat),
      0,
    ),
  );
  const peak = wave.reduce((max, level) => Math.max(max, Math.abs(level)), 0);
  return Int16Array.from(wave, (level) => (level / peak) * 30000);
}

function encodeWav(samples) {
  const encodeUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const encodeUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
  return Buffer.concat([
    ...[
      Buffer.from('RIFF'),
      encodeUint32(36 + samples.byteLength),
      Buffer.from('WAVEfmt '),
      encodeUint32(16),
    ],
    ...[encodeUint16(1, 1), encodeUint32(SAMPLE_RATE, SAMPLE_RATE * 2), encodeUint16(2, 16)],
    ...[Buffer.from('data'), encodeUint32(samples.byteLength), Buffer.from(samples.buffer)],
  ]);
}

for (const [name, chime] of Object.entries(CHIMES)) {
  writeFileSync(`src/assets/tones/${name}.wav`, encodeWav(synthesizeSamples(chime)));
}

// Synthesises the timeline's boundary sounds into assets/sounds/.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;
const ATTACK_SECONDS = 0.002;
/** After 7 time constants a note is 60 dB quieter, so it ends without a click. */
const TIME_CONSTANTS_PER_NOTE = 7;

/** A marimba bar: the fundamental and a short overtone two octaves above it. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRatio: 1 },
  { frequencyRatio: 4, gain: 0.2, decayRatio: 0.25 },
];

/** A tick, two rising notes and a major arpeggio. Times are in seconds, frequencies in hertz. */
const NOTES_BY_SOUND = {
  day: [{ start: 0, frequency: 1318.5, gain: 0.2, timeConstant: 0.007 }],
  month: [
    { start: 0, frequency: 784, gain: 0.26, timeConstant: 0.03 },
    { start: 0.06, frequency: 1046.5, gain: 0.3, timeConstant: 0.035 },
  ],
  year: [
    { start: 0, frequency: 523.3, gain: 0.28, timeConstant: 0.05 },
    { start: 0.06, frequency: 659.3, gain: 0.28, timeConstant: 0.05 },
    { start: 0.12, frequency: 784, gain: 0.28, timeConstant: 0.05 },
    { start: 0.18, frequency: 1046.5, gain: 0.34, timeConstant: 0.065 },
  ],
};

function calculateAmplitude({ start, frequency, gain, timeConstant }, time) {
  const elapsed = time - start;
  if (elapsed < 0) return 0;
  let amplitude = 0;
  for (const partial of PARTIALS) {
    const envelope = partial.gain * Math.exp(-elapsed / (timeConstant * partial.decayRatio));
    amplitude += envelope * Math.sin(2 * Math.PI * frequency * partial.frequencyRatio * elapsed);
  }
  return amplitude * gain * Math.min(1, elapsed / ATTACK_SECONDS);
}

function synthesiseSamples(notes) {
  const duration = Math.max(
    ...notes.map(({ start, timeConstant }) => start + timeConstant * TIME_CONSTANTS_PER_NOTE),
  );
  return Array.from({ length: Math.ceil(duration * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + calculateAmplitude(note, index / SAMPLE_RATE), 0),
  );
}

/** Encodes samples between -1 and 1 as 16-bit mono PCM. */
function encodeWav(samples) {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_SIZE + dataSize);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  const outputUrl = new URL(`../../assets/sounds/${name}.wav`, import.meta.url);
  writeFileSync(outputUrl, encodeWav(synthesiseSamples(notes)));
}

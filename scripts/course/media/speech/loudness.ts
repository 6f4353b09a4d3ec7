export const SAMPLE_RATE = 16_000;

const TARGET_RMS = 10 ** (-19 / 20);
const CEILING = 10 ** (-2 / 20);
const KNEE = CEILING * 0.7;
const BLOCK = SAMPLE_RATE / 50;

/** Blocks this far below the loudest (20 dB) are pauses, and do not count towards the level. */
const GATE = 0.01;

/** The level of the speech alone, so that pauses and length do not change it. */
export function speechRms(samples: Float32Array): number {
  const powers: number[] = [];
  for (let start = 0; start < samples.length; start += BLOCK) {
    let energy = 0;
    for (const sample of samples.subarray(start, start + BLOCK)) energy += sample * sample;
    powers.push(energy / BLOCK);
  }
  const loudest = Math.max(...powers);
  const spoken = powers.filter((power) => power >= loudest * GATE);
  return Math.sqrt(spoken.reduce((total, power) => total + power, 0) / spoken.length);
}

/** Brings any clip to one level, and rounds off the few peaks that would then clip. */
export function normalise(samples: Float32Array): Float32Array {
  const level = speechRms(samples);
  if (!(level > 0)) throw new Error("the clip is silent");
  const room = CEILING - KNEE;
  return samples.map((sample) => {
    const size = (Math.abs(sample) * TARGET_RMS) / level;
    return Math.sign(sample) * (size < KNEE ? size : KNEE + room * Math.tanh((size - KNEE) / room));
  });
}

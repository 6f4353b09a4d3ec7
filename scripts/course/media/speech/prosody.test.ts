import fc from "fast-check";
import { segmentsOf } from "./labels";
import { normalise, speechRms } from "./loudness";
import { drawPitch, FRAME_MS, holdLengths, stretch, sum } from "./prosody";

function shaped(sounds, { accent = 0, style = "word", rises = false, states = [2, 2, 2, 2, 2] } = {}) {
  const morae = sounds.split(" ").map((sound) => ({ sound, devoiced: false }));
  const segments = segmentsOf([{ breaths: [[{ morae, accent }]], rises }]);
  const durations = holdLengths(
    segments,
    segments.map(() => states),
    style,
    1,
  );
  const pitch = drawPitch(segments, durations, style, "female");
  const vowelPitch = segments.flatMap(({ phoneme }, index) => {
    const middle = sum(durations.slice(0, index).flat()) + Math.floor(sum(durations[index]) / 2);
    return /^[aiueo]$/.test(phoneme) ? [pitch[middle].logHz] : [];
  });
  return { ms: sum(durations.flat()) * FRAME_MS, pitch, vowelPitch, segments };
}

test("labels count a mora's place from the accent and from both ends of its phrase", () => {
  const [, , vowel] = shaped("ha shi", { accent: 1 }).segments;
  expect(vowel.label).toMatch(/^sil\^h-a\+sh=i\/A:0\+1\+2\/.*\/F:2_1#0_xx@1_1\|1_2\/.*\/K:1\+1-2$/);
});

test("a long vowel or っ adds a whole mora, even where the voice would drawl the short one", () => {
  expect(shaped("o ji i sa N").ms - shaped("o ji sa N").ms).toBeGreaterThanOrEqual(160);
  expect(shaped("ki cl te").ms - shaped("ki te").ms).toBeGreaterThanOrEqual(160);
  const drawled = { states: [8, 8, 8, 8, 8] };
  expect(shaped("ku ro o", drawled).ms - shaped("ku ro", drawled).ms).toBeGreaterThanOrEqual(160);
});

test.each([
  [0, "LHHH"],
  [1, "HLLL"],
  [2, "LHLL"],
  [3, "LHHL"],
])("accent %i is drawn %s", (accent, shape) => {
  const { vowelPitch } = shaped("ta be mo no", { accent });
  expect(vowelPitch.map((logHz) => (logHz > Math.log(330) ? "H" : "L")).join("")).toBe(shape);
});

test("a sentence keeps the voice's pitch unless it asks", () => {
  const weights = (rises) => shaped("de su ka", { style: "sentence", rises }).pitch.map(({ weight }) => weight);
  expect(Math.max(...weights(false))).toBe(0);
  expect(Math.max(...weights(true))).toBe(1);
});

test("stretching gives the frames asked for, and every state at least one", () => {
  const states = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(states, fc.nat(200), (natural, frames) => {
      const stretched = stretch(natural, frames);
      expect(sum(stretched)).toBe(Math.max(5, frames));
      expect(Math.min(...stretched)).toBeGreaterThanOrEqual(1);
    }),
    { seed: 3 },
  );
});

test("quiet and loud clips end at one level, whatever their pauses, and never clip", () => {
  const tone = (size, length) => Float32Array.from({ length }, (_, at) => (at < 6400 ? size * Math.sin(at / 5) : 0));
  expect(speechRms(normalise(tone(0.01, 32000)))).toBeCloseTo(speechRms(normalise(tone(3, 6400))), 4);
  const spiked = tone(0.1, 6400).fill(1, 100, 102);
  expect(Math.max(...normalise(spiked))).toBeLessThan(0.8);
  expect(() => normalise(new Float32Array(640))).toThrow("silent");
});

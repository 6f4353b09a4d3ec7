import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { strokeOfPath } from "./stroke-paths";
import { lastStrokePasses } from "./strokes";

const PATHS = JSON.parse(readFileSync("data/strokes.json", "utf8"));
const strokesOf = (char) => PATHS[char].map(strokeOfPath);

test("a perfectly vertical line in 十 passes", () => {
  const reference = strokesOf("十");
  expect(
    lastStrokePasses(
      [
        reference[0],
        [
          [0.5, 0.12],
          [0.5, 0.9],
        ],
      ],
      reference,
    ),
  ).toBe(true);
});

test("taps do not pass 言", () => {
  const reference = strokesOf("言");
  const passes = reference.map((stroke, index) =>
    lastStrokePasses([...reference.slice(0, index), [stroke[8]]], reference),
  );
  expect(passes).toEqual(Array(7).fill(false));
});

test("in 春, stroke 2 drawn first fails", () => {
  const reference = strokesOf("春");
  expect(lastStrokePasses([reference[1]], reference)).toBe(false);
});

test("for every kanji and kana the reference strokes pass, and no reversed or out-of-order one does", () => {
  // Outside Jest's sandbox, where arithmetic is twenty times faster.
  const sweep = JSON.parse(execFileSync(process.execPath, ["--require", "tsx/cjs", "tests/support/stroke-sweep.ts"]));
  expect(sweep.characters).toBeGreaterThan(2136 + 92);
  expect(sweep.faults).toEqual([]);
});

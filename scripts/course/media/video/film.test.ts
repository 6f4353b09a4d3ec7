import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";
import { CONTENT, ROOT } from "../../paths";
import { lookOf } from "./looks";
import { drawSheet, SCENES } from "./stage";
import { timelineOf } from "./timeline";

const said = (side, text) => {
  const phonemes = text.split(" ").map((phoneme) => ({ phoneme, ms: 100 }));
  return { side, phonemes, ms: phonemes.length * 100 };
};

test("lines follow each other, and only the speaker's mouth follows the phonemes", () => {
  const { subtitles, poses, ms } = timelineOf([said("left", "m a d o"), said("right", "h a i")]);
  expect(subtitles).toEqual([
    { startMs: 600, endMs: 1000 },
    { startMs: 1500, endMs: 1800 },
  ]);
  expect(ms).toBe(2500);
  const mouths = (side) => poses.filter(({ speaker }) => speaker === side).map(({ mouth }) => mouth);
  expect(mouths("left")).toEqual(["closed", "open", "round", "round"]);
  expect(mouths("right")).toEqual(["open", "open", "wide"]);
  expect(new Set(mouths(undefined))).toEqual(new Set(["closed"]));
});

test("the mouth moves for a recording too", () => {
  const { poses } = timelineOf([{ side: "left", ms: 1000, phonemes: [] }]);
  expect(new Set(poses.map(({ mouth }) => mouth)).size).toBe(4);
});

test("every scene that writers are offered is drawn, with no text in it", () => {
  const [offered] = /^Scenes: [^.]+/m.exec(readFileSync(join(ROOT, "docs/course.md"), "utf8"));
  const scenes = [...offered.matchAll(/`(.+?)`/g)].map(([, scene]) => scene);
  expect(Object.keys(SCENES).sort()).toEqual(scenes.sort());
  for (const scene of scenes) {
    const staging = { scene, left: lookOf("ani", "female"), right: lookOf("min", "male") };
    expect(drawSheet(staging, [{ speaker: "left", mouth: "open", blink: true }])).not.toMatch(/<text|NaN|undefined/);
  }
});

test("no two speakers of the cast look alike", () => {
  const cast = Object.entries(parse(readFileSync(join(CONTENT, "cast.yaml"), "utf8")));
  const looks = cast.filter(([, { voice }]) => voice).map(([id, { voice }]) => lookOf(id, voice));
  expect(new Set(looks.map(({ hair }) => hair)).size).toBe(looks.length);
  expect(new Set(looks.map(({ colour }) => colour)).size).toBe(looks.length);
});

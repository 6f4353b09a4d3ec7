import type { Look } from "./looks";
import { drawPerson } from "./person";
import { SLATE, WHITE } from "./props";
import { classroom, counter, home, restaurant, shop } from "./scenes-indoors";
import { park, phone, station, street } from "./scenes-outdoors";
import { careHome, clinic, factory, office } from "./scenes-work";
import { circle, type Drawing, flatten, HEIGHT, place, rect, type Scene, shape, times, WIDTH, within } from "./shapes";
import type { Pose, Side } from "./timeline";

export type Staging = { scene: string } & Record<Side, Look>;

export const SCENES: Record<string, Scene> = {
  home,
  street,
  station,
  shop,
  restaurant,
  office,
  factory,
  "care-home": careHome,
  clinic,
  classroom,
  counter,
  park,
  phone,
};

const FACE = { x: 215, y: 200, scale: 1.12 };

/** Shows whose turn it is on a screen too small to show lips. */
const SPEECH_BUBBLE = [
  [rect(68, -84, 60, 36, SLATE, 18), shape("M76-56L68-36L94-50Z", SLATE)],
  times(3, (dot) => circle(84 + dot * 14, -66, 4, WHITE)),
];

function drawSpeaker(staging: Staging, side: Side, { speaker, mouth, blink }: Pose): Drawing {
  const speaking = speaker === side;
  const onPhone = staging.scene === "phone";
  const figure = drawPerson(staging[side], {
    speaking,
    onPhone,
    mouth: speaking ? mouth : "closed",
    blink: blink && !speaking,
  });
  const [x, scale] = side === "left" ? [FACE.x, FACE.scale] : [WIDTH - FACE.x, -FACE.scale];
  return place(x, FACE.y, scale, figure, speaking ? SPEECH_BUBBLE : "");
}

/** One SVG with a frame for each pose, from top to bottom. */
export function drawSheet(staging: Staging, poses: Pose[]): string {
  const scene = SCENES[staging.scene];
  if (!scene) throw new Error(`There is no scene called "${staging.scene}"`);
  const frames = poses.map((pose, index) => {
    const speakers = [drawSpeaker(staging, "left", pose), drawSpeaker(staging, "right", pose)];
    return within(0, index * HEIGHT, WIDTH, HEIGHT, scene.behind, speakers, scene.inFront ?? "");
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT * poses.length}">${flatten(frames)}</svg>`;
}

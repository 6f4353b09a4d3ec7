// Things that several scenes share. A prop that stands on something has its origin under its middle.
import { circle, cycle, type Drawing, HEIGHT, line, oval, place, rect, shape, times, WIDTH, within } from "./shapes";

export const WHITE = "#ffffff";
export const SKY = "#cde8f5";
export const WOOD = "#d2a273";
export const DARK_WOOD = "#96684a";
export const STEEL = "#aebac4";
export const SLATE = "#566476";
export const LEAF = "#7dba7a";
export const DARK_LEAF = "#569e6b";
export const RED = "#dd6b5c";
export const YELLOW = "#f4cb62";
export const BLUE = "#6aa6d6";
export const PINK = "#f7c6d2";
export const BRIGHTS = [RED, YELLOW, BLUE, LEAF, "#f2a16b", "#b49ad6", "#6cc2bb"];

/** A stripe across the whole picture, down to the bottom unless it has a height. */
export const band = (y: number, fill: string, height = HEIGHT - y) => rect(0, y, WIDTH, height, fill);

export const room = (wall: string, skirting: string, floor: string): Drawing => [
  band(0, wall),
  band(380, skirting),
  band(392, floor),
];

export const fuji = (x: number, y: number, scale: number) =>
  place(
    x,
    y,
    scale,
    shape("M-200 0Q-84-42-26-124H26Q84-42 200 0Z", "#8ba7d1"),
    shape("M12-124H26Q84-42 200 0H70Q36-60 12-124Z", "#7b97c4"),
    shape("M-26-124H26Q42-102 59-85L38-92L28-74L12-90L-2-70L-16-90L-34-76L-40-92L-59-85Q-42-102-26-124Z", WHITE),
  );

export const cloud = (x: number, y: number, scale: number) =>
  place(x, y, scale, rect(-50, -22, 100, 22, WHITE, 11), circle(-12, -24, 20, WHITE), circle(16, -20, 15, WHITE));

export const tree = (x: number, y: number, scale: number, light = LEAF, dark = DARK_LEAF) =>
  place(
    x,
    y,
    scale,
    [
      circle(-38, -118, 42, dark),
      circle(40, -114, 40, dark),
      line("M0 0V-110M0-56L-30-100M0-70L28-104", DARK_WOOD, 12),
    ],
    [circle(0, -156, 52, light), circle(-44, -138, 32, light), circle(46, -138, 30, light)],
  );

export const plant = (x: number, y: number, scale: number, pot = "#d98a66") =>
  place(x, y, scale, shape("M0-40Q-52-56-48-112Q-6-94 0-40Q6-94 48-112Q52-56 0-40Z", DARK_LEAF), [
    shape("M0-40Q-30-96 0-144Q30-96 0-40Z", LEAF),
    shape("M-26-44H26L19 0H-19Z", pot),
  ]);

export const clock = (x: number, y: number): Drawing => [
  [circle(x, y, 28, SLATE), circle(x, y, 23, WHITE)],
  // No hands, since they could contradict a time named in the dialogue.
  line(`M${x} ${y - 18}v4M${x} ${y + 18}v-4M${x - 18} ${y}h4M${x + 18} ${y}h-4`, SLATE, 2.5),
  circle(x, y, 3, SLATE),
];

export const skyline = (y: number, fill: string, windows: string): Drawing =>
  times(12, (index) => {
    const [x, height] = [index * 74 - 10, 60 + ((index * 47) % 80)];
    const lights = times(6, (at) =>
      rect(x + 12 + (at % 2) * 24, y - height + 12 + Math.floor(at / 2) * 18, 14, 8, windows),
    );
    return [rect(x, y - height, 62, height, fill), lights];
  });

/** A window with Fuji in it, unless it is given another view. */
export function windowPane(x: number, y: number, width: number, height: number, view?: Drawing): Drawing {
  const mountain = [
    [cloud(width * 0.22, height * 0.28, 0.55), fuji(width / 2, height - 14, width / 330)],
    [oval(width * 0.15, height, width * 0.45, 30, LEAF), oval(width * 0.85, height, width * 0.45, 24, DARK_LEAF)],
  ];
  return [
    rect(x - 8, y - 8, width + 16, height + 16, WHITE, 5),
    within(x, y, width, height, rect(0, 0, width, height, SKY), view ?? mountain),
    rect(x - 16, y + height + 4, width + 32, 10, WHITE, 3),
  ];
}

export const curtains = (x: number, y: number, width: number, height: number, fill: string): Drawing => {
  const drape = shape(`M-22-14H30Q28 ${height * 0.45} 0 ${height * 0.66}L10 ${height + 22}H-22Z`, fill);
  return [
    place(x, y, 1, drape),
    place(x + width, y, -1, drape),
    line(`M${x - 30} ${y - 16}h${width + 60}`, DARK_WOOD, 6),
  ];
};

export const books = (x: number, y: number, count: number, first = 0): Drawing =>
  times(count, (index) => {
    const height = 38 + ((index * 7 + first * 5) % 14);
    return rect(x + index * 16, y - height, 14, height, cycle(BRIGHTS, index * 2 + first), 2);
  });

export const bookcase = (x: number, y: number, shelves: number, frame = WOOD, back = DARK_WOOD): Drawing => [
  rect(x, y, 120, shelves * 68 + 8, frame, 4),
  times(shelves, (shelf) => [
    rect(x + 8, y + 8 + shelf * 68, 104, 60, back),
    books(x + 12, y + 68 + shelf * 68, 6 - (shelf % 3), shelf),
  ]),
];

/** A notice whose writing is only lines. */
export const notice = (x: number, y: number, heading: string): Drawing => [
  [rect(x, y, 50, 66, WHITE, 3), rect(x + 8, y + 9, 34, 12, heading, 2)],
  line(`M${x + 10} ${y + 33}h30M${x + 10} ${y + 43}h30M${x + 10} ${y + 53}h18`, STEEL, 3),
];

export const monitor = (x: number, y: number, scale: number, ...screen: Drawing[]) =>
  place(
    x,
    y,
    scale,
    rect(-6, -20, 12, 20, STEEL),
    rect(-26, -5, 52, 5, STEEL, 2),
    rect(-52, -86, 104, 70, SLATE, 6),
    rect(-46, -80, 92, 58, "#e4f3fa", 2),
    screen,
  );

export const cup = (x: number, y: number, fill: string) =>
  place(x, y, 1, shape("M-15-32H15L12-4Q11 0 6 0H-6Q-11 0-12-4Z", fill), oval(0, -32, 15, 4, "#b9cf86"));

export const lamp = (x: number, drop: number, fill: string): Drawing => [
  [line(`M${x} 0V${drop}`, SLATE, 3), circle(x, drop + 30, 10, "#fff3c4")],
  shape(`M${x - 34} ${drop + 30}a34 32 0 0 1 68 0Z`, fill),
];

/** A table or counter in front of both speakers. Things stand on it at about y = 440. */
export const tableTop = (top: string, edge: string): Drawing => [
  rect(50, 424, 754, 40, top, 14),
  rect(50, 452, 754, 40, edge),
];

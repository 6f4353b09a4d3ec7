import {
  BLUE,
  BRIGHTS,
  band,
  bookcase,
  books,
  clock,
  cup,
  curtains,
  DARK_LEAF,
  DARK_WOOD,
  fuji,
  LEAF,
  lamp,
  monitor,
  notice,
  plant,
  RED,
  room,
  SLATE,
  STEEL,
  tableTop,
  WHITE,
  WOOD,
  windowPane,
  YELLOW,
} from "./props";
import { circle, cycle, type Drawing, line, oval, place, rect, type Scene, shape, times } from "./shapes";

const sleepingCat = place(
  427,
  386,
  1,
  [oval(0, 6, 66, 14, RED), oval(8, -16, 44, 24, WHITE), shape("M8-40Q40-40 48-24Q24-12 8-40Z", "#efb273")],
  [line("M48-6Q40 6 10 2", "#efb273", 10), shape("M-54-28L-52-50L-36-38ZM-28-38L-12-48L-12-26Z", "#efb273")],
  [oval(-33, -18, 24, 21, WHITE), line("M-47-19q4 4 8 0M-28-19q4 4 8 0", SLATE, 2), circle(-33, -12, 2, RED)],
);

const paperDoor = [
  [rect(0, 40, 126, 342, WOOD), rect(0, 48, 118, 290, "#fffaf0")],
  [times(5, (row) => line(`M0 ${96 + row * 48}H118`, WOOD, 3)), line("M38 48V338M78 48V338", WOOD, 3)],
];

export const home: Scene = {
  behind: [
    [room("#f8ead3", DARK_WOOD, "#d5d49b"), band(28, WOOD, 12), paperDoor],
    [windowPane(327, 92, 200, 160), curtains(327, 92, 200, 160, "#a9cdb4"), bookcase(742, 172, 3)],
    [plant(800, 172, 0.6), sleepingCat],
  ],
  inFront: [[tableTop(WOOD, DARK_WOOD), cup(340, 444, WHITE), cup(514, 444, WHITE)]],
};

function goods(shelf: number, index: number): Drawing {
  const [x, y, colour] = [14 + index * 35, 168 + shelf * 72, cycle(BRIGHTS, Math.floor(index / 3) * 2 + shelf)];
  if (shelf === 0)
    return [
      rect(x + 8, y - 52, 9, 12, WHITE, 2),
      rect(x + 2, y - 44, 21, 44, colour, 7),
      rect(x + 2, y - 28, 21, 13, WHITE),
    ];
  if (shelf === 1) return [rect(x - 2, y - 42, 29, 42, colour, 3), circle(x + 12.5, y - 22, 8, WHITE)];
  return [line(`M${x + 12} ${y - 25}l10 19h-20Z`, WHITE, 11), rect(x + 6, y - 14, 12, 14, "#3f5148")];
}

export const shop: Scene = {
  behind: [
    [room("#f6f7f2", STEEL, "#e6e2d6"), band(26, "#58b09c", 26), band(56, "#f2a16b", 10), band(96, "#dfe6e6", 284)],
    times(3, (shelf) => [times(24, (index) => goods(shelf, index)), band(168 + shelf * 72, WHITE, 10)]),
  ],
  inFront: [
    tableTop("#fbfbf8", "#58b09c"),
    monitor(
      480,
      442,
      0.9,
      rect(-36, -70, 44, 8, BLUE, 3),
      rect(-36, -56, 30, 8, STEEL, 3),
      rect(10, -42, 26, 12, LEAF, 3),
    ),
    [line("M346 404Q372 356 398 404", SLATE, 4), rect(352, 378, 16, 34, WHITE, 4), circle(384, 400, 12, YELLOW)],
    [shape("M330 402H414L406 444H338Z", RED), line("M354 412v22M372 412v22M390 412v22", "#f3b1a6", 4)],
  ],
};

const lantern = (x: number): Drawing => [
  [line(`M${x} 30V80`, SLATE, 3), rect(x - 16, 70, 32, 106, "#4a3a36", 4), oval(x, 123, 36, 46, RED)],
  line(`M${x - 28} 101h56M${x - 34} 123h68M${x - 28} 145h56`, "#ec9485", 2),
];

const noodleBowl = (x: number): Drawing => [
  [
    oval(x, 412, 42, 11, "#f3d58c"),
    oval(x - 14, 410, 11, 6, WHITE),
    circle(x - 14, 410, 4, "#f39a3d"),
    oval(x + 14, 410, 12, 4, LEAF),
  ],
  [shape(`M${x - 44} 412Q${x} 428 ${x + 44} 412Q${x + 38} 446 ${x} 448Q${x - 38} 446 ${x - 44} 412Z`, RED)],
  line(`M${x - 8} 392q-8-10 0-20t0-20M${x + 12} 392q-8-10 0-20`, WHITE, 4),
];

export const restaurant: Scene = {
  behind: [
    [
      band(0, "#f3dcb8"),
      band(290, "#c08f62"),
      times(22, (index) => line(`M${index * 40 + 7} 292V480`, "#b07f54", 3)),
      band(282, DARK_WOOD, 12),
    ],
    [rect(322, 70, 210, 330, DARK_WOOD), rect(332, 80, 190, 320, "#fbeccf"), rect(332, 280, 190, 8, WOOD)],
    times(4, (index) => shape(`M${344 + index * 44} 260h36q-2 20-18 20t-18-20Z`, cycle([BLUE, WHITE], index))),
    [
      times(3, (index) => rect(326 + index * 68, 76, 66, 130, "#3f568a", 3)),
      circle(427, 142, 27, WHITE),
      fuji(427, 156, 0.14),
    ],
    [line("M312 76H542", WOOD, 7), band(18, DARK_WOOD, 16), lantern(62), lantern(792)],
  ],
  inFront: [tableTop("#e8c08f", DARK_WOOD), noodleBowl(372), noodleBowl(482)],
};

export const classroom: Scene = {
  behind: [
    [room("#f6efdc", DARK_WOOD, "#dcb98c"), rect(132, 56, 590, 236, WOOD, 8), rect(142, 66, 570, 212, "#4c8069", 3)],
    [line("M340 226Q390 196 412 140H444Q466 196 516 226M398 170l16 12l14-14l14 14l16-12", "#f2f6ee", 4)],
    [
      line("M484 116a14 14 0 1 0 28 0a14 14 0 1 0-28 0", YELLOW, 4),
      line("M340 100h60M340 120h38M350 250h156", "#a9c9b8", 4),
    ],
    [
      rect(396, 274, 26, 6, WHITE, 2),
      rect(446, 268, 40, 12, BLUE, 3),
      clock(64, 84),
      notice(38, 140, RED),
      notice(38, 218, BLUE),
    ],
    [bookcase(744, 246, 2), plant(800, 246, 0.7), notice(766, 56, LEAF)],
  ],
  inFront: [
    [tableTop("#ecc998", "#b98c5d"), shape("M346 448L356 426H446L456 448Z", WHITE), line("M401 427V447", STEEL, 2)],
    [rect(470, 432, 70, 14, BLUE, 3), rect(476, 420, 60, 12, RED, 3), line("M312 446l24-14", DARK_LEAF, 5)],
  ],
};

const waitingSign = [
  [line("M372 0V50M482 0V50", STEEL, 4), rect(342, 44, 170, 62, "#3f568a", 8), circle(378, 66, 9, WHITE)],
  [shape("M362 94q0-17 16-17t16 17Z", WHITE), line("M412 66h78M412 86h48", YELLOW, 8)],
];

export const counter: Scene = {
  behind: [
    [room("#eef0e6", STEEL, "#d4d6cd"), band(16, "#8fb6d6", 12), waitingSign],
    [rect(326, 150, 202, 232, "#c5ced6", 5), rect(334, 158, 186, 60, "#a5b2be"), books(340, 218, 11, 2)],
    times(6, (index) => {
      const [x, y] = [334 + (index % 2) * 95, 226 + Math.floor(index / 2) * 51];
      return [rect(x, y, 91, 46, "#e4e9ed", 3), rect(x + 31, y + 12, 30, 8, STEEL, 4)];
    }),
    [
      rect(12, 96, 128, 168, WOOD, 6),
      notice(22, 108, RED),
      notice(80, 108, BLUE),
      notice(22, 186, YELLOW),
      notice(80, 186, LEAF),
    ],
    [clock(786, 110), plant(796, 410, 1.2, SLATE), lamp(215, 24, WHITE), lamp(639, 24, WHITE)],
  ],
  inFront: [
    [
      band(420, "#f7f1e3"),
      band(452, "#7f9fbe"),
      shape("M352 448L362 424H440L450 448Z", WHITE),
      line("M372 431h56M370 440h36", STEEL, 3),
    ],
    [
      circle(430, 440, 4, RED),
      rect(468, 414, 12, 30, DARK_WOOD, 4),
      oval(510, 440, 18, 7, RED),
      line("M326 444l14-34", SLATE, 5),
    ],
  ],
};

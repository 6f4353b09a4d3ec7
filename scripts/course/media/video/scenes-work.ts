import {
  BLUE,
  BRIGHTS,
  band,
  bookcase,
  books,
  clock,
  curtains,
  DARK_WOOD,
  fuji,
  LEAF,
  monitor,
  notice,
  PINK,
  plant,
  RED,
  room,
  SKY,
  SLATE,
  STEEL,
  skyline,
  tree,
  WHITE,
  WOOD,
  windowPane,
  YELLOW,
} from "./props";
import { circle, cycle, type Drawing, line, place, rect, type Scene, shape, times } from "./shapes";

export const office: Scene = {
  behind: [
    room("#e9eef2", STEEL, "#b9c4d0"),
    windowPane(150, 52, 554, 210, [
      skyline(200, "#b4cfe3", "#b4cfe3"),
      place(-40, 0, 1, skyline(240, "#94b3d1", "#dcedf7")),
    ]),
    [
      rect(331, 52, 8, 210, WHITE),
      rect(515, 52, 8, 210, WHITE),
      times(3, (index) => rect(146, 48 + index * 11, 562, 8, "#f7fafc", 2)),
    ],
    [bookcase(-6, 180, 3, "#f7fafc", "#cfd8e0"), clock(784, 96), plant(792, 420, 1.3, WHITE)],
    [
      rect(326, 366, 8, 70, SLATE),
      rect(466, 366, 62, 70, "#dde4ea", 3),
      rect(314, 356, 226, 12, WOOD, 4),
      books(486, 356, 3),
    ],
    monitor(
      404,
      356,
      1,
      times(4, (index) => rect(-34 + index * 18, -42 - index * 9, 13, 14 + index * 9, cycle([BLUE, LEAF], index), 2)),
    ),
  ],
};

const lunchBox = (x: number, y: number): Drawing => [
  [rect(x, y, 70, 36, "#3c3438", 6), rect(x + 4, y + 4, 32, 28, WHITE, 4), circle(x + 20, y + 18, 5, RED)],
  [rect(x + 39, y + 4, 27, 13, "#f2a16b", 4), rect(x + 39, y + 19, 13, 13, YELLOW, 3), circle(x + 60, y + 25, 6, LEAF)],
];

export const factory: Scene = {
  behind: [
    [room("#e1eef0", STEEL, "#93c4ad"), times(6, (index) => rect(22 + index * 138, 66, 120, 54, "#f7fcfd", 4))],
    [band(22, STEEL, 14), band(42, YELLOW, 6), line("M427 30V150M40 30V300", STEEL, 16), band(404, YELLOW, 7)],
    [
      shape("M372 132H482L452 184H402Z", "#c9d3da"),
      rect(334, 176, 186, 214, "#9fb0bd", 12),
      rect(352, 194, 90, 54, SLATE, 6),
    ],
    [
      line("M362 232l18-16l16 10l18-20l16 8", LEAF, 4),
      circle(470, 206, 9, RED),
      circle(496, 206, 9, LEAF),
      rect(460, 228, 46, 14, WHITE, 4),
    ],
    [rect(362, 272, 130, 90, SLATE, 8), times(5, (index) => rect(367 + index * 24.5, 272, 22, 62, "#b9dbe6", 3))],
    [
      line("M796 150l30 52h-60Z", YELLOW, 14),
      shape("M796 150l30 52h-60Z", YELLOW),
      line("M796 168v16M796 196v1", SLATE, 6),
    ],
    times(4, (index) => [
      rect(752, 352 - index * 34, 96, 31, cycle([BLUE, "#8dbde3"], index), 4),
      rect(784, 360 - index * 34, 32, 7, WHITE, 3),
    ]),
  ],
  inFront: [
    [band(414, SLATE), band(456, STEEL), times(14, (index) => circle(30 + index * 61, 469, 6, SLATE))],
    times(7, (index) => lunchBox(14 + index * 126, 410)),
  ],
};

const wheelchair = place(
  420,
  420,
  1,
  [
    line("M-62-138h18l10 84h72l16 44h16", SLATE, 6),
    line("M-38-118l6 52h66", BLUE, 14),
    line("M-36-92h56v22", SLATE, 5),
  ],
  [
    line("M-64-42a42 42 0 1 0 84 0a42 42 0 1 0-84 0", "#3f4857", 7),
    line("M-22-80V-4M-60-42H16M-49-69L5-15M5-69L-49-15", STEEL, 2),
  ],
  [circle(-22, -42, 7, SLATE), circle(48, -6, 9, "#3f4857")],
);

export const careHome: Scene = {
  behind: [
    [room("#fdf0e6", WOOD, "#ecd0a8"), band(296, "#f5dcc8", 84), band(290, WOOD, 10)],
    windowPane(297, 62, 260, 180, [
      fuji(160, 160, 0.7),
      rect(0, 156, 260, 30, LEAF),
      tree(36, 200, 0.85, PINK, "#f0a9bd"),
    ]),
    [curtains(297, 62, 260, 180, "#f6d98f"), rect(16, 84, 126, 92, WOOD, 6), notice(25, 97, RED), notice(83, 97, LEAF)],
    [rect(746, 90, 84, 84, DARK_WOOD, 4), rect(752, 96, 72, 72, WHITE)],
    times(5, (petal) => circle(788 + 15 * Math.sin(petal * 1.257), 132 - 15 * Math.cos(petal * 1.257), 11, "#f0a9bd")),
    [circle(788, 132, 7, YELLOW), wheelchair, plant(52, 424, 1.1, WHITE)],
    [rect(756, 310, 130, 80, "#a9cdb4", 18), rect(742, 356, 140, 56, "#8dbb9d", 14), rect(758, 412, 10, 16, DARK_WOOD)],
  ],
};

const eyeChart = [
  rect(452, 74, 84, 140, WHITE, 5),
  [line("M505 96a13 13 0 1 0 0 14", SLATE, 6), line("M470 136a8 8 0 1 0 10 0M510 152a8 8 0 1 1 9 0", SLATE, 4)],
  times(3, (index) => line(`M${468 + index * 23} 180a5 5 0 1 1 0 8`, SLATE, 3)),
];

export const clinic: Scene = {
  behind: [
    [room("#e6f4ef", "#9ccfbf", "#dbe3e0"), band(300, "#cfe9df", 80), eyeChart],
    [circle(372, 120, 40, WHITE), rect(363, 94, 18, 52, "#4fae93", 3), rect(346, 111, 52, 18, "#4fae93", 3)],
    [
      rect(8, 120, 126, 276, WHITE, 6),
      rect(18, 130, 106, 140, SKY, 3),
      rect(18, 198, 106, 5, WHITE),
      line("M71 286V384", STEEL, 2),
    ],
    times(6, (index) => {
      const [x, y] = [26 + (index % 3) * 33, index < 3 ? 198 : 270];
      return [
        rect(x + 5, y - 44, 14, 10, SLATE, 2),
        rect(x, y - 36, 24, 36, cycle(BRIGHTS, index + 2), 5),
        rect(x, y - 24, 24, 12, WHITE),
      ];
    }),
    [
      line("M716 42H854", STEEL, 6),
      times(6, (index) => rect(728 + index * 22, 48, 24, 310, cycle(["#b3d8ee", "#c8e4f4"], index), 10)),
    ],
    [rect(326, 366, 8, 64, STEEL), rect(520, 366, 8, 64, STEEL), rect(312, 354, 230, 14, WHITE, 5)],
    [monitor(420, 354, 1.1, line("M-40-50h20l8-18l12 34l10-24l6 8h24", RED, 3)), plant(512, 354, 0.4, BLUE)],
  ],
};

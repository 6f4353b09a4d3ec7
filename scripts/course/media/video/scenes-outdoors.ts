import {
  BLUE,
  BRIGHTS,
  band,
  bookcase,
  clock,
  cloud,
  curtains,
  DARK_LEAF,
  DARK_WOOD,
  fuji,
  PINK,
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
import {
  circle,
  cycle,
  type Drawing,
  HEIGHT,
  line,
  oval,
  rect,
  type Scene,
  shape,
  times,
  WIDTH,
  within,
} from "./shapes";

const shopFront = [
  [
    rect(0, 70, 190, 300, "#f6dfc0"),
    shape("M0 44H184L204 78H0Z", SLATE),
    rect(22, 104, 56, 56, WHITE, 4),
    rect(28, 110, 44, 44, SKY),
  ],
  [rect(14, 230, 160, 140, DARK_WOOD), rect(22, 238, 68, 132, "#e4f3fa"), rect(98, 238, 68, 132, "#e4f3fa")],
  times(7, (index) => shape(`M${index * 28} 196h28v36a14 14 0 0 1-28 0Z`, cycle([RED, WHITE], index))),
];

const vendingMachine = [
  [
    rect(756, 220, 88, 166, RED, 6),
    rect(764, 230, 72, 78, WHITE, 3),
    rect(772, 350, 56, 18, SLATE, 3),
    circle(826, 326, 5, YELLOW),
  ],
  times(8, (index) => rect(770 + (index % 4) * 16, index < 4 ? 238 : 274, 11, 26, cycle(BRIGHTS, index + 1), 3)),
];

export const street: Scene = {
  behind: [
    [band(0, SKY), cloud(320, 84, 0.9), cloud(560, 60, 0.7), fuji(427, 290, 1.25), skyline(372, "#dbe6ee", WHITE)],
    [
      shopFront,
      rect(690, 30, 164, 340, "#e9d6d2"),
      times(4, (index) => rect(712 + (index % 2) * 70, index < 2 ? 56 : 132, 48, 50, WHITE, 4)),
    ],
    [band(366, "#e4ded2"), band(400, "#c8c2b6"), band(408, "#9aa3ad"), vendingMachine],
    times(4, (index) => rect(346 - index * 8, 416 + index * 17, 162 + index * 16, 9, WHITE, 2)),
    [
      line("M526 392V232", SLATE, 6),
      circle(526, 226, 22, WHITE),
      circle(526, 226, 18, BLUE),
      line("M526 236v-20m-8 8l8-8l8 8", WHITE, 4),
    ],
  ],
};

const trainDoor = (x: number): Drawing => [
  [rect(x, 208, 116, 164, "#cfd7de", 6), line(`M${x + 58} 210V370`, SLATE, 2)],
  [rect(x + 12, 222, 34, 66, "#7fa9c9", 7), rect(x + 70, 222, 34, 66, "#7fa9c9", 7)],
];

export const station: Scene = {
  behind: [
    [
      band(0, SKY),
      fuji(760, 200, 0.8),
      cloud(90, 130, 0.8),
      rect(-20, 172, 894, 40, STEEL, 16),
      band(190, "#eef2f5", 190),
    ],
    [band(198, "#f2a16b", 6), band(306, "#f2a16b", 16), band(322, DARK_LEAF, 8), trainDoor(369)],
    [8, 128, 248, 504, 624, 744].map((x) => rect(x, 222, 102, 66, "#7fa9c9", 9)),
    [
      band(372, SLATE),
      band(384, "#d9d6cf"),
      band(384, WHITE, 6),
      band(410, YELLOW, 20),
      times(43, (index) => circle(7 + index * 20, 420, 3, "#dfae3c")),
    ],
    [band(0, "#7d8b9c", 34), band(34, SLATE, 8), rect(18, 42, 20, 360, "#93a1b1"), rect(816, 42, 20, 360, "#93a1b1")],
    [
      line("M366 42V70M488 42V70", SLATE, 4),
      rect(336, 66, 182, 70, WHITE, 6),
      rect(336, 108, 182, 12, "#f2a16b"),
      line("M386 88h82", SLATE, 11),
    ],
    [line("M110 42V60", SLATE, 4), clock(110, 78)],
  ],
};

const bench = [
  [line("M364 330V396M490 330V396", SLATE, 7), rect(346, 326, 162, 12, WOOD, 4), rect(346, 343, 162, 12, WOOD, 4)],
  rect(338, 364, 178, 12, DARK_WOOD, 4),
];

export const park: Scene = {
  behind: [
    [band(0, SKY), circle(540, 70, 28, "#fff3c4"), cloud(310, 80, 0.9), fuji(427, 276, 1.3)],
    [
      oval(120, 300, 300, 62, "#9ccb8d"),
      oval(750, 300, 300, 56, "#9ccb8d"),
      band(290, "#b5dba0"),
      oval(427, 298, 170, 16, "#a5d5ea"),
    ],
    [
      shape("M0 430Q427 372 854 430V480H0Z", "#efdfbd"),
      bench,
      tree(50, 390, 1.75, PINK, "#f0a9bd"),
      tree(812, 384, 1.65),
    ],
    times(9, (index) => oval(150 + ((index * 97) % 240), 30 + ((index * 53) % 150), 5, 3, "#f0a9bd")),
    [18, 48, 80, 772, 804, 836].map((x, index) => [
      circle(x, 404 + (index % 2) * 9, 7, cycle([WHITE, YELLOW], index)),
      circle(x, 404 + (index % 2) * 9, 2.5, "#f2a16b"),
    ]),
  ],
};

const HALF = WIDTH / 2;

/** The callers are in two places, each on half of the picture. */
export const phone: Scene = {
  behind: [
    within(
      0,
      0,
      HALF,
      HEIGHT,
      room("#f8ead3", DARK_WOOD, "#d5d49b"),
      windowPane(250, 70, 140, 130),
      curtains(250, 70, 140, 130, "#a9cdb4"),
      bookcase(-14, 172, 3),
    ),
    within(
      HALF,
      0,
      HALF,
      HEIGHT,
      band(0, SKY),
      cloud(90, 90, 0.8),
      skyline(330, "#b4cfe3", "#e4f3fa"),
      band(330, "#b5dba0"),
      band(392, "#e4ded2"),
      tree(386, 380, 1.4),
    ),
  ],
  inFront: [
    [rect(HALF - 6, 0, 12, HEIGHT, WHITE), circle(HALF, 300, 40, WHITE), circle(HALF, 300, 32, DARK_LEAF)],
    [line(`M${HALF - 13} 287q2 24 26 26`, WHITE, 7), line(`M${HALF - 12} 285l3 6M${HALF + 9} 309l6 3`, WHITE, 11)],
  ],
};

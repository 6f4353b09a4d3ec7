// A figure from the waist up, turned a little to the right, with the origin in the middle of the face.
import { type Look, SKINS } from "./looks";
import { circle, type Drawing, line, oval, place, rect, shape } from "./shapes";
import type { Mouth } from "./timeline";

export type Expression = { mouth: Mouth; speaking: boolean; blink: boolean; onPhone: boolean };

const INK = "#33262b";
const MOUTH = "#7a2e35";
const TONGUE = "#e57f7f";
const TURN = 7;

const HAIR: Record<Look["hair"], { back?: string; front: string }> = {
  ponytail: {
    back: "M-30-58C-62-84-98-58-92-12C-88 20-100 44-88 74C-56 58-56 20-56-10Z",
    front: "M-56 4C-68-50-34-74 2-74C42-74 66-46 56 2C50-14 40-28 28-40C8-22-26-16-46-18Z",
  },
  bob: {
    back: "M-64-10C-68-92 68-92 64-10L68 44Q66 62 40 62H-40Q-66 62-68 44Z",
    front: "M-58 22C-74-50-36-74 0-74C38-74 72-50 58 22L48-22Q10-24-14-42Q-26-22-46-16Z",
  },
  bun: {
    back: "M-34-78a28 26 0 1 0 56 0a28 26 0 1 0-56 0Z",
    front: "M-56 6C-70-46-36-72 0-72C38-72 70-46 56 6C50-20 28-26 8-44C-12-26-46-22-56 6Z",
  },
  long: {
    back: "M-62-14C-66-94 66-94 62-14C62 24 82 52 72 104H-74C-86 52-62 24-62-14Z",
    front: "M-56 20C-72-48-36-75 0-75C40-75 70-48 56 20C52-12 36-26 22-46C0-22-44-26-56 20Z",
  },
  shoulder: {
    back: "M-62-10C-66-92 66-92 62-10C62 30 66 56 78 72Q56 84 36 74H-36Q-56 84-78 72C-66 56-62 30-62-10Z",
    front: "M-56 14C-72-50-36-74 0-74C38-74 70-50 56 14L48-24Q4-32-44-24Z",
  },
  short: { front: "M-54 0C-68-44-46-72-10-74C10-84 44-78 52-56C64-42 60-20 54 0L47-30Q10-24-36-38L-46-6Z" },
  parted: { front: "M-54 0C-66-46-40-74 0-74C42-78 66-48 54 0L47-28Q4-28-24-48Q-30-32-44-26L-47-2Z" },
  spiky: {
    front:
      "M-54 2L-66-30L-56-34L-62-60L-40-60L-32-82L-12-72L8-88L22-72L48-76L46-56L66-44L54 2L46-28L32-22L24-38L6-24L-4-40L-24-26L-34-34L-46-8Z",
  },
  crop: { front: "M-54-2C-60-40-52-68-20-70H20C52-68 60-40 54-2L47-30Q44-44 28-42H-24Q-42-44-45-28L-47-2Z" },
  balding: { front: "M-54 4C-66-18-58-42-40-50C-42-34-46-16-46 0ZM54 4C64-18 58-40 42-49C46-34 48-16 49 0Z" },
};

function neckline({ top, trim, shade, skin }: Look): Drawing {
  const throat = SKINS[skin].shadow;
  switch (top) {
    case "tee":
      return [
        shape("M-27 70Q2 122 31 70Z", trim),
        shape("M-19 68Q2 104 23 68Z", throat),
        rect(-62, 142, 126, 14, trim),
      ];
    case "polo":
      return [
        shape("M-18 68L3 98L22 68Z", throat),
        shape("M-19 64L3 98L-18 110L-34 76ZM22 64L3 98L24 110L37 76Z", trim),
        [circle(3, 114, 3, trim), circle(3, 128, 3, trim), rect(24, 138, 28, 16, trim, 3)],
      ];
    case "cardigan":
      return [
        shape("M-30 73L-12 168V270H20V168L34 73Z", trim),
        shape("M-19 68Q2 108 23 68Z", throat),
        line("M-30 76L-12 168V270M34 76L20 168V270", shade, 7),
      ];
    case "work-jacket":
      return [
        shape("M-18 68L3 96L22 68Z", throat),
        shape("M-20 60L3 98L-20 108L-38 76ZM23 60L3 98L26 108L41 76Z", shade),
        [line("M3 100V270", trim, 4), rect(-50, 134, 36, 32, shade, 5), rect(20, 134, 36, 32, shade, 5)],
      ];
    case "hoodie":
      return [
        shape("M-26 58Q-62 66-46 92Q2 128 50 92Q64 66 30 58Q2 104-26 58Z", shade),
        [shape("M-18 66Q2 98 22 66Z", throat), line("M-12 110V150M18 110V144", trim, 4)],
      ];
    case "suit":
      return [
        [shape("M-26 70L3 176L30 70Z", "#ffffff"), shape("M-17 66L3 90L21 66Z", throat)],
        [
          shape("M3 90L11 100L7 106L13 148L3 172L-7 148L-1 106L-5 100Z", trim),
          line("M-28 74L3 178L32 74M3 178V270", shade, 7),
        ],
      ];
  }
}

function body(look: Look, onPhone: boolean): Drawing {
  const { face, shadow } = SKINS[look.skin];
  const hasShortSleeves = look.top === "polo" || look.top === "tee";
  const arm = hasShortSleeves
    ? [line("M58 106Q82 150 84 270", face, 30), shape("M40 78Q74 82 86 118L98 162L56 176Z", look.shade)]
    : shape("M36 75Q76 80 87 122Q101 176 103 270H50Z", look.shade);
  return [
    [arm, onPhone ? "" : place(0, 0, -1, arm), rect(-18, 36, 40, 50, shadow, 10)],
    shape("M-22 70Q-66 76-68 116L-60 270H62L68 116Q66 76 26 70Z", look.colour),
    neckline(look),
  ];
}

function phoneInHand({ skin, shade }: Look): Drawing {
  const { face } = SKINS[skin];
  return [
    line("M-58 102L-96 176", shade, 40),
    [line("M-96 176L-66 62", face, 27), line("M-96 176L-84 130", shade, 36)],
    [line("M-58-6L-44 46", "#2d3340", 20), oval(-62, 42, 17, 23, face)],
  ];
}

const MOUTHS: Record<Mouth, Drawing> = {
  closed: line("M-11 32Q0 40 11 32", MOUTH, 3),
  open: [shape("M-13 28Q0 26 13 28Q13 48 0 48Q-13 48-13 28Z", MOUTH), oval(0, 43, 7, 4, TONGUE)],
  wide: [shape("M-15 29Q0 28 15 29Q11 42 0 42Q-11 42-15 29Z", MOUTH), shape("M-12 30H12L10 34H-10Z", "#ffffff")],
  round: oval(0, 35, 6.5, 8, MOUTH),
};

function features({ skin, hairColour, extras = [] }: Look, { mouth, speaking, blink }: Expression): Drawing {
  const { shadow, cheek } = SKINS[skin];
  const wears = (extra: (typeof extras)[number], drawing: Drawing) => (extras.includes(extra) ? drawing : "");
  const half = [
    oval(30, 22, 9, 6, cheek),
    blink ? line("M14 3Q20 7 26 3", INK, 3) : [oval(20, 2, 5, 6.5, INK), wears("lashes", line("M23-2L28-5", INK, 2.4))],
    line(
      speaking ? "M12-17Q20-22 29-17" : "M12-14Q20-18 29-14",
      extras.includes("wrinkles") ? "#98929b" : hairColour,
      3.4,
    ),
    wears("wrinkles", line("M17 23Q22 29 21 37M31 4L36 7", shadow, 2.2)),
    wears("freckles", [circle(24, 17, 1.4, "#c98a62"), circle(31, 15, 1.4, "#c98a62"), circle(30, 22, 1.4, "#c98a62")]),
    wears("glasses", line("M0 0H6M6 0Q6-10 20-10Q35-10 35 1Q35 15 20 15Q6 15 6 0M35-1L43-3", "#5a4038", 2.6)),
  ];
  return [
    half,
    place(0, 0, -1, half),
    blink ? "" : [circle(22, 0, 1.7, "#ffffff"), circle(-18, 0, 1.7, "#ffffff")],
    [line("M2 10Q7 18 0 20", shadow, 3), MOUTHS[mouth]],
    wears("moustache", shape("M-16 30Q-12 21 0 23Q12 21 16 30Q0 26-16 30Z", hairColour)),
  ];
}

export function drawPerson(look: Look, expression: Expression): Drawing {
  const { face, shadow } = SKINS[look.skin];
  const { back, front } = HAIR[look.hair];
  return [
    back ? shape(back, look.hairColour) : "",
    body(look, expression.onPhone),
    [oval(-52, 8, 9, 12, shadow), oval(52, 8, 6, 11, shadow)],
    look.extras?.includes("earrings") ? circle(-53, 22, 4, "#f6c945") : "",
    shape("M-52-8C-52-80 52-80 52-8C54 36 30 60 4 60C-26 60-52 38-52-8Z", face),
    place(TURN, 0, 1, features(look, expression)),
    shape(front, look.hairColour),
    expression.onPhone ? phoneInHand(look) : "",
  ];
}

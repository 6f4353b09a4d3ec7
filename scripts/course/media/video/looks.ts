import type { Voice } from "../speech/types";

export type Look = {
  skin: keyof typeof SKINS;
  hair: "ponytail" | "bob" | "bun" | "long" | "shoulder" | "short" | "parted" | "spiky" | "crop" | "balding";
  hairColour: string;
  top: "polo" | "tee" | "cardigan" | "work-jacket" | "hoodie" | "suit";
  colour: string;
  /** A darker shade of `colour`, for sleeves and seams. */
  shade: string;
  /** Collar, shirt or trim. */
  trim: string;
  extras?: ("glasses" | "wrinkles" | "moustache" | "earrings" | "freckles" | "lashes")[];
};

export const SKINS = {
  fair: { face: "#fbdcc4", shadow: "#eebfa1", cheek: "#f7bfae" },
  light: { face: "#f5cfaa", shadow: "#e3b088", cheek: "#f2b39b" },
  tan: { face: "#dfa877", shadow: "#c88d5e", cheek: "#dc9270" },
};

const look = (
  skin: Look["skin"],
  [hair, hairColour]: [Look["hair"], string],
  [top, colour, shade, trim]: [Look["top"], string, string, string],
  ...extras: NonNullable<Look["extras"]>
): Look => ({ skin, hair, hairColour, top, colour, shade, trim, extras });

const STRANGERS: Record<Voice, Look> = {
  female: look("light", ["shoulder", "#5b3a2c"], ["cardigan", "#3f8fb0", "#327591", "#ffffff"], "lashes"),
  male: look("light", ["parted", "#2f2a30"], ["suit", "#4a5872", "#3a465c", "#b8453f"]),
};

/** Keyed as content/cast.yaml is. Everyone keeps one hairstyle and one colour, to be known at a glance. */
const CAST: Record<string, Look> = {
  ani: look("tan", ["ponytail", "#2a1f26"], ["polo", "#ef7f8e", "#d96578", "#ffffff"], "lashes", "earrings"),
  min: look("tan", ["short", "#221d22"], ["tee", "#2f9a76", "#247c5f", "#f6e7b4"]),
  mori: look("light", ["bob", "#3d2b29"], ["polo", "#3d5c9c", "#304a80", "#ffffff"], "lashes", "glasses"),
  ishikawa: look("light", ["crop", "#55545c"], ["work-jacket", "#66829a", "#516a80", "#f2c14e"], "moustache"),
  ono: look("fair", ["bun", "#c5c2cc"], ["cardigan", "#8f6bb0", "#755594", "#fdf0dc"], "wrinkles", "lashes"),
  ken: look("light", ["spiky", "#7a4a2b"], ["hoodie", "#f0a830", "#d68d1c", "#ffffff"]),
  emma: look("fair", ["long", "#d99a45"], ["work-jacket", "#d9573f", "#b94430", "#ffffff"], "lashes", "freckles"),
  aoki: look("light", ["balding", "#eceaee"], ["cardigan", "#8a6a45", "#705434", "#dfe9e2"], "wrinkles", "glasses"),
};

/** A speaker with no look of their own appears as the unnamed man or woman. */
export const lookOf = (castId: string, voice: Voice): Look => CAST[castId] ?? STRANGERS[voice];

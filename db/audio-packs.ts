// Written by `npm run course:media`. Do not edit.

export type AudioPackLoader = { asset: () => number; index: () => Promise<{ default: object }> };

export const AUDIO_PACKS: Record<string, AudioPackLoader> = {};

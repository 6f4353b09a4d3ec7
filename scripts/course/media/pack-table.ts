/**
 * The source of db/audio-packs.ts. Metro needs literal paths. `require` of a sound yields only its address,
 * and `import()` gives each index a chunk of its own on the web.
 */
export function packTableSource(packIds: string[]): string {
  const rows = packIds.map(
    (id) => `  ${/^[a-z]+$/.test(id) ? id : JSON.stringify(id)}: {
    asset: () => require("../assets/audio/${id}.mp3"),
    index: () => import("../assets/audio/${id}.json"),
  },
`,
  );
  return `// Written by \`npm run course:media\`. Do not edit.

export type AudioPackLoader = { asset: () => number; index: () => Promise<{ default: object }> };

export const AUDIO_PACKS: Record<string, AudioPackLoader> = {${rows.length > 0 ? "\n" : ""}${rows.join("")}};
`;
}

import { readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { STATIONS } from "@/schema/constants";
import { folderOf } from "../content/syllabus";
import { writeFile } from "../files";
import { ROOT, SHARDS } from "../paths";
import { Course } from "../text/course";
import { buildShards } from "../text/shards";

/** Metro needs literal paths. It is JavaScript, so that tsc does not have to read every shard. */
const shardTable = (names: string[]) => `// Written by \`npm run course:text\`. Do not edit.
export const courseShards = {
${names.map((name) => `  ${/-/.test(name) ? `"${name}"` : name}: () => import("../assets/course/${name}.json"),`).join("\n")}
};
`;

async function main() {
  const { values } = parseArgs({ options: { draft: { type: "boolean" } } });
  const { shards, problems } = buildShards(await Course.load());
  if (problems.length > 0 && !values.draft) {
    console.error(`${problems.join("\n")}\n${problems.length} problems; nothing was written`);
    process.exit(1);
  }
  for (const [name, shard] of Object.entries(shards)) writeFile(join(SHARDS, `${name}.json`), JSON.stringify(shard));
  for (const file of readdirSync(SHARDS)) if (!(file.replace(".json", "") in shards)) rmSync(join(SHARDS, file));
  writeFile(join(ROOT, "db/course-shards.js"), shardTable(Object.keys(shards)));
  const counts = STATIONS.map(
    (station) =>
      `${station} ${Object.keys(shards).filter((name) => new RegExp(`^${folderOf(station)}-\\d`).test(name)).length}`,
  );
  console.log(`Chapters built: ${counts.join(", ")}; ${problems.length} problems`);
}

void main();

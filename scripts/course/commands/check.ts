import { STATIONS } from "@/schema/constants";
import { folderOf, readSyllabus } from "../content/syllabus";
import { CONTENT } from "../paths";

const target = process.argv[2];
const station = STATIONS.find((id) => folderOf(id) === target);
if (!station) {
  console.log("Only a station's syllabus can be checked yet.");
  process.exit(2);
}
const syllabus = readSyllabus(CONTENT);
const problems = syllabus.files.get(station)?.problems ?? [];
for (const p of problems.sort((a, b) => a.line - b.line)) console.log(`${p.file}:${p.line} ${p.message}`);
const chapters = syllabus.chapters.filter((c) => c.station === station);
const sum = (key: "words" | "kanji" | "grammar") => chapters.reduce((n, c) => n + c[key].length, 0);
console.log(
  `${target}: ${chapters.length} chapters, ${sum("words")} words, ${sum("kanji")} kanji, ${sum("grammar")} grammar points; ${problems.length} problems`,
);
process.exitCode = problems.length ? 1 : 0;

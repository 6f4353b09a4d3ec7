import { Course } from "../text/course";
import { describeProblems, sourcesOf } from "../text/sources";

async function main() {
  const sources = sourcesOf(await Course.load());
  const names = process.argv.length > 2 ? process.argv.slice(2) : [...sources.keys()];
  let count = 0;
  for (const name of names) {
    const source = sources.get(name);
    const problems = source ? describeProblems(source().file) : [`${name}: there is no such file under content/`];
    for (const problem of problems) console.log(problem);
    count += problems.length;
  }
  console.log(`${names.length > 9 ? `${names.length} files` : names.join(" ")}: ${count} problems`);
  process.exitCode = count > 0 ? 1 : 0;
}

void main();

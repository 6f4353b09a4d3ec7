// Draws exam papers for every station and skill, and prints what is wrong with them.
import { BLOCK_SIZE } from "@/engine/exam";
import { drawChapters, drawQuestions, EXAM_CHAPTERS, knowsUpTo } from "@/engine/paper";
import { seededRandom } from "@/engine/random";
import { SKILLS, STATIONS } from "@/schema/constants";
import { readShard } from "@/scripts/course/built";
import { readCourseOfSize } from "@/scripts/simulate/course";
import { faultsIn } from "./fairness";

const course = readCourseOfSize(0);
const faults = STATIONS.flatMap((station) => {
  const [bank, knows] = [readShard(`${station.toLowerCase()}-exam`), knowsUpTo(course.map, station)];
  return SKILLS.flatMap((skill) => {
    const papers = Array.from({ length: 8 }, (_, seed) => {
      const random = seededRandom(seed);
      const material = course.material(drawChapters(course.map, station, EXAM_CHAPTERS, random));
      const questions = drawQuestions(skill, BLOCK_SIZE, bank, { material, knows, canListen: true, random });
      const glossary = { ...bank.glossary, ...material.glossary };
      return {
        questions,
        faults: questions.flatMap((question) => faultsIn(question, { ...material, glossary }, knows)),
      };
    });
    const distinct = new Set(papers.map(({ questions }) => JSON.stringify(questions.map(({ prompt }) => prompt))));
    return [
      ...papers.flatMap((paper) => paper.faults),
      papers.some(({ questions }) => questions.length !== BLOCK_SIZE) && `${station} ${skill}: a block is short`,
      distinct.size < papers.length && `${station} ${skill}: a paper repeats`,
    ].filter(Boolean);
  });
});
console.log(JSON.stringify([...new Set(faults)]));

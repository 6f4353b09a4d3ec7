import type { Skill, Slip } from "@/schema/constants";
import type { GrammarItem } from "@/schema/course";
import { present, ranked } from "../collections";
import { pick, shuffled } from "../random";
import { type Context, itemsOfType, type Shelved, unknownWords } from "./context";
import { grammarQuestion, pickCorrectMistake } from "./grammar-questions";
import { anyQuestion } from "./ladder";
import { kanjiReading, meaningKanji } from "./letter-questions";
import { extra, parSecondsOf, type Question, type Step } from "./steps";
import { dictation, minimalPairs, type Quoted, sentenceMeaning } from "./text-questions";
import { fillGap, hearWord, wordMeaning } from "./word-questions";

const STEPS_REQUIRED = 3;

/** Builds questions in turn until they fill the time. All but the first few are dropped if it runs out. */
function fill(makers: (() => Question | undefined)[], parSeconds: number): Step[] {
  const steps: Step[] = [];
  let filled = 0;
  for (const make of makers) {
    if (filled >= parSeconds && steps.length >= STEPS_REQUIRED) break;
    const question = make();
    const step = steps.length < STEPS_REQUIRED ? question : extra(question);
    if (!step) continue;
    steps.push(step);
    filled += parSecondsOf(step);
  }
  return steps;
}

const shelvedOf = (itemIds: string[], { material }: Context) =>
  itemIds.map((id) => material.items.get(id)).filter(present);

export function composePractice(skill: Skill, itemIds: string[], parSeconds: number, context: Context): Step[] {
  if (skill === "reading" || skill === "listening")
    return fill(fromSentences(skill === "listening", context), parSeconds);
  const asked = new Set<string>();
  const keyOf = (question: Question) => JSON.stringify([question.exercise, question.itemId, question.prompt.sentence]);
  const ask = (shelved: Shelved) => () => {
    const question = anyQuestion(shelved, context, (candidate) => !asked.has(keyOf(candidate)));
    if (question) asked.add(keyOf(question));
    return question;
  };
  // A learner with few items goes round them again in other forms.
  const items = shelvedOf(itemIds, context);
  return fill([...items, ...items, ...items].map(ask), parSeconds);
}

const SENTENCES_WEIGHED = 30;

/** Reading and listening from the examples of items that the learner knows, those with no new word first. */
function fromSentences(byEar: boolean, context: Context): (() => Question | undefined)[] {
  const { material, knows, random } = context;
  const known = [...material.items.values()].filter(({ item }) => knows(item.id));
  const quotes = known.flatMap(({ item, pack }): Quoted[] => {
    const sentences = item.type === "word" ? [item.example] : item.type === "grammar" ? item.examples : [];
    return sentences
      .filter((sentence) => !byEar || sentence.audio)
      .map((sentence) => ({ itemId: item.id, sentence, pack }));
  });
  const newWords = ({ sentence }: Quoted) => unknownWords(sentence.tokens, material.glossary, knows).length;
  const sample = shuffled(quotes, random).slice(0, SENTENCES_WEIGHED * 2);
  const others = sample.slice(0, SENTENCES_WEIGHED).map(({ sentence }) => sentence);
  // A gloss can stand beside a sentence that is read, but not beside one that is heard.
  const usable = ranked(sample, (quote) => -newWords(quote)).filter((quote) => newWords(quote) <= (byEar ? 0 : 1));
  const pairs = shuffled([...minimalPairs("long-vowel", context), ...minimalPairs("small-tsu", context)], random);

  const bySentence = usable.flatMap((quote, index) => {
    const understand = () => sentenceMeaning(quote, others, context, byEar);
    if (index % 3 !== 2) return [understand];
    if (byEar) return [() => dictation(quote, context) ?? understand(), () => pairs.pop()];
    const { item, pack } = material.items.get(quote.itemId) ?? {};
    return [item?.type === "word" && pack ? () => fillGap({ item, pack }, context) : understand];
  });
  const byWord = shuffled(itemsOfType(material, "word"), random)
    .filter(({ item }) => knows(item.id))
    .map((word) => () => (byEar ? hearWord : wordMeaning)(word, context));
  return [...bySentence, ...byWord];
}

/** Explains one kind of mistake, then drills it on pairs and on the items where the learner made it. */
export function composeContrast(slip: Slip, itemIds: string[], parSeconds: number, context: Context): Step[] {
  const { material, knows, random } = context;
  const explanation = material.contrasts?.[slip];
  if (!explanation) return [];
  const itemId = `contrast:${slip}`;
  const { title, body, mistake } = explanation;
  const slipped = shelvedOf(itemIds, context).filter(({ item }) => knows(item.id));
  const kin = shuffled([...material.items.values()], random).filter(
    (other) => knows(other.item.id) && !slipped.includes(other) && other.item.type === slipped[0]?.item.type,
  );
  const pairs = minimalPairs(slip, context).slice(0, 6);
  const drill = (shelved: Shelved) => () => drillFor(slip, shelved, context);
  const questions = fill(
    [
      ...pairs.map((pair) => () => pair),
      ...slipped.map(drill),
      () => pickCorrectMistake(itemId, mistake, random),
      ...kin.map(drill),
    ],
    parSeconds,
  );
  return [{ kind: "explain", itemId, explanation: { title, body, mistake } }, ...questions];
}

function drillFor(slip: Slip, { item, pack }: Shelved, context: Context): Question | undefined {
  if (item.type === "kanji") return (slip === "look-alike" ? meaningKanji : kanjiReading)({ item, pack }, context);
  if (item.type === "grammar") return drillGrammar(slip, item, context);
  return anyQuestion({ item, pack }, context, ({ kind }) =>
    slip === "look-alike" ? kind === "choice" : kind === "typed",
  );
}

function drillGrammar(slip: Slip, item: GrammarItem, { random }: Context): Question | undefined {
  const kind = slip === "word-order" ? "order" : slip === "verb-group" ? "type" : undefined;
  const exercise = pick(
    item.exercises.filter((each) => (kind ? each.kind === kind : each.slip === slip)),
    random,
  );
  return exercise && grammarQuestion(item, exercise, random);
}

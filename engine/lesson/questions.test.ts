import { readOutlines, readShard } from "@/scripts/course/built";
import { responseTo } from "@/scripts/simulate/answers";
import { seededRandom } from "../random";
import { focusOf, rubyOf, spellingOf } from "../ruby";
import { materialOf } from "./context";
import { distractorsFor } from "./distractors";
import { grammarQuestion } from "./grammar-questions";
import { judge } from "./judge";
import { hearKana, kanaSound } from "./letter-questions";
import { blockOf, cardsEarned } from "./outcome";
import { advance, answer, isFinished, startRun } from "./run";
import { isQuestion } from "./steps";
import { typeWord } from "./word-questions";

const [FOOT, N5, N4] = readOutlines();
const chaptersOf = (station) => station.chapters.map(({ id }) => readShard(id));
const contextOf = (chapters, seed = 0) => ({
  material: materialOf(chapters),
  knows: () => true,
  canListen: true,
  random: seededRandom(seed),
});
const word = (text, en, wordClass = "noun", id = en) => ({ id: `word:${text}`, text, meaning: { en, id }, wordClass });
const textsOf = (candidates) => candidates.map(({ text }) => spellingOf(text)).sort();

describe("wrong options", () => {
  const offered = (target, pool) => textsOf(distractorsFor(target, pool, seededRandom(1)));

  test("never share a gloss in any language, or a reading", () => {
    const pool = [
      word("帰[かえ]る", "to go home"),
      word("蛙[かえる]", "frog"),
      word("替[か]わる", "to change"),
      word("換[か]わる", "to swap", "noun", "mengubah"),
      word("見[み]る", "to see"),
    ];
    expect(offered(word("変[か]える", "to change", "noun", "mengubah"), pool)).toEqual(["見る"]);
  });

  test("match in word class, length and okurigana", () => {
    const verbs = [
      word("見[み]る", "to see", "ichidan"),
      word("寝[ね]る", "to sleep", "ichidan"),
      word("取[と]る", "to take", "godan"),
    ];
    const others = [
      word("かたづけさせる", "to have someone tidy the place", "ichidan"),
      word("山[やま]", "hill"),
      word("赤[あか]い", "red", "i-adjective"),
    ];
    expect(offered(word("着[き]る", "to wear", "ichidan"), [...others, ...verbs])).toEqual(textsOf(verbs));
  });

  test('"ka" never offers か and カ, and づ shows one "zu"', () => {
    for (let seed = 0; seed < 60; seed++) {
      const context = contextOf(chaptersOf(FOOT), seed);
      const heard = hearKana(context.material.items.get("kana:か"), context).options.map(
        ({ tokens }) => tokens[0].text,
      );
      expect(heard.filter((letter) => "かカ".includes(letter))).toEqual(["か"]);
      const sounds = kanaSound(context.material.items.get("kana:づ"), context).options.map(({ text }) => text.en);
      expect(sounds.filter((sound) => sound === "zu")).toHaveLength(1);
    }
  });

  test("a destination never offers both に and へ", () => {
    const exercises = [FOOT, N5, N4]
      .flatMap(chaptersOf)
      .flatMap(({ items }) => items.flatMap((item) => item.exercises ?? []));
    const destinations = exercises.filter(
      ({ kind, sentence: { tokens } }) =>
        kind === "choose" &&
        /^[にへ]$/.test(focusOf({ tokens })) &&
        /^(行|来|帰)/.test(tokens[tokens.findIndex(({ focus }) => focus) + 1]?.text) &&
        !/[しびみいべえりち]$/.test(tokens[tokens.findIndex(({ focus }) => focus) - 1].text),
    );
    expect(destinations.length).toBeGreaterThan(0);
    expect(
      destinations
        .filter(({ wrong }) => wrong.some(({ text }) => /^[にへ]$/.test(text)))
        .map(({ sentence }) => rubyOf(sentence.tokens)),
    ).toEqual([]);
  });
});

test("ordering accepts every listed order, and identical tiles are interchangeable", () => {
  const exercise = {
    kind: "order",
    sentence: { tokens: [] },
    tiles: ["パン", "も", "水[みず]", "も"],
    orders: [
      [0, 1, 2, 3],
      [2, 1, 0, 3],
    ],
  };
  const question = grammarQuestion({ id: "grammar:mo" }, exercise, seededRandom(1));
  const verdictOn = (order) => judge(question, { kind: "order", tiles: order.map((index) => exercise.tiles[index]) });
  expect(
    [
      [0, 3, 2, 1],
      [2, 3, 0, 1],
    ].map((order) => verdictOn(order).correct),
  ).toEqual([true, true]);
  expect(verdictOn([1, 0, 2, 3])).toMatchObject({ correct: false, slip: "word-order" });
});

test("another real reading, or a synonym, gets another try instead of a miss", () => {
  const item = { ...word("家[いえ]", "house; home"), spellings: [], otherReadings: ["うち"] };
  const glossary = { "word:2": { kind: "word", ...word("住宅[じゅうたく]", "house") } };
  const question = typeWord({ item, pack: "" }, contextOf([{ items: [], glossary }]));
  const typed = (text) => judge(question, { kind: "typed", text });
  expect(["uchi", "juutaku", "neko"].map((text) => typed(text).anotherTry)).toEqual([
    "other-reading",
    "synonym",
    undefined,
  ]);
  expect(["ie", "家"].map((text) => typed(text).correct)).toEqual([true, true]);
});

describe("a vocabulary lesson", () => {
  const lesson = N5.chapters[1].lessons.find(({ skill }) => skill === "vocab");
  const surroundings = { material: materialOf([readShard("n5-02"), readShard("n5-01")]), knows: () => true };

  function take(isRight, { limitSeconds = 900, stepSeconds = 3 } = {}) {
    const planned = { kind: "lesson", skill: "vocab", lessonId: lesson.id, limitSeconds };
    let run = startRun(
      { id: "run", planned, itemIds: lesson.items, chapterIds: [], pace: 1, canListen: true },
      surroundings,
    );
    const asked = [];
    while (!isFinished(run)) {
      const step = run.steps[run.index];
      if (isQuestion(step)) {
        asked.push(step);
        run = answer(run, responseTo(step, isRight(step)), surroundings);
      }
      run = advance(run, stepSeconds, surroundings);
    }
    return { run, asked };
  }

  test("climbs from recognising to using, in fewer steps for someone who is always right", () => {
    const { asked } = take(() => true);
    const first = (exercise) => asked.findIndex((step) => step.exercise === exercise);
    const rungs = ["word-meaning", "hear-word", "type-word", "fill-gap"].map(first);
    expect(rungs).toEqual([...rungs].sort((a, b) => a - b));
    expect(rungs[0]).toBe(0);
    const hesitant = take((step) => step.exercise !== "word-meaning" || !!step.retry).asked;
    expect(asked.length).toBeLessThan(hesitant.filter(({ retry }) => !retry).length);
  });

  test("brings a miss back in another form, at most twice, and counts it toward the tricky deck", () => {
    const [missed, easy] = lesson.items;
    const { run, asked } = take((step) => step.itemId !== missed || step.kind === "match");
    const about = asked.filter(({ itemId }) => itemId === missed);
    expect(about.filter(({ retry }) => retry).map(({ retry }) => retry)).toEqual([1, 2]);
    expect(about.find(({ retry }) => retry === 1).exercise).not.toBe(about[0].exercise);
    const cards = new Map(cardsEarned(run, new Map(), 0).map((card) => [card.id, card]));
    expect([cards.get(missed).tricky, cards.get(easy).tricky]).toEqual([true, false]);
    expect(blockOf(run, cards.size, 0)).toMatchObject({ finished: true, newCards: 5, subject: lesson.id });
  });

  test("drops optional steps when time is short", () => {
    expect(take(() => true, { limitSeconds: 100, stepSeconds: 9 }).asked.length).toBeLessThan(
      take(() => true).asked.length,
    );
  });
});

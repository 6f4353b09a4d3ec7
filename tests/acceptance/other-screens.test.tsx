import { system } from "expo-notifications";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { TestQuestion } from "@/components/item/test-question";
import { loadKanjiIndex } from "@/db/course";
import { strokeOfPath } from "@/engine/stroke-paths";
import { DAY_MS, studyDayOf } from "@/engine/study-day";
import { readOutlines } from "@/scripts/course/built";
import { findKanji } from "@/stores/items";
import {
  db,
  goTo,
  launch,
  launchAs,
  press,
  restart,
  see,
  signInThroughWelcome,
  t,
  tap,
  tapText,
} from "../support/phone";
import { lessonDone } from "../support/records";

const [FOOT] = readOutlines();
const FOOT_LESSONS = FOOT.chapters.flatMap(({ lessons }) => lessons);

async function answerTestQuestion(isRight) {
  const options = await screen.findAllByTestId("option");
  const { question, paper } = screen.UNSAFE_getByType(TestQuestion).props;
  await press(options[(question.answer + Number(!isRight(paper))) % options.length]);
}

test("acceptance check 2: right at N5 and N4 and wrong at N3 is placed at N3, with N5 and N4 skipped", async () => {
  await launch();
  await signInThroughWelcome("placed@example.com");
  await tap("placement.take");
  await tap("common.start");
  const [n3Word] = readOutlines()[3].chapters[0].lessons[0].items;
  // A paper assumes the words up to its own station, which tells its level.
  while (!screen.queryByTestId("estimate")) await answerTestQuestion((paper) => !paper.knows(n3Word));

  expect(screen.getByTestId("estimate")).toHaveTextContent("N3");
  expect(await screen.findAllByText("100 units skipped")).toHaveLength(2);
  await see("credits.disclaimer");
  await tap("finish.mountain");
  for (const label of ["N5, passed", "N4, passed", "N3, open", "N2, locked"]) await screen.findByLabelText(label);
  await goTo("/placement");
  await screen.findByText(/again in 30 days/);
});

test("quitting the placement test records nothing", async () => {
  await launchAs();
  await goTo("/placement");
  await tap("common.start");
  await answerTestQuestion(() => true);
  await tap("placement.quit");
  await press(
    screen.getByText(t("placement.quitDetail")) && screen.getAllByRole("button", { name: t("placement.quit") }).at(-1),
  );
  await see("plan.title");
  expect(db().all("placements").size).toBe(0);
});

test("acceptance check 6: the water radical lists its kanji, and one opens with strokes and parts", async () => {
  await launchAs();
  await tapText("Kanji browser");
  const { radicals, kanji } = await loadKanjiIndex();
  const water = radicals.find(({ forms }) => forms.includes("水"));
  const watery = kanji.filter(({ radicalIds }) => radicalIds.includes(water.id)).map(({ char }) => char);
  expect(watery).toEqual(expect.arrayContaining(["水", "海", "泰"]));

  await screen.findByTestId("radicals");
  await act(async () => jest.advanceTimersByTime(1000));
  await press(await screen.findByLabelText(water.forms.join(" ")));
  await screen.findByText(new RegExp(`^${watery.length} kanji`));
  await tapText("海");
  await screen.findByLabelText(t("item.replayStrokes", { count: 9 }));
  for (const part of ["氵", "毎"]) screen.getByText(part);
});

test("acceptance check 7: stroke 2 drawn first fails and offers Retry", async () => {
  await launchAs();
  await goTo("/kanji/春");
  await tap("write.title");
  fireEvent(await screen.findByTestId("pad-room"), "layout", { nativeEvent: { layout: { width: 300, height: 300 } } });
  const { strokes } = await findKanji("春");
  function draw(path) {
    for (const [index, [x, y]] of strokeOfPath(path).entries()) {
      const nativeEvent = { pageX: x * 300 + 20, pageY: y * 300 + 90, locationX: x * 300, locationY: y * 300 };
      act(() => screen.getByTestId("pad").props[index === 0 ? "onResponderGrant" : "onResponderMove"]({ nativeEvent }));
    }
    act(() => screen.getByTestId("pad").props.onResponderRelease());
  }

  draw(strokes[1]);
  await see("write.failed", { number: 1 });
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  await tap("common.retry");
  await tap("write.hint");
  screen.getByTestId("hint");
  for (const path of strokes) draw(path);
  await see("write.complete");
});

test("acceptance check 8: a note survives a restart, and clearing its text removes it", async () => {
  const [word] = FOOT_LESSONS.find(({ skill }) => skill === "vocab").items;
  const write = async (text) => {
    fireEvent.changeText(await screen.findByPlaceholderText(t("note.placeholder")), text);
    await tap("common.save");
  };
  await launchAs();
  await goTo(`/item/${word}`);
  await tap("saved.add");
  await tap("note.add");
  await write("x".repeat(1001));
  await see("note.tooLong", { limit: 1000 });
  await write("  <b>by the gate</b>  ");

  await restart();
  await tapText("Saved & Notes");
  await screen.findByText("<b>by the gate</b>");
  await tapText("Grammar");
  await see("saved.empty");
  await tapText("Vocabulary");
  await tap("note.edit");
  await write("   ");
  expect(screen.queryByText("<b>by the gate</b>")).toBeNull();
  expect(db().get("savedItems", word)).toEqual({ id: word, savedAt: expect.any(Number) });
});

async function sitExam(rightPerBlock) {
  await launchAs(...FOOT_LESSONS.map((lesson) => lessonDone(lesson)));
  await tapText("Station exam");
  await tap("common.start");
  for (const [block, right] of rightPerBlock.entries()) {
    await tap("exam.startBlock");
    for (let index = 0; index < 30; index++) {
      if (block === 1 && index === 7) {
        await restart();
        await tapText("Station exam");
        await screen.findByText("8/30");
      }
      await answerTestQuestion(() => index < right);
    }
  }
}

test("acceptance check 9: 65% with every skill at 60% fails, waits 24 hours and leaves N5 locked", async () => {
  await sitExam([18, 20, 20, 20, 20]);
  await see("exam.failed");
  await see("exam.total", { percent: 65 });
  await screen.findByText(/retake it tomorrow at/);
  const [exam] = db().all("exams").values();
  expect(exam.retakeAt - exam.finishedAt).toBe(DAY_MS);
  await tap("finish.mountain");
  await screen.findByLabelText("N5, locked");
});

test("a passed exam opens the next station", async () => {
  await sitExam([21, 21, 21, 21, 21]);
  await see("exam.unlocked", { station: "N5" });
  await tap("finish.mountain");
  expect(await screen.findByLabelText("N5, open")).toBeTruthy();
});

describe("reminders", () => {
  const toggle = (on) => act(async () => fireEvent(await screen.findByLabelText("Daily reminder"), "valueChange", on));
  const days = () => system.scheduled.map(({ trigger }) => studyDayOf(trigger.date));
  beforeEach(() => Object.assign(system, { status: "undetermined", answer: "granted" }));

  test("acceptance check 10: switching them off leaves none to fire", async () => {
    await launchAs();
    await goTo("/settings");
    await toggle(true);
    await waitFor(() => expect(system.scheduled.length).toBeGreaterThan(20));
    expect(new Date(system.scheduled[0].trigger.date).getHours()).toBe(20);
    await toggle(false);
    await waitFor(() => expect(system.scheduled).toEqual([]));
  });

  test("a finished day gets none", async () => {
    const today = studyDayOf(Date.now());
    await launchAs(lessonDone(FOOT_LESSONS[0], { day: today, seconds: 600 }));
    await see("plan.done");
    await goTo("/settings");
    await toggle(true);
    await waitFor(() => expect(days()).toHaveLength(27));
    expect(days()).not.toContain(today);
  });

  test("denied permission says where to allow it", async () => {
    system.answer = "denied";
    await launchAs();
    await goTo("/settings");
    await toggle(true);
    await screen.findByText("Allow notifications in system settings");
    expect(system.scheduled).toEqual([]);
  });
});

test("Credits has each source's licence text and the no-affiliation statement", async () => {
  await launchAs();
  await goTo("/credits");
  await see("credits.disclaimer");
  await screen.findByText("KanjiVG");
  await press(screen.getAllByRole("button", { name: "Licence text" })[3]);
  expect(screen.getByText(/Attribution-ShareAlike 3\.0/)).toBeTruthy();
});

import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { spellingOf } from "@/engine/ruby";
import { DAY_MS } from "@/engine/study-day";
import { api } from "@/lib/api-client";
import { playClip } from "@/lib/audio";
import { readOutlines } from "@/scripts/course/built";
import { useLesson } from "@/stores/lesson";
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
import { dueCard, lessonDone, placedAt } from "../support/records";

const [FOOT, N5] = readOutlines();
const wordsOf = (station) =>
  station.chapters.flatMap(({ lessons }) =>
    lessons.filter(({ skill }) => skill === "vocab").flatMap(({ items }) => items),
  );
const WORDS = wordsOf(FOOT);
const currentStep = () => useLesson.getState().run.steps[useLesson.getState().run.index];

async function grade(given) {
  await tap("review.reveal");
  await press(screen.getByTestId(`grade-${given}`));
}

async function answerRightly(step) {
  if (step.kind === "choice") await press(screen.getAllByTestId("option")[step.answer]);
  if (step.kind === "typed") {
    fireEvent(screen.getByLabelText(t("typed.label")), "change", { nativeEvent: { text: step.accepted[0] } });
    await tap("lesson.check");
  }
  if (step.kind === "match") {
    for (const [row] of step.pairs.entries()) {
      await press(screen.getAllByTestId("match-text")[row]);
      await press(screen.getAllByTestId("match-meaning")[step.meaningOrder.indexOf(row)]);
    }
  }
  if (step.kind === "order") {
    for (const tile of step.accepted[0]) await press(screen.getAllByRole("button", { name: spellingOf(tile) })[0]);
    await tap("lesson.check");
  }
}

async function finishLesson() {
  while (currentStep()) {
    const step = currentStep();
    await answerRightly(step);
    if (step.exercise) await see("feedback.right");
    await tap(step.kind === "trace" ? "lesson.skip" : "common.continue");
  }
  await see("finish.lesson");
}

test("acceptance check 1: a new account chooses Indonesian and 10 minutes, and only the Foot is open", async () => {
  await launch();
  expect(screen.queryByTestId("apple-button") !== null).toBe(Platform.OS === "ios");
  await signInThroughWelcome("new@example.com");
  await see("onboarding.title");
  await tapText("Indonesia");
  await tapText("10 mnt");
  await tapText("Mulai dari kaki gunung");

  await screen.findByText("Rencana hari ini");
  screen.getByLabelText("Kaki, terbuka");
  for (const station of ["N5", "N4", "N3", "N2", "N1"]) screen.getByLabelText(`${station}, terkunci`);
  expect(db().get("profile", "me")).toMatchObject({ uiLanguage: "id", dailyMinutes: 10 });
  await press(screen.getByLabelText("N5, terkunci"));
  await screen.findByText("Lulus ujian pos untuk membukanya");
});

test("a failed sign-in shows its error beside the field and offers Retry", async () => {
  await launch();
  api.failNext("timeout");
  fireEvent.changeText(await screen.findByLabelText("Email address"), "slow@example.com");
  await tap("welcome.sendCode");
  await see("error.timeout");
  await tap("common.retry");
  fireEvent.changeText(await screen.findByLabelText(t("welcome.code")), "000000");
  await tap("welcome.signIn");
  expect(await see("error.wrongCode")).toBeTruthy();
});

test("acceptance check 3: 30 due cards at 10 minutes show a 4-minute review", async () => {
  await launchAs(...WORDS.slice(0, 30).map((id) => dueCard(id)));
  await screen.findByLabelText("Reviews: 30");
  expect(screen.getAllByTestId("plan-line")[0]).toHaveTextContent("ReviewCards due: 304 min");
});

test("acceptance check 4: Good shows and gives 10 days, plays the word, and can be undone", async () => {
  await launchAs(dueCard(WORDS[0]));
  await tap("plan.start");
  await tap("review.reveal");
  expect(playClip).toHaveBeenLastCalledWith("foot-01", WORDS[0], { slow: false });
  expect(screen.getByTestId("grade-good")).toHaveTextContent("Good10 d");
  await press(screen.getByTestId("grade-good"));
  const card = db().get("cards", WORDS[0]);
  expect(card.dueAt - card.seenAt).toBe(10 * DAY_MS);

  await tap("review.undo");
  await see("review.reveal");
  expect(db().get("cards", WORDS[0]).intervalDays).toBe(4);
});

test("with nothing due, Review says when the next is", async () => {
  await launchAs(dueCard(WORDS[0], { dueAt: Date.now() + 5 * DAY_MS }));
  await goTo("/review");
  expect(await screen.findByText(/^Nothing due — next review in \d days$/)).toBeTruthy();
});

test("acceptance check 5: a card graded Again three times is in the tricky deck", async () => {
  await launchAs(dueCard("kana:あ"));
  await tap("plan.start");
  for (let miss = 0; miss < 3; miss++) await grade("again");
  await tap("finish.mountain");
  await tapText("Tricky deck");
  await screen.findByText("あ");

  await tap("tricky.remove");
  await see("tricky.empty");
  await goTo("/item/kana:あ");
  await tap("tricky.add");
  expect(db().get("cards", "kana:あ").tricky).toBe(true);
});

test("a first lesson adds its cards, and a restart resumes it at the same step", async () => {
  await launchAs();
  await tap("plan.start");
  await see("item.mistake");
  await tap("common.continue");
  await restart();
  await tap("plan.continue");
  expect(await screen.findByTestId("counter")).toHaveTextContent(/^2\//);
  await finishLesson();
  expect([...db().all("cards").keys()]).toEqual([..."あいうえお"].map((letter) => `kana:${letter}`));
});

test("'I know these' skips what passes the check and starts it on a long interval", async () => {
  await launchAs();
  await tap("plan.start");
  await tap("lesson.knowThese");
  for (let letter = 0; letter < 5; letter++) {
    await (letter === 0 ? tap("lesson.unsure") : answerRightly(currentStep()));
    await tap("common.continue");
  }
  expect(new Set(useLesson.getState().run.steps.map(({ itemId }) => itemId))).toEqual(new Set(["kana:あ"]));
  await finishLesson();
  expect([..."あい"].map((letter) => db().get("cards", `kana:${letter}`).intervalDays)).toEqual([1, 30]);
});

test("an N5 learner takes a lesson of every skill, and 'Can't listen now' swaps one without penalty", async () => {
  const words = N5.chapters[0].lessons.filter(({ skill }) => skill === "vocab");
  await launchAs(placedAt("N5"), ...words.slice(0, -1).map((lesson) => lessonDone(lesson)));
  await press(await screen.findByLabelText("How long today?"));
  await tapText("20 min");
  expect(db().get("profile", "me").dailyMinutes).toBe(10);
  await goTo("/lesson");
  const skills = new Set();
  while (skills.size < 5) {
    await screen.findByText(/^1\//);
    const { planned, id } = useLesson.getState().run;
    skills.add(planned.skill);
    if (planned.skill === "listening") {
      await tap("lesson.cannotListen");
      await screen.findByText(/^1\//);
      expect(useLesson.getState().run.planned.skill).not.toBe("listening");
      expect(db().get("studyBlocks", id)).toBeUndefined();
    } else {
      await finishLesson();
      await tap("finish.mountain");
      await goTo("/lesson");
    }
  }
});

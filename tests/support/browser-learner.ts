import { toRomaji } from "wanakana";
import { parSecondsOf } from "@/engine/lesson/steps";
import { spellingOf } from "@/engine/ruby";
import { strokeOfPath } from "@/engine/stroke-paths";
import { DAY_MS } from "@/engine/study-day";
import { en } from "@/lib/i18n/en";
import { id } from "@/lib/i18n/id";
import { my } from "@/lib/i18n/my";

const STRINGS = { en, id, my };
let learners = 0;

/** Someone using the web build through its screens. They know the answers by peeking at the saved lesson. */
export class BrowserLearner {
  errors = [];

  static async open(
    browser,
    backend,
    { language = "en", email = `learner${++learners}@example.com`, ...options } = {},
  ) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: language,
      serviceWorkers: "block",
      ...options,
    });
    const page = await context.newPage();
    page.setDefaultTimeout(30_000);
    await page.addInitScript(() => {
      const play = HTMLMediaElement.prototype.play;
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener(
          "playing",
          () => sessionStorage.setItem("played", `${Number(sessionStorage.played ?? 0) + 1}`),
          { once: true },
        );
        this.addEventListener("playing", () => dispatchEvent(new Event("clipplaying")), { once: true });
        return play.call(this);
      };
    });
    const learner = Object.assign(new BrowserLearner(), { context, page, backend, email, language });
    page.on("pageerror", (error) => learner.errors.push(error.message));
    await page.goto(backend.url);
    return learner;
  }

  t(key, values = {}) {
    return STRINGS[this.language][key].replace(/{{(\w+)}}/g, (_, name) => values[name]);
  }

  button = (key) => this.page.getByRole("button", { name: this.t(key), exact: true });
  text = (key, values) => this.page.getByText(this.t(key, values), { exact: true }).filter({ visible: true });
  shown = (testId) => this.page.getByTestId(testId).filter({ visible: true });
  tap = (key) => this.button(key).click();
  clipsPlayed = () => this.page.evaluate(() => Number(sessionStorage.played ?? 0));

  async signIn() {
    await this.page.getByLabel(this.t("welcome.email")).fill(this.email);
    await this.tap("welcome.sendCode");
    await this.page.getByLabel(this.t("welcome.code")).waitFor();
    await this.page.getByLabel(this.t("welcome.code")).fill(this.backend.lastCode(this.email));
    await this.tap("welcome.signIn");
  }

  async onboard(minutes = 10) {
    await this.page.getByRole("radio", { name: this.t("time.minutes", { count: minutes }), exact: true }).click();
    await this.tap("onboarding.foot");
    await this.text("plan.title").waitFor();
  }

  /** Moves this device's clock, which then runs on. */
  async wait(milliseconds) {
    await this.page.clock.setSystemTime((await this.page.evaluate(() => Date.now())) + milliseconds);
  }

  async nextDay() {
    await this.wait(DAY_MS);
    await this.page.goto(this.backend.url);
    await this.text("plan.title").waitFor();
  }

  lesson() {
    return this.page.evaluate(
      () =>
        JSON.parse(localStorage[Object.keys(localStorage).find((key) => key.endsWith("pausedLesson"))] ?? "null")?.run,
    );
  }

  async draw(path) {
    const { x, y, width } = await this.shown("pad").boundingBox();
    for (const [index, point] of strokeOfPath(path).entries()) {
      await this.page.mouse.move(x + point[0] * width, y + point[1] * width);
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }

  async answer(step, right = true) {
    const named = (testId, name) => this.shown(testId).and(this.page.getByLabel(name, { exact: true }));
    if (step.kind === "choice")
      await this.shown("option")
        .nth((step.answer + Number(!right)) % step.options.length)
        .click();
    if (step.kind === "typed") {
      const romaji = toRomaji(step.accepted[0], {
        customRomajiMapping: {
          ー: "-",
          づ: "du",
          ぢ: "di",
          てぃ: "ti",
          でぃ: "di",
          ふぁ: "fa",
          ふぃ: "fi",
          ふぇ: "fe",
          ふぉ: "fo",
        },
      });
      await this.page.getByLabel(this.t("typed.label")).pressSequentially(right ? romaji : `${romaji}u`);
      await this.page.keyboard.press("Enter");
    }
    if (step.kind === "order") {
      for (const tile of right ? step.accepted[0] : step.tiles) await named("tile", spellingOf(tile)).first().click();
      await this.tap("lesson.check");
    }
    if (step.kind === "match") {
      for (const { text, meaning } of step.pairs) {
        await named("match-text", spellingOf(text)).click();
        await named("match-meaning", meaning[this.language] ?? meaning.en).click();
      }
    }
    await this.shown("feedback").waitFor();
  }

  /** Does the current step in its usual time. Returns it, or nothing once the lesson is over. */
  async takeStep({ right = true, look } = {}) {
    await this.page.getByTestId("counter").filter({ hasText: "/" }).or(this.shown("finish")).waitFor();
    const run = await this.lesson();
    const step = run?.steps[run.index];
    if (!step) return undefined;
    await look?.(step, "asked");
    if (step.kind === "trace") for (const path of step.strokes) await this.draw(path);
    if (step.exercise && !run.verdict) {
      await this.answer(step, right);
      await look?.(step, right ? "right" : "wrong");
    }
    await this.wait(parSecondsOf(step) * 1000);
    await this.tap("common.continue");
    return step;
  }

  async gradeCard(grade = "good") {
    await this.tap("review.reveal");
    await this.wait(7000);
    await this.shown(`grade-${grade}`).click();
  }

  /** From the Mountain through today's whole plan and back. Returns the skills studied and the cards reviewed. */
  async studyDay(optionsForStep = () => ({})) {
    const day = { skills: [], reviewed: 0 };
    await this.button("plan.start").or(this.button("plan.continue")).click();
    for (;;) {
      const [reveal, finish] = [this.button("review.reveal"), this.shown("finish")];
      await reveal
        .or(finish)
        .or(this.page.getByTestId("counter").filter({ hasText: "/" }))
        .waitFor();
      if (await reveal.isVisible()) {
        await this.gradeCard();
        day.reviewed++;
      } else if (!(await finish.isVisible())) {
        day.skills.push((await this.lesson()).planned.skill);
        while (await this.takeStep(optionsForStep()));
      } else if (await this.button("finish.next").isVisible()) {
        await this.tap("finish.next");
        await finish.waitFor({ state: "hidden" });
      } else break;
    }
    await this.tap("finish.mountain");
    await this.text("plan.done").waitFor();
    return day;
  }
}

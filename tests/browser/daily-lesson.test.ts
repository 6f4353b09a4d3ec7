import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { SKILLS } from "@/schema/constants";
import { startBackend } from "../support/backend";
import { BrowserLearner } from "../support/browser-learner";
import { describeInBrowser, launchChromium } from "../support/chromium";
import { dueCard, placedAt, profile, seedAccount } from "../support/records";

describeInBrowser("the daily lesson in a browser", () => {
  let backend;
  let browser;
  beforeAll(async () => {
    [backend, browser] = await Promise.all([startBackend(), launchChromium()]);
  });
  afterAll(() => Promise.all([backend.stop(), browser.close()]));

  async function returning(rows, options) {
    const learner = await BrowserLearner.open(browser, backend, options);
    await seedAccount(backend, learner.email, [profile({ uiLanguage: learner.language }), ...rows]);
    await learner.signIn();
    await learner.text("plan.title").waitFor();
    return learner;
  }

  test("a beginner signs in with the emailed code and studies five days", async () => {
    const learner = await BrowserLearner.open(browser, backend, { language: "id" });
    await learner.signIn();
    await learner.onboard(5);

    await learner.tap("plan.start");
    for (let step = 0; step < 5; step++) await learner.takeStep();
    const before = await learner.shown("counter").textContent();
    await learner.page.reload();
    await learner.shown("counter").filter({ hasText: "/" }).waitFor();
    expect(await learner.shown("counter").textContent()).toBe(before);
    await learner.tap("common.close");

    const days = [];
    for (let day = 0; day < 5; day++) {
      days.push(await learner.studyDay());
      await learner.nextDay();
    }
    expect(new Set(days.flatMap(({ skills }) => skills))).toEqual(new Set(SKILLS));
    expect(days.map(({ reviewed }) => reviewed > 0).slice(0, 2)).toEqual([false, true]);
    expect(await learner.clipsPlayed()).toBeGreaterThan(20);
    await learner.page.getByText(learner.t("mountain.streak", { count: 5 })).waitFor();
    expect(learner.errors).toEqual([]);
  }, 600_000);

  test("text under composition is left alone, its Enter submits nothing, and the phone corrects nothing", async () => {
    const learner = await returning([placedAt("N5")]);
    await learner.page.goto(`${backend.url}/lesson`);
    await learner.tap("lesson.knowThese");
    const field = learner.page.getByLabel(learner.t("typed.label"));
    await field.click();
    const attributes = ["autocorrect", "autocapitalize", "spellcheck", "autocomplete"];
    expect(await Promise.all(attributes.map((name) => field.getAttribute(name)))).toEqual([
      "off",
      "none",
      "false",
      "off",
    ]);

    const keyboard = await learner.context.newCDPSession(learner.page);
    await keyboard.send("Input.imeSetComposition", { text: "neko", selectionStart: 4, selectionEnd: 4 });
    await keyboard.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 229 });
    expect(await field.inputValue()).toBe("neko");
    expect((await learner.lesson()).verdict).toBeUndefined();
    await keyboard.send("Input.insertText", { text: "ねこ" });
    await field.pressSequentially("desu");
    expect(await field.inputValue()).toBe("ねこです");
  });

  test("with the keyboard up on a small Burmese phone, the field and its button stay in view", async () => {
    const learner = await returning([placedAt("N5")], { language: "my", viewport: { width: 320, height: 568 } });
    await learner.page.goto(`${backend.url}/lesson`);
    await learner.tap("lesson.knowThese");
    await learner.page.setViewportSize({ width: 320, height: 300 });
    for (const control of [learner.page.getByLabel(learner.t("typed.label")), learner.button("lesson.check")]) {
      const { x, y, width, height } = await control.boundingBox();
      expect([x >= 0 && x + width <= 320, y >= 0 && y + height <= 300, height >= 44]).toEqual([true, true, true]);
    }
  });

  test("a word in a sentence shows its gloss in the bundled font, and the theme follows the system live", async () => {
    const learner = await returning([placedAt("N5")]);
    await learner.page.goto(`${backend.url}/lesson`);
    const word = learner.page.getByRole("link").first();
    await word.click();
    await learner.page.getByRole("dialog").getByRole("heading").waitFor();
    const style = () =>
      word
        .locator("div[dir]")
        .last()
        .evaluate((node) => ({ ...getComputedStyle(node) }));
    expect(await style()).toMatchObject({ fontFamily: "japanese, sans-serif" });

    const ground = () => learner.button("common.continue").evaluate((node) => getComputedStyle(node).backgroundColor);
    await learner.page.keyboard.press("Escape");
    expect(await ground()).toBe("rgb(24, 24, 27)");
    await learner.page.emulateMedia({ colorScheme: "dark" });
    await learner.page.locator("html.dark").waitFor();
    expect(await ground()).toBe("rgb(250, 250, 250)");
  });

  test("full storage is reported and loses nothing", async () => {
    const learner = await returning([dueCard("kana:あ"), dueCard("kana:い")]);
    await learner.tap("plan.start");
    await learner.page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? "") + "x".repeat(size);
        } catch {}
      }
    });
    await learner.gradeCard();
    await learner.text("error.storageFull").waitFor();
    await learner.text("review.left", { count: 2 }).waitFor();
    await learner.page.evaluate(() => localStorage.removeItem("filler"));
    await learner.shown("grade-good").click();
    await learner.text("review.left", { count: 1 }).waitFor();
    expect(await learner.text("error.storageFull").count()).toBe(0);
  });

  test("the first screen needs at most 530 KB of gzipped script", async () => {
    const learner = await BrowserLearner.open(browser, backend);
    const sizes = [];
    // The other screens follow once it is drawn. It has to work without them.
    await learner.page.route("**/*.js", (route) => {
      const path = decodeURI(new URL(route.request().url()).pathname);
      if (path.includes("later-screens")) return route.abort();
      sizes.push(gzipSync(readFileSync(`dist/web${path}`)).length);
      return route.continue();
    });
    await learner.page.reload();
    await learner.button("welcome.sendCode").waitFor();
    expect(sizes.reduce((a, b) => a + b)).toBeLessThanOrEqual(530_000);
  });
});

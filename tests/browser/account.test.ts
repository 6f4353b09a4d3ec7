import { readOutlines } from "@/scripts/course/built";
import { startBackend } from "../support/backend";
import { BrowserLearner } from "../support/browser-learner";
import { describeInBrowser, launchChromium } from "../support/chromium";
import { dueCard, profile, seedAccount } from "../support/records";

const DIALOGUE = readOutlines()[0]
  .chapters[0].lessons.find(({ skill }) => skill === "listening")
  .id.replace("dialogue:", "");

describeInBrowser("accounts, sync and offline in a browser", () => {
  let backend;
  let browser;
  beforeAll(async () => {
    [backend, browser] = await Promise.all([startBackend(), launchChromium()]);
  });
  afterAll(() => Promise.all([backend.stop(), browser.close()]));

  async function returning(rows, options) {
    const learner = await BrowserLearner.open(browser, backend, options);
    const token = await seedAccount(backend, learner.email, [profile(), ...rows]);
    await learner.signIn();
    await learner.text("plan.title").waitFor();
    return { learner, token };
  }

  async function until(holds) {
    for (let tries = 0; tries < 300 && !(await holds()); tries++)
      await new Promise((resolve) => setTimeout(resolve, 200));
    expect(await holds()).toBe(true);
  }

  test("acceptance check 11: review works offline, the player says so, and the logs sync on reconnecting", async () => {
    const { learner, token } = await returning(
      [..."あいう"].map((letter) => dueCard(`kana:${letter}`)),
      { serviceWorkers: "allow" },
    );
    const { page, context } = learner;
    const cachedPacks = () =>
      page.evaluate(async () => (await (await caches.open("audio")).keys()).map(({ url }) => url).join());
    await until(async () => /foot-01.*foot-02.*contrasts/.test(await cachedPacks()));

    // With the server down too, nothing can come from anywhere but the device.
    await context.setOffline(true);
    await backend.kill("SIGTERM");
    await page.reload();
    await learner.text("sync.offline").waitFor();
    await learner.tap("plan.start");
    await learner.tap("review.reveal");
    await until(async () => (await learner.clipsPlayed()) > 0);
    await learner.shown("grade-good").click();
    for (let card = 0; card < 2; card++) await learner.gradeCard();
    await learner.text("finish.review").waitFor();

    await page.goto(`${backend.url}/listening/${DIALOGUE}`);
    await learner.text("video.offline").waitFor();
    await learner.tap("text.showTranscript");
    await page.getByRole("link").first().waitFor();

    await backend.restart();
    await context.setOffline(false);
    const logs = async () =>
      (await backend.api.sync(token, { cursor: null, records: [] })).value.records.filter(
        ({ table }) => table === "reviewLogs",
      );
    await until(async () => (await logs()).length === 3);
  });

  test("online, the player shows the video with subtitles, glosses a word and ends in a quiz", async () => {
    const { learner } = await returning([]);
    const { page } = learner;
    await page.goto(`${backend.url}/listening/${DIALOGUE}`);
    const subtitle = learner.shown("subtitle");
    const first = await subtitle.textContent();
    await page.locator("video").evaluate((video) => video.play());
    await until(async () => (await subtitle.textContent()) !== first);
    await subtitle.getByRole("link").first().click();
    await page.getByRole("dialog").waitFor();
    await page.keyboard.press("Escape");
    await learner.tap("video.hideSubtitles");
    expect(await page.getByTestId("subtitle").textContent()).toBe("");

    await learner.tap("listening.quiz");
    while (!(await learner.button("listening.quizAgain").isVisible())) {
      await learner.shown("option").first().click();
      await learner.tap("common.continue");
    }
    expect(learner.errors).toEqual([]);
  });

  test("a learner on a new phone lands on the Mountain with their streak and XP", async () => {
    const first = await BrowserLearner.open(browser, backend, { language: "my" });
    await first.signIn();
    await first.onboard();
    await first.tap("plan.start");
    while (await first.takeStep());
    await first.tap("finish.mountain");
    const progress = await first.page.getByText(/ · \d+ XP$/).textContent();
    await first.tap("settings.title");
    await first.text("reminder.unsupported").waitFor();
    await first.text("settings.signOut").click();
    await first.button("welcome.sendCode").waitFor();

    const second = await BrowserLearner.open(browser, backend, { email: first.email });
    await second.signIn();
    await second.page.getByText(progress).waitFor();
    expect(progress).toContain(first.t("mountain.streak", { count: 1 }));
  });

  test("acceptance check 12: typing DELETE returns to Welcome, and signing in again starts onboarding", async () => {
    const { learner } = await returning([dueCard("kana:あ")]);
    await learner.tap("settings.title");
    await learner.text("delete.title").click();
    const field = learner.page.getByLabel(learner.t("delete.confirm"));
    await field.fill("DELET");
    expect(await learner.button("delete.action").isDisabled()).toBe(true);
    await field.fill("DELETE");
    await learner.tap("delete.action");
    await learner.button("welcome.sendCode").waitFor();
    expect(
      await learner.page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith("device"))),
    ).toEqual([]);

    await learner.signIn();
    await learner.text("onboarding.title").waitFor();
  });
});

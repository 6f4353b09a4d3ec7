import { newCard } from "@/engine/scheduler";
import { DAY_MS } from "@/engine/study-day";

export const profile = (fields = {}) => [
  "profile",
  { id: "me", uiLanguage: "en", dailyMinutes: 10, reminderOn: false, reminderTime: "20:00", createdAt: 1, ...fields },
];

export const placedAt = (estimatedStation) => [
  "placements",
  { id: "placed", takenAt: 1, answered: 20, estimatedStation, skippedUnitIds: [] },
];

export const dueCard = (id, fields = {}) => [
  "cards",
  { ...newCard(id, Date.now() - 4 * DAY_MS), state: "review", intervalDays: 4, reps: 1, dueAt: Date.now(), ...fields },
];

export const lessonDone = ({ id, skill }, fields = {}) => [
  "studyBlocks",
  {
    id: `done-${id}`,
    day: "2020-01-01",
    at: 1,
    kind: "lesson",
    skill,
    subject: id,
    finished: true,
    seconds: 120,
    parSeconds: 120,
    asked: 10,
    right: 9,
    newCards: 0,
    xp: 19,
    ...fields,
  },
];

const RECORDS_PER_CALL = 500;

/** Puts records in an account as another of its devices would. Returns that device's token. */
export async function seedAccount({ api, lastCode }, email, rows) {
  await api.startEmail(email, "en");
  const { token } = (await api.verifyEmail(email, lastCode(email))).value;
  const records = rows.map(([table, data]) => ({ table, id: data.id, updatedAt: 1, device: "seed", data }));
  let cursor = null;
  for (let start = 0; start < records.length; start += RECORDS_PER_CALL) {
    const reply = await api.sync(token, { cursor, records: records.slice(start, start + RECORDS_PER_CALL) });
    if (!reply.ok || reply.value.rejected.length > 0)
      throw new Error(`Seeding failed: ${JSON.stringify(reply).slice(0, 300)}`);
    cursor = reply.value.cursor;
  }
  return token;
}

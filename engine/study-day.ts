export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Someone who studies after a late shift is still on the day they woke up in.
const DAY_STARTS_AT_HOUR = 4;

/** A local date, `YYYY-MM-DD`. Stored as such, so travel and summer time never rewrite history. */
export type StudyDay = string;

export function studyDayOf(time: number): StudyDay {
  const local = new Date(time);
  const date = local.getDate() - (local.getHours() < DAY_STARTS_AT_HOUR ? 1 : 0);
  return new Date(Date.UTC(local.getFullYear(), local.getMonth(), date)).toISOString().slice(0, 10);
}

export function addDays(day: StudyDay, days: number): StudyDay {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The moment within a study day at which the local clock shows `HH:mm`. */
export function timeOnDay(day: StudyDay, clock: string): number {
  const date = Number(clock.slice(0, 2)) < DAY_STARTS_AT_HOUR ? addDays(day, 1) : day;
  return new Date(`${date}T${clock}:00`).getTime();
}

export const startOfDay = (day: StudyDay) => timeOnDay(day, `0${DAY_STARTS_AT_HOUR}:00`);

export const startOfNextDay = (time: number) => startOfDay(addDays(studyDayOf(time), 1));

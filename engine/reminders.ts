import { addDays, type StudyDay, studyDayOf, timeOnDay } from "./study-day";

// A repeating reminder cannot skip a day, so these are dated one-offs. iOS keeps at most 64.
const DAYS_AHEAD = 28;

export function reminderTimes(clock: string, doneOn: StudyDay | undefined, now: number): number[] {
  const today = studyDayOf(now);
  return Array.from({ length: DAYS_AHEAD }, (_, days) => timeOnDay(addDays(today, days), clock))
    .slice(doneOn === today ? 1 : 0)
    .filter((time) => time > now);
}

import { DAY_MS } from "@/engine/study-day";
import type { Translate } from "./index";

const twoDigits = (value: number) => String(value).padStart(2, "0");

export function formatClock(time: number): string {
  const date = new Date(time);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export const formatCountdown = (seconds: number) => `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;

export const formatMinutes = (seconds: number, t: Translate) =>
  t("time.minutes", { count: Math.max(1, Math.round(seconds / 60)) });

export function formatInterval(days: number, t: Translate): string {
  if (days < 1) return formatMinutes((days * DAY_MS) / 1000, t);
  if (days < 60) return t("time.days", { count: Math.round(days) });
  return days < 730
    ? t("time.months", { count: Math.round(days / 30.4) })
    : t("time.years", { count: Math.round(days / 365) });
}

/** "at 14:00", "tomorrow at 04:00" or "in 3 days". */
export function formatWhen(time: number, now: number, t: Translate): string {
  const midnightOf = (moment: number) => new Date(moment).setHours(0, 0, 0, 0);
  const days = Math.round((midnightOf(time) - midnightOf(now)) / DAY_MS);
  if (days > 1) return t("time.inDays", { count: days });
  return t(days === 1 ? "time.tomorrowAt" : "time.at", { clock: formatClock(time) });
}

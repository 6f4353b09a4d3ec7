import { create } from "zustand";
import { reminderTimes } from "@/engine/reminders";
import type { StudyDay } from "@/engine/study-day";
import { translators } from "@/lib/i18n";
import { askReminderPermission, type ReminderPermission, reminderPermission, scheduleReminders } from "@/lib/reminders";
import { saveProfile, useSettings } from "./settings";

/** `doneOn` is the day whose plan is complete, which gets no reminder. */
export const useReminders = create<{ permission: ReminderPermission; doneOn?: StudyDay }>(() => ({
  permission: "undecided",
}));

let scheduled: string | undefined;

/** Makes the system's reminders match the settings and today's plan. With nobody signed in there are none. */
export async function refreshReminders(): Promise<void> {
  const permission = await reminderPermission();
  useReminders.setState({ permission });
  const { profile, language } = useSettings.getState();
  const wanted = profile?.reminderOn && permission === "granted";
  const times = wanted ? reminderTimes(profile.reminderTime, useReminders.getState().doneOn, Date.now()) : [];
  const signature = `${language} ${times}`;
  if (signature === scheduled) return;
  scheduled = signature;
  const t = translators[language];
  const text = { title: t("reminder.title"), body: t("reminder.body"), channel: t("settings.reminder") };
  await scheduleReminders(times, text).catch(() => {
    scheduled = undefined;
  });
}

export async function switchReminders(on: boolean): Promise<void> {
  if (on) {
    const permission = await askReminderPermission(translators[useSettings.getState().language]("settings.reminder"));
    useReminders.setState({ permission });
    if (permission !== "granted") return;
  }
  saveProfile({ reminderOn: on });
}

import * as Notifications from "expo-notifications";

export type ReminderPermission = "granted" | "denied" | "undecided" | "unsupported";
export type ReminderText = { title: string; body: string; channel: string };

const CHANNEL = "daily-study";

function permissionOf({ granted, status }: Notifications.NotificationPermissionsStatus): ReminderPermission {
  return granted ? "granted" : status === "denied" ? "denied" : "undecided";
}

// Android 13 shows its permission prompt only once a channel exists.
const createChannel = (name: string) =>
  Notifications.setNotificationChannelAsync(CHANNEL, { name, importance: Notifications.AndroidImportance.DEFAULT });

export const reminderPermission = async () => permissionOf(await Notifications.getPermissionsAsync());

export async function askReminderPermission(channel: string): Promise<ReminderPermission> {
  await createChannel(channel);
  return permissionOf(await Notifications.requestPermissionsAsync());
}

let queue: Promise<unknown> = Promise.resolve();

/** Replaces every scheduled reminder. Calls run in turn, so switching off cannot be overtaken by an earlier call. */
export function scheduleReminders(times: number[], { title, body, channel }: ReminderText): Promise<void> {
  const done = queue.then(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (times.length > 0) await createChannel(channel);
    for (const date of times) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
      });
    }
  });
  queue = done.catch(() => {});
  return done;
}

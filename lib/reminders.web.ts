// A browser cannot wake itself at a set time without a push service.
export const reminderPermission = async () => "unsupported" as const;

export const askReminderPermission = () => reminderPermission();

export async function scheduleReminders(): Promise<void> {}

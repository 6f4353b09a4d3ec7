import { create } from "zustand";
import { deviceValues } from "@/db/device-values";
import { deviceLanguage } from "@/lib/i18n";
import type { Language } from "@/schema/constants";
import type { Profile } from "@/schema/records";
import { useSession } from "./session";
import { persist } from "./user-data";

const LANGUAGE_KEY = "language";

export const DEFAULT_PROFILE: Profile = {
  id: "me",
  uiLanguage: "en",
  dailyMinutes: 10,
  reminderOn: false,
  reminderTime: "20:00",
  createdAt: 0,
};

/** `profile` is missing until onboarding. The language exists before sign-in, and then follows the profile. */
export const useSettings = create<{ language: Language; profile?: Profile }>(() => ({
  language: deviceValues.get<Language>(LANGUAGE_KEY) ?? deviceLanguage(),
}));

function followProfile() {
  const profile = useSession.getState().db?.get("profile", "me");
  if (profile === useSettings.getState().profile) return;
  useSettings.setState(({ language }) => ({ profile, language: profile?.uiLanguage ?? language }));
  // Welcome then keeps the language after sign-out, and start-up need not ask the system, which is slow.
  if (profile) persist(() => deviceValues.set(LANGUAGE_KEY, profile.uiLanguage));
}

let stopFollowing: (() => void) | undefined;
useSession.subscribe(({ db }, previous) => {
  if (db === previous.db) return;
  stopFollowing?.();
  stopFollowing = db?.subscribe(followProfile);
  followProfile();
});

export function saveProfile(changes: Partial<Profile>): boolean {
  const { profile, language } = useSettings.getState();
  const saved = persist((db) =>
    db.put("profile", { ...DEFAULT_PROFILE, uiLanguage: language, createdAt: Date.now(), ...profile, ...changes }),
  );
  followProfile();
  return saved;
}

export function chooseLanguage(language: Language): void {
  useSettings.setState({ language });
  if (useSettings.getState().profile) saveProfile({ uiLanguage: language });
  else deviceValues.set(LANGUAGE_KEY, language);
}

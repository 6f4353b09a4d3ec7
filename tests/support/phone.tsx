import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { api } from "@/lib/api-client";
import { translators } from "@/lib/i18n";
import { useSession } from "@/stores/session";
import { useSettings } from "@/stores/settings";
import { profile, seedAccount } from "./records";

let learners = 0;

export const t = (key, values) => translators[useSettings.getState().language](key, values);
export const see = (key, values) => screen.findByText(t(key, values));
export const press = async (element) => act(async () => fireEvent.press(await element));
export const tap = async (key) => press(await screen.findByRole("button", { name: t(key) }));
export const tapText = async (text) => press(await screen.findByText(text));
export const goTo = (route) => act(async () => router.push(route));
export const db = () => useSession.getState().db;

export async function launch() {
  renderRouter("./app");
  await act(async () => {});
}

/** Closes the app and opens it again, on nothing but what it stored. */
export async function restart() {
  screen.unmount();
  db().reload();
  await launch();
}

export async function signInThroughWelcome(email) {
  await screen.findByText("Fujimichi");
  fireEvent.changeText(screen.getByLabelText(t("welcome.email")), email);
  await tap("welcome.sendCode");
  fireEvent.changeText(await screen.findByLabelText(t("welcome.code")), api.lastCode(email));
  await tap("welcome.signIn");
}

/** Opens the Mountain as a returning learner whose account holds these rows. */
export async function launchAs(...rows) {
  const email = `learner${++learners}@example.com`;
  await seedAccount({ api, lastCode: (address) => api.lastCode(address) }, email, [profile(), ...rows]);
  await launch();
  await signInThroughWelcome(email);
  await screen.findByLabelText(t("settings.title"));
}

afterEach(async () => {
  await act(() => useSession.getState().signOut());
  useSettings.setState({ language: "en" });
});

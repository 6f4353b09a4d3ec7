import { router } from "expo-router";

export const goHome = () => router.dismissTo("/");

/** A reloaded web page has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function openItem(id: string): void {
  const [type, key = ""] = id.split(":");
  if (type === "kanji") router.push({ pathname: "/kanji/[char]", params: { char: key } });
  else if (type === "dialogue") router.push({ pathname: "/listening/[id]", params: { id: key } });
  else router.push({ pathname: "/item/[id]", params: { id } });
}

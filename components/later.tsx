import { useEffect } from "react";
import { Body, Frame } from "@/components/ui/screen";
import { Pending } from "@/components/ui/states";
import { useLoaded } from "@/hooks/use-loaded";

type Screens = typeof import("./later-screens");

// The first screen has the processor and the connection to itself for this long.
const SETTLE_MS = 300;

let screens: Screens | undefined;

async function loadScreens() {
  screens ??= await import("./later-screens");
}

/** For a first screen to call once it is drawn. By the time of the first tap, the others are ready. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => loadScreens().catch(() => {}), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
}

function Awaited({ name }: { name: keyof Screens }) {
  const loading = useLoaded(name, loadScreens);
  const Screen = screens?.[name];
  if (Screen) return <Screen />;
  return (
    <Frame>
      <Body className="pt-14">
        <Pending {...loading} />
      </Body>
    </Frame>
  );
}

/** A route for a screen that is not needed at start-up. `React.lazy` would hold it back by Suspense's 300 ms. */
export const later = (name: keyof Screens) =>
  function LaterRoute() {
    return <Awaited name={name} />;
  };

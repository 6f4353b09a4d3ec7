import { useCallback, useEffect, useRef, useState } from "react";
import type { Clip } from "@/engine/lesson/steps";
import { playClip, stopAudio } from "@/lib/audio";

/** Plays clips one after another. `playing` is the clip being heard. Leaving the screen stops them. */
export function useClips() {
  const [playing, setPlaying] = useState<string>();
  const [unavailable, setUnavailable] = useState(false);
  const active = useRef<object>(undefined);

  const play = useCallback(async (clips: Clip[], slow = false) => {
    const request = {};
    active.current = request;
    for (const { pack, id } of clips) {
      setPlaying(id);
      const result = await playClip(pack, id, { slow });
      if (active.current !== request) return;
      setUnavailable(result === "unavailable");
      if (result !== "ended") break;
    }
    active.current = undefined;
    setPlaying(undefined);
  }, []);

  useEffect(
    () => () => {
      if (active.current) stopAudio();
      active.current = undefined;
    },
    [],
  );

  return { play, playing, unavailable };
}

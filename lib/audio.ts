import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createClipFile } from "./clip-files";
import { loadPack, readClip } from "./clip-packs";

export type PlayResult = "ended" | "interrupted" | "unavailable";

const SLOW_RATE = 0.7;

/** A call, unplugged headphones or refused autoplay stop a player without an event that says so. */
const STALL_MS = 3000;

/** One request to play. It ends once, and then frees what it holds, newest first. */
class Playback {
  over = false;
  private readonly cleanups: (() => void)[] = [];

  constructor(private readonly report: (result: PlayResult) => void) {}

  onEnd(cleanup: () => void) {
    this.cleanups.unshift(cleanup);
  }

  end(result: PlayResult) {
    if (this.over) return;
    this.over = true;
    this.report(result);
    for (const cleanup of this.cleanups) {
      try {
        cleanup();
      } catch {
        // A player or file that is already gone must not keep the rest from being freed.
      }
    }
  }
}

let current: Playback | undefined;

async function start(playback: Playback, pack: string, clip: string, slow: boolean) {
  const [bytes] = await Promise.all([
    readClip(pack, clip),
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }),
  ]);
  if (playback.over) return;

  const file = createClipFile(bytes);
  playback.onEnd(file.discard);
  // iOS otherwise closes the session 100 ms after a pause, which can cut off a next clip that is still loading.
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  playback.onEnd(() => player.release());
  playback.onEnd(() => player.remove());
  playback.onEnd(() => player.pause());

  let position = 0;
  const giveUp = () => playback.end(position > 0 ? "interrupted" : "unavailable");
  let stall = setTimeout(giveUp, STALL_MS);
  playback.onEnd(() => clearTimeout(stall));
  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) playback.end("unavailable");
    else if (status.didJustFinish) playback.end("ended");
    else if (status.currentTime > position) {
      position = status.currentTime;
      clearTimeout(stall);
      stall = setTimeout(giveUp, STALL_MS);
    }
  });
  playback.onEnd(() => subscription.remove());

  // The web keeps the pitch only at "high".
  if (slow) player.setPlaybackRate(SLOW_RATE, "high");
  player.play();
}

/** Plays one clip in place of whatever is playing. Never rejects. */
export function playClip(pack: string, clip: string, options: { slow?: boolean } = {}): Promise<PlayResult> {
  stopAudio();
  return new Promise((resolve) => {
    const playback = new Playback(resolve);
    current = playback;
    start(playback, pack, clip, options.slow ?? false).catch(() => playback.end("unavailable"));
  });
}

export function stopAudio(): void {
  current?.end("interrupted");
}

/** Makes the pack's first clip start at once. A failure shows when a clip is played. */
export function preloadPack(pack: string): void {
  loadPack(pack).catch(() => {});
}

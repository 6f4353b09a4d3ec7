import { playClip, preloadPack, stopAudio } from "./audio";

const mockPlayers = [];
const mockFiles = new Map();
const mockReadPack = jest.fn();
const mockSetMode = jest.fn(async () => {});

jest.mock("expo-audio", () => ({
  setAudioModeAsync: (mode) => mockSetMode(mode),
  createAudioPlayer: ({ uri }) => {
    const player = { bytes: mockFiles.get(uri) };
    for (const name of ["play", "pause", "remove", "release", "setPlaybackRate"]) player[name] = jest.fn();
    player.addListener = (_event, listener) => {
      player.emit = (status) => listener({ error: null, didJustFinish: false, currentTime: 0, ...status });
      return { remove: () => {} };
    };
    mockPlayers.push(player);
    return player;
  },
}));
jest.mock("./clip-files", () => ({
  readPack: (asset) => mockReadPack(asset),
  createClipFile: (bytes) => {
    const uri = `clip-${mockPlayers.length}`;
    mockFiles.set(uri, [...bytes]);
    return { uri, discard: () => mockFiles.delete(uri) };
  },
}));
jest.mock("@/db/audio-packs", () => ({
  AUDIO_PACKS: Object.fromEntries(
    ["a", "b", "c", "d", "e", "f", "flaky"].map((id) => [
      id,
      { asset: () => id, index: async () => ({ default: { one: [0, 2], two: [2, 3] } }) },
    ]),
  ),
}));

const settle = () => jest.advanceTimersByTimeAsync(0);

async function begin(...request) {
  const result = playClip(...request);
  await settle();
  return { result, player: mockPlayers.at(-1) };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayers.length = 0;
  mockReadPack.mockReset().mockResolvedValue(Uint8Array.of(1, 2, 3, 4, 5));
});
afterEach(stopAudio);

test("plays the clip's own bytes, in silent mode too, and frees everything at the end", async () => {
  const { result, player } = await begin("a", "two");
  expect(player.bytes).toEqual([3, 4, 5]);
  expect(player.play).toHaveBeenCalled();
  expect(mockSetMode).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  player.emit({ didJustFinish: true });
  expect(await result).toBe("ended");
  expect(player.release).toHaveBeenCalled();
  expect(mockFiles.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("a new clip interrupts the one that is playing", async () => {
  const first = await begin("a", "one");
  const second = await begin("a", "two", { slow: true });
  expect(await first.result).toBe("interrupted");
  expect(first.player.pause).toHaveBeenCalled();
  expect(second.player.setPlaybackRate).toHaveBeenCalledWith(0.7, "high");
});

test("a clip stopped while its pack loads never sounds", async () => {
  const result = playClip("a", "one");
  stopAudio();
  await settle();
  expect(await result).toBe("interrupted");
  expect(mockPlayers).toEqual([]);
});

test("a missing pack, a missing clip and a player error are unavailable", async () => {
  expect(await playClip("nowhere", "one")).toBe("unavailable");
  expect(await playClip("a", "three")).toBe("unavailable");
  const { result, player } = await begin("a", "one");
  player.emit({ error: "cannot decode" });
  expect(await result).toBe("unavailable");
});

test("a pack that failed to load is tried again", async () => {
  mockReadPack.mockRejectedValueOnce(new Error("offline"));
  expect(await playClip("flaky", "one")).toBe("unavailable");
  expect((await begin("flaky", "one")).player.bytes).toEqual([1, 2]);
});

test("a player that never starts is unavailable, and one that stops midway was interrupted", async () => {
  const silent = await begin("a", "one");
  await jest.advanceTimersByTimeAsync(3000);
  expect(await silent.result).toBe("unavailable");

  const { result, player } = await begin("a", "one");
  for (const currentTime of [2, 4, 6]) {
    await jest.advanceTimersByTimeAsync(2000);
    player.emit({ currentTime });
  }
  expect(player.release).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toBe("interrupted");
});

test("only the four latest packs stay in memory", async () => {
  for (const pack of ["b", "c", "d", "e", "b", "f", "b", "c"]) preloadPack(pack);
  await settle();
  expect(mockReadPack.mock.calls.flat()).toEqual(["b", "c", "d", "e", "f", "c"]);
});

import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import Captions from "lucide-react-native/icons/captions";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { useTranslate } from "@/hooks/use-translate";
import { stopAudio } from "@/lib/audio";
import type { Line, SubtitleTimes } from "@/schema/course";
import { Japanese } from "./japanese";

type Props = { url: string; times: SubtitleTimes; lines: Line[]; onError(): void };

export function SubtitledVideo({ url, times, lines, onError }: Props) {
  const t = useTranslate();
  const [subtitled, setSubtitled] = useState(true);
  const player = useVideoPlayer(url, (created) => {
    created.timeUpdateEventInterval = 0.2;
  });
  const elapsedMs = (useEvent(player, "timeUpdate")?.currentTime ?? 0) * 1000;
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onError());
  useEventListener(player, "playingChange", ({ isPlaying }) => isPlaying && stopAudio());
  // A line stays until the next begins, which leaves time to tap a word.
  const line = lines[Math.max(0, times.filter(({ startMs }) => startMs <= elapsedMs).length - 1)];

  return (
    <View className="gap-2">
      <View className="aspect-video overflow-hidden rounded-lg">
        <VideoView
          player={player}
          playsInline
          fullscreenOptions={{ enable: false }}
          style={{ width: "100%", height: "100%" }}
        />
      </View>
      <View className="min-h-16 flex-row items-center gap-2">
        <View className="flex-1" testID="subtitle" onTouchStart={() => player.pause()}>
          {subtitled && line && <Japanese text={line.tokens} readings="all" />}
        </View>
        <IconButton
          icon={subtitled ? Captions : CaptionsOff}
          fill="soft"
          label={t(subtitled ? "video.hideSubtitles" : "video.showSubtitles")}
          onPress={() => setSubtitled(!subtitled)}
        />
      </View>
    </View>
  );
}

import Snail from "lucide-react-native/icons/snail";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import { Caption } from "@/components/ui/text";
import type { Clip } from "@/engine/lesson/steps";
import { useClips } from "@/hooks/use-clips";
import { useTranslate } from "@/hooks/use-translate";
import type { Line } from "@/schema/course";

export const clipsOf = (lines: Line[], pack: string): Clip[] =>
  lines.flatMap(({ audio }) => (audio ? [{ pack, id: audio }] : []));

function useAutoplayed(clips: Clip[], autoplay: boolean | undefined) {
  const player = useClips();
  const start = useEffectEvent(() => autoplay && void player.play(clips));
  useEffect(() => void start(), []);
  return player;
}

export function AudioButton({ clip, autoplay }: { clip: Clip; autoplay?: boolean }) {
  const t = useTranslate();
  const { play, playing, unavailable } = useAutoplayed([clip], autoplay);
  return (
    <IconButton
      icon={Volume2}
      label={t(unavailable ? "audio.unavailable" : "audio.play")}
      fill="soft"
      tone={unavailable ? "wrong" : playing ? "accent" : "ink"}
      onPress={() => play([clip])}
    />
  );
}

/** For a question that is heard. */
export function ListenButtons({ clips, autoplay }: { clips: Clip[]; autoplay?: boolean }) {
  const t = useTranslate();
  const { play, playing, unavailable } = useAutoplayed(clips, autoplay);
  return (
    <View className="gap-1">
      <View className="flex-row gap-2">
        <Button
          icon={Volume2}
          label={t(playing ? "audio.playing" : "audio.play")}
          variant="listen"
          className="min-h-16 flex-1"
          onPress={() => play(clips)}
        />
        <Button icon={Snail} label={t("audio.slow")} variant="outline" onPress={() => play(clips, true)} />
      </View>
      {unavailable && (
        <Caption role="alert" tone="wrong">
          {t("audio.unavailable")}
        </Caption>
      )}
    </View>
  );
}

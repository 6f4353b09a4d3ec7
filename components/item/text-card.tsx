import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Pending } from "@/components/ui/states";
import { Surface } from "@/components/ui/surface";
import { Text } from "@/components/ui/text";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import type { Text as CourseText } from "@/schema/course";
import { useSession } from "@/stores/session";
import { useSync } from "@/stores/sync";
import { clipsOf, ListenButtons } from "./audio-buttons";
import { NewWords } from "./example";
import { Lines } from "./lines";
import { Prose } from "./prose";
import { SubtitledVideo } from "./subtitled-video";

type Props = { text: CourseText; pack: string };

export function TextCard({ text, pack }: Props) {
  const t = useTranslate();
  const isDialogue = text.type === "dialogue";
  const [transcript, setTranscript] = useState(!isDialogue);
  const [translated, setTranslated] = useState(false);
  return (
    <>
      <Prose text={text.title} size={20} bold />
      {isDialogue && <DialogueVideo text={text} />}
      {isDialogue && <ListenButtons clips={clipsOf(text.lines, pack)} />}
      {transcript ? (
        <>
          <Surface className="p-3">
            <Lines lines={text.lines} pack={pack} translated={translated} />
          </Surface>
          <Button
            variant="quiet"
            label={t(translated ? "text.hideTranslation" : "text.showTranslation")}
            onPress={() => setTranslated(!translated)}
          />
        </>
      ) : (
        <>
          <NewWords tokens={text.lines.flatMap((line) => line.tokens)} />
          <Button variant="outline" label={t("text.showTranscript")} onPress={() => setTranscript(true)} />
        </>
      )}
    </>
  );
}

function DialogueVideo({ text }: { text: CourseText }) {
  const t = useTranslate();
  const online = useSync((state) => state.online);
  const [broken, setBroken] = useState(false);
  const video = useLoaded(`${text.id} ${online}`, async () =>
    online ? useSession.getState().fetchVideo(text.id.replace("dialogue:", "")) : undefined,
  );
  if (online && !video.ready) return <Pending shape={[180]} />;
  if (video.value?.ok && !broken) {
    const { url, subtitles } = video.value.value;
    return <SubtitledVideo url={url} times={subtitles} lines={text.lines} onError={() => setBroken(true)} />;
  }

  function retry() {
    setBroken(false);
    video.retry();
  }
  return (
    <Surface fill="soft" className="items-center gap-1 p-4">
      <Text className="text-center">{t("video.offline")}</Text>
      {online && <Button variant="quiet" label={t("common.retry")} onPress={retry} />}
    </Surface>
  );
}

import { View } from "react-native";
import { Surface } from "@/components/ui/surface";
import { Caption } from "@/components/ui/text";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import type { Line } from "@/schema/course";
import { AudioButton } from "./audio-buttons";
import { NewWords } from "./example";
import { Japanese } from "./japanese";
import { Prose } from "./prose";
import { useReadingAids } from "./reading-aids";

type Props = { lines: Line[]; pack?: string; evidence?: number; translated?: boolean };

/** A passage as paragraphs, or a dialogue line by line. The evidence line is set apart and labelled. */
export function Lines({ lines, pack, evidence, translated }: Props) {
  const [t, localize, { glossary }] = [useTranslate(), useLocalize(), useReadingAids()];
  const blocks: { at: number; lines: Line[] }[] = [];
  lines.forEach((line, at) => {
    const standsAlone = translated || line.speaker || line.opensParagraph || at === evidence || at - 1 === evidence;
    const last = blocks.at(-1);
    if (last && !standsAlone) last.lines.push(line);
    else blocks.push({ at, lines: [line] });
  });

  return (
    <View className="gap-2">
      {blocks.map(({ at, lines: block }) => {
        const { speaker, audio, translation } = block[0] ?? {};
        const name = glossary[speaker ?? ""]?.meaning;
        const isEvidence = at === evidence;
        return (
          <Surface
            key={at}
            fill={isEvidence ? "good" : "none"}
            className={`flex-row items-center gap-2 ${isEvidence ? "p-2" : ""}`}
          >
            <View className="flex-1">
              {isEvidence && <Caption tone="good">{t("feedback.evidence")}</Caption>}
              {name && <Caption size={12}>{localize(name)}</Caption>}
              <Japanese text={block.flatMap((line) => line.tokens)} />
              {(translated || isEvidence) && translation && (
                <Prose text={translation} size={14} tone="faint" untagged={at > 0 && !isEvidence} />
              )}
            </View>
            {pack && audio && <AudioButton clip={{ pack, id: audio }} />}
          </Surface>
        );
      })}
      <NewWords tokens={lines.flatMap((line) => line.tokens)} />
    </View>
  );
}

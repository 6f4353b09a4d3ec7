import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useEffect } from "react";
import { AccessibilityInfo, ScrollView, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Surface } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import type { Verdict } from "@/engine/lesson/judge";
import type { Question } from "@/engine/lesson/steps";
import { difference } from "@/engine/marking";
import { readingOf, rubyOf } from "@/engine/ruby";
import { useTranslate } from "@/hooks/use-translate";
import { buzz } from "@/lib/haptics";
import { AudioButton } from "./audio-buttons";
import { Japanese } from "./japanese";
import { Wording } from "./prompt";
import { Prose } from "./prose";

type Props = { question: Question; verdict: Verdict; quiet?: boolean };

/** Says whether the answer was right and, for a miss, shows the difference, names the slip and says why. */
export function Feedback({ question, verdict, quiet }: Props) {
  const t = useTranslate();
  const { correct, slip, response } = verdict;
  const { glyph, meaning, sentence, clip, why } = question.reveal;
  const chosen =
    question.kind === "choice" && response.kind === "choice" && !correct ? question.options[response.index] : undefined;
  const evidence = question.prompt.lines?.[question.reveal.evidence ?? -1];
  const rightOption = question.kind === "choice" ? question.options[question.answer] : undefined;
  const tone = correct ? "good" : "wrong";
  const title = t(
    correct
      ? "feedback.right"
      : response.kind === "unsure"
        ? "feedback.answer"
        : slip
          ? `slip.${slip}`
          : "feedback.wrong",
  );
  const contrast = correct ? undefined : contrastOf(question, verdict);
  const reason = chosen?.why ?? (!correct || question.exercise === "spot-error" ? why : undefined);

  useEffect(() => {
    buzz(correct);
    AccessibilityInfo.announceForAccessibility(title);
  }, [correct, title]);

  return (
    <Surface fill={tone} className="shrink" testID="feedback" aria-live="polite">
      <ScrollView contentContainerClassName="gap-1.5 p-3">
        <View className="flex-row items-center gap-2">
          <Icon shape={correct ? CircleCheck : CircleX} tone={tone} size={22} />
          <Text bold size={18} tone={tone} className="flex-1">
            {title}
          </Text>
          {clip && <AudioButton clip={clip} autoplay={!quiet && !(correct && question.prompt.clip)} />}
        </View>
        {glyph && (
          <View className="flex-row flex-wrap items-end gap-x-3">
            <Japanese text={glyph} size={24} readings={question.itemId.startsWith("kana:") ? "none" : "all"} />
            {meaning && <Prose text={meaning} className="shrink" untagged />}
          </View>
        )}
        {sentence && <Japanese text={sentence.tokens} />}
        {sentence?.translation && !question.prompt.sentence?.translation && !question.prompt.meaning && (
          <Prose text={sentence.translation} size={14} tone="faint" untagged />
        )}
        {contrast && (
          <View className="flex-row flex-wrap gap-x-6">
            <Spelling label={t("feedback.yours")} text={contrast.given} other={contrast.wanted} />
            <Spelling label={t("feedback.wanted")} text={contrast.wanted} other={contrast.given} />
          </View>
        )}
        {chosen?.belongsTo && (
          <View className="flex-row flex-wrap items-end gap-x-2">
            <Caption>{t("feedback.youChose")}</Caption>
            <Japanese text={chosen.belongsTo.text} size={16} readings={question.hidesReading && "none"} />
            <Prose text={chosen.belongsTo.meaning} size={14} className="shrink" untagged />
          </View>
        )}
        {slip && !chosen?.why && <Text size={14}>{t(`slip.${slip}.why`)}</Text>}
        {reason && <Prose text={reason} size={14} />}
        {!correct && evidence && rightOption && (
          <>
            <Wording phrase={"tokens" in rightOption ? rightOption : rightOption.text} />
            <Caption>{t("feedback.evidence")}</Caption>
            <Japanese text={evidence.tokens} size={18} />
          </>
        )}
      </ScrollView>
    </Surface>
  );
}

/** The two spellings to set side by side, where the miss was one of spelling. */
function contrastOf(question: Question, { given, response }: Verdict) {
  if (question.kind === "typed" && given) return { given, wanted: question.accepted[0] ?? "" };
  if (question.kind !== "choice" || response.kind !== "choice" || !question.hidesReading) return undefined;
  const [chosen, right] = [question.options[response.index], question.options[question.answer]];
  if (!chosen?.slip || chosen.slip === "look-alike" || !("tokens" in chosen) || !right || !("tokens" in right))
    return undefined;
  return { given: readingOf(rubyOf(chosen.tokens)), wanted: readingOf(rubyOf(right.tokens)) };
}

function Spelling({ label, text, other }: { label: string; text: string; other: string }) {
  const { before, differing, after } = difference(text, other);
  return (
    <View className="shrink">
      <Caption size={12}>{label}</Caption>
      <Text size={22}>{[{ text: before }, { text: differing, marked: true }, { text: after }]}</Text>
    </View>
  );
}

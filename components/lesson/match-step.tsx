import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { View } from "react-native";
import { Japanese } from "@/components/item/japanese";
import { Prose } from "@/components/item/prose";
import { Icon } from "@/components/ui/icon";
import { Body } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/surface";
import { Heading } from "@/components/ui/text";
import type { MatchPair, MatchQuestion } from "@/engine/lesson/steps";
import { spellingOf } from "@/engine/ruby";
import { useClips } from "@/hooks/use-clips";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import { buzz } from "@/lib/haptics";
import type { StepProps } from "./step-props";

type Side = "text" | "meaning";
type Picked = Partial<Record<Side, MatchPair>>;

export function MatchStep({ question, answered, quiet, onRespond }: StepProps<MatchQuestion> & { quiet: boolean }) {
  const [t, localize, { play }] = [useTranslate(), useLocalize(), useClips()];
  const [picked, setPicked] = useState<Picked>({});
  const [matchedIds, setMatchedIds] = useState<string[]>([]);
  const [missedIds, setMissedIds] = useState<string[]>([]);
  const isMismatch = picked.text && picked.meaning;

  function pick(side: Side, pair: MatchPair) {
    const { text, meaning } = { ...(isMismatch ? {} : picked), [side]: pair } as Picked;
    setPicked(text === meaning ? {} : { text, meaning });
    if (!text || !meaning) return;
    if (text !== meaning) {
      buzz(false);
      return setMissedIds([...new Set([...missedIds, text.id])]);
    }
    if (text.clip && !quiet) void play([text.clip]);
    setMatchedIds([...matchedIds, text.id]);
    if (matchedIds.length + 1 === question.pairs.length) onRespond({ kind: "match", missedIds });
  }

  function tile(side: Side, pair: MatchPair) {
    const isMatched = !!answered || matchedIds.includes(pair.id);
    const fill = isMatched ? "good" : picked[side] !== pair ? "card" : isMismatch ? "wrong" : "selected";
    return (
      <Touchable
        testID={`match-${side}`}
        aria-label={side === "text" ? spellingOf(pair.text) : localize(pair.meaning)}
        aria-selected={fill === "selected"}
        fill={fill}
        disabled={isMatched}
        className="min-h-14 flex-1 flex-row items-center justify-center gap-1 rounded-md px-2 py-1"
        onPress={() => pick(side, pair)}
      >
        {side === "text" ? (
          <Japanese text={pair.text} readings={question.hidesReading && "none"} centred inert />
        ) : (
          <Prose text={pair.meaning} size={15} className="shrink text-center" untagged />
        )}
        {(fill === "good" || fill === "wrong") && <Icon shape={fill === "good" ? Check : X} tone={fill} size={16} />}
      </Touchable>
    );
  }

  return (
    <Body footer={answered}>
      <Heading size={16}>{t("ask.match")}</Heading>
      <View className="grow justify-end gap-2">
        {question.pairs.map((pair, row) => (
          <View key={pair.id} className="flex-row gap-3">
            {tile("text", pair)}
            {tile("meaning", question.pairs[question.meaningOrder[row] ?? row] ?? pair)}
          </View>
        ))}
      </View>
    </Body>
  );
}

import { useState } from "react";
import { View } from "react-native";
import { ExplanationCard } from "@/components/item/explanation-card";
import { Examples, ItemCard } from "@/components/item/item-card";
import { OwnNote } from "@/components/item/save-actions";
import { TextCard } from "@/components/item/text-card";
import { WritingPad } from "@/components/item/writing-pad";
import { Button } from "@/components/ui/button";
import { Body } from "@/components/ui/screen";
import { Heading } from "@/components/ui/text";
import type { Teaching } from "@/engine/lesson/steps";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import { CannotListen } from "./question-step";

type Props = { step: Teaching; quiet: boolean; onNext(): void; onCheck?(): void; onCannotListen(): void };

export function TeachingStep({ step, quiet, onNext, onCheck, onCannotListen }: Props) {
  const t = useTranslate();
  if (step.kind === "trace") return <TraceStep step={step} onNext={onNext} />;
  const footer = (
    <>
      {step.kind === "text" && step.text.type === "dialogue" && <CannotListen onPress={onCannotListen} />}
      <View className="flex-row flex-wrap gap-2">
        {onCheck && <Button variant="outline" label={t("lesson.knowThese")} className="grow px-2" onPress={onCheck} />}
        <Button label={t("common.continue")} className="grow px-2" onPress={onNext} />
      </View>
    </>
  );
  return (
    <Body footer={footer}>
      {step.kind === "explain" && <ExplanationCard explanation={step.explanation} />}
      {step.kind === "meet" && <ItemCard item={step.item} pack={step.pack} autoplay={!quiet} />}
      {step.kind === "examples" && <Examples sentences={step.sentences} pack={step.pack} autoplay={!quiet} />}
      {step.kind === "text" && <TextCard text={step.text} pack={step.pack} />}
      <OwnNote itemId={step.itemId} />
    </Body>
  );
}

function TraceStep({ step, onNext }: { step: Teaching & { kind: "trace" }; onNext(): void }) {
  const [t, localize] = [useTranslate(), useLocalize()];
  const [written, setWritten] = useState(false);
  // Tracing can be skipped, since not every hand or screen reader can draw.
  const footer = (
    <Button
      variant={written ? "primary" : "quiet"}
      label={t(written ? "common.continue" : "lesson.skip")}
      className="min-h-12"
      onPress={onNext}
    />
  );
  return (
    <Body footer={footer} scroll={false} className="pb-0">
      <Heading size={16}>{`${t("ask.trace")}: ${step.char} ${localize(step.meaning)}`}</Heading>
      <WritingPad strokes={step.strokes} guided onComplete={() => setWritten(true)} />
    </Body>
  );
}

import MountainSnow from "lucide-react-native/icons/mountain-snow";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { Glossed } from "@/components/item/glossed";
import { SaveActions } from "@/components/item/save-actions";
import { Button } from "@/components/ui/button";
import { ProgressHeader } from "@/components/ui/progress";
import { Body, Frame } from "@/components/ui/screen";
import { Tag } from "@/components/ui/section";
import { EmptyState, Pending } from "@/components/ui/states";
import { type LessonRun, offersCheck } from "@/engine/lesson/run";
import { isQuestion, type Step } from "@/engine/lesson/steps";
import { useTranslate } from "@/hooks/use-translate";
import { goHome } from "@/lib/navigation";
import { checkWhatIKnow, closeLesson, nextStep, openLesson, respond, stopListening, useLesson } from "@/stores/lesson";
import { LessonFinish } from "./lesson-finish";
import { QuestionStep } from "./question-step";
import { TeachingStep } from "./teaching-step";

export function LessonScreen() {
  const [t, state] = [useTranslate(), useLesson()];
  useEffect(() => {
    void openLesson();
    return closeLesson;
  }, []);

  if (state.status === "open") return <OpenLesson {...state} />;
  return (
    <Frame>
      <ProgressHeader share={0} counter="" onClose={goHome} />
      <Body>
        {state.status === "nothing" ? (
          <EmptyState icon={MountainSnow} title={t("lesson.nothing")}>
            <Button label={t("finish.mountain")} onPress={goHome} />
          </EmptyState>
        ) : (
          <Pending failed={state.status === "failed"} retry={openLesson} />
        )}
      </Body>
    </Frame>
  );
}

function OpenLesson({ run, surroundings, block }: ReturnType<typeof useLesson.getState> & { status: "open" }) {
  const step = run.steps[run.index];
  const { itemIds, planned } = run;
  // New words need no gloss in their own lesson, but new kana and kanji keep their readings until it ends.
  const knows = useMemo(
    () =>
      planned.kind === "lesson" && planned.skill === "vocab"
        ? (id: string) => itemIds.includes(id) || surroundings.knows(id)
        : surroundings.knows,
    [planned, itemIds, surroundings],
  );
  return (
    <Frame>
      <Glossed knows={knows} glossary={surroundings.material.glossary}>
        {step ? (
          <CurrentStep run={run} step={step} />
        ) : (
          block && <LessonFinish run={run} block={block} material={surroundings.material} />
        )}
      </Glossed>
    </Frame>
  );
}

function CurrentStep({ run, step }: { run: LessonRun; step: Step }) {
  const t = useTranslate();
  const key = `${run.id} ${run.phase} ${run.index} ${run.canListen}`;
  const tag =
    run.phase === "check" ? t("lesson.quickCheck") : isQuestion(step) && step.retry ? t("lesson.again") : undefined;
  const shared = { quiet: !run.canListen, onNext: nextStep, onCannotListen: stopListening };
  return (
    <>
      <ProgressHeader
        share={run.index / run.steps.length}
        counter={`${run.index + 1}/${run.steps.length}`}
        fill={run.planned.skill}
        onClose={goHome}
      >
        <SaveActions itemId={step.itemId} />
      </ProgressHeader>
      {tag && (
        <View className="px-4">
          <Tag label={tag} />
        </View>
      )}
      {isQuestion(step) ? (
        <QuestionStep key={key} question={step} verdict={run.verdict} onRespond={respond} {...shared} />
      ) : (
        <TeachingStep key={key} step={step} onCheck={offersCheck(run) ? checkWhatIKnow : undefined} {...shared} />
      )}
    </>
  );
}

import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Feedback } from "@/components/item/feedback";
import { ItemPage } from "@/components/item/item-page";
import { Options } from "@/components/item/options";
import { Prompt } from "@/components/item/prompt";
import { TextCard } from "@/components/item/text-card";
import { Button } from "@/components/ui/button";
import { Figures } from "@/components/ui/section";
import { judge } from "@/engine/lesson/judge";
import type { ChoiceQuestion } from "@/engine/lesson/steps";
import { textQuestion } from "@/engine/lesson/text-questions";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { findItem } from "@/stores/items";

type Quiz = { questions: ChoiceQuestion[]; at: number; answers: number[] };

export function PlayerScreen() {
  const itemId = `dialogue:${useLocalSearchParams<{ id: string }>().id}`;
  const t = useTranslate();
  const loaded = useLoaded(itemId, () => findItem(itemId));
  const { written: text, chapter } = loaded.value ?? {};
  const [quiz, setQuiz] = useState<Quiz>();
  const question = quiz?.questions[quiz.at];
  const chosen = quiz?.answers[quiz.at];
  const verdict = question && chosen !== undefined ? judge(question, { kind: "choice", index: chosen }) : undefined;

  function startQuiz() {
    const questions = text?.questions.flatMap(
      (each) => textQuestion(itemId, text.lines, each, Math.random, chapter?.id) ?? [],
    );
    setQuiz({ questions: questions ?? [], at: 0, answers: [] });
  }

  const footer = question
    ? verdict && (
        <>
          <Feedback question={question} verdict={verdict} />
          <Button label={t("common.continue")} onPress={() => setQuiz({ ...quiz, at: quiz.at + 1 })} />
        </>
      )
    : text && <Button label={t(quiz ? "listening.quizAgain" : "listening.quiz")} onPress={startQuiz} />;
  const right = quiz?.questions.filter(({ answer }, index) => answer === quiz.answers[index]).length;

  return (
    <ItemPage itemId={itemId} loaded={loaded} glossary={chapter?.glossary} footer={footer}>
      {question ? (
        <>
          <Prompt key={quiz.at} question={question} showsEvidence={verdict?.correct === false} />
          <Options
            question={question}
            chosen={chosen}
            onChoose={(index) => setQuiz({ ...quiz, answers: [...quiz.answers, index] })}
          />
        </>
      ) : (
        <>
          {quiz && <Figures figures={[{ label: t("finish.right"), value: `${right}/${quiz.questions.length}` }]} />}
          {text && chapter && <TextCard text={text} pack={chapter.id} />}
        </>
      )}
    </ItemPage>
  );
}

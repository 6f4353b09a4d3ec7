import { Button } from "@/components/ui/button";
import { Body } from "@/components/ui/screen";
import type { ChoiceQuestion } from "@/engine/lesson/steps";
import type { PlacementAnswer } from "@/engine/placement";
import { useTranslate } from "@/hooks/use-translate";
import type { Paper } from "@/stores/assessment";
import { Options } from "./options";
import { Prompt } from "./prompt";
import { ReadingAidsProvider } from "./reading-aids";

type Props = { paper: Paper; question: ChoiceQuestion; onAnswer(result: PlacementAnswer["result"]): void };

/** A question of the placement test or an exam: no feedback, and words cannot be tapped. */
export function TestQuestion({ paper, question, onAnswer }: Props) {
  const t = useTranslate();
  return (
    <ReadingAidsProvider knows={paper.knows} glossary={paper.glossary}>
      <Body footer={<Button variant="quiet" label={t("lesson.unsure")} onPress={() => onAnswer("unsure")} />}>
        <Prompt question={question} />
        <Options question={question} onChoose={(index) => onAnswer(index === question.answer ? "right" : "wrong")} />
      </Body>
    </ReadingAidsProvider>
  );
}

import { TestQuestion } from "@/components/item/test-question";
import { ProgressHeader } from "@/components/ui/progress";
import { Frame } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { BLOCK_SIZE, type ExamStage, withAnswer } from "@/engine/exam";
import { formatCountdown } from "@/lib/i18n/format";
import { goBack } from "@/lib/navigation";
import type { Exam } from "@/schema/records";
import { type Paper, saveExam } from "@/stores/assessment";

type Props = { exam: Exam; stage: ExamStage & { kind: "question" }; paper: Paper; now: number };

export function ExamBlock({ exam, stage: { skill, index, deadline }, paper, now }: Props) {
  const question = paper.questions[index];
  const secondsLeft = Math.ceil((deadline - now) / 1000);
  return (
    <Frame>
      <ProgressHeader share={index / BLOCK_SIZE} counter={`${index + 1}/${BLOCK_SIZE}`} fill={skill} onClose={goBack}>
        <Text role="timer" bold tone={secondsLeft <= 60 ? "wrong" : "ink"} className="min-w-14 pr-2 text-right">
          {formatCountdown(secondsLeft)}
        </Text>
      </ProgressHeader>
      {question && (
        <TestQuestion
          key={index}
          paper={paper}
          question={question}
          onAnswer={(result) => saveExam(withAnswer(exam, result === "right", Date.now()))}
        />
      )}
    </Frame>
  );
}

import { Options } from "@/components/item/options";
import { Prompt } from "@/components/item/prompt";
import { Body } from "@/components/ui/screen";
import type { ChoiceQuestion } from "@/engine/lesson/steps";
import type { StepProps } from "./step-props";

export function ChoiceStep({ question, verdict, answered, escapes, onRespond }: StepProps<ChoiceQuestion>) {
  const chosen = verdict && (verdict.response.kind === "choice" ? verdict.response.index : -1);
  return (
    <Body footer={answered ?? escapes}>
      <Prompt question={question} showsEvidence={verdict?.correct === false} />
      <Options question={question} chosen={chosen} onChoose={(index) => onRespond({ kind: "choice", index })} />
    </Body>
  );
}

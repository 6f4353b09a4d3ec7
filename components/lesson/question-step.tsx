import EarOff from "lucide-react-native/icons/ear-off";
import { View } from "react-native";
import { Feedback } from "@/components/item/feedback";
import { Button } from "@/components/ui/button";
import type { Response, Verdict } from "@/engine/lesson/judge";
import type { Question } from "@/engine/lesson/steps";
import { useTranslate } from "@/hooks/use-translate";
import { ChoiceStep } from "./choice-step";
import { MatchStep } from "./match-step";
import { OrderStep } from "./order-step";
import { TypedStep } from "./typed-step";

type Props = {
  question: Question;
  verdict?: Verdict;
  quiet: boolean;
  onRespond(response: Response): void;
  onNext(): void;
  onCannotListen?(): void;
};

export function CannotListen({ onPress }: { onPress(): void }) {
  const t = useTranslate();
  return <Button variant="quiet" icon={EarOff} label={t("lesson.cannotListen")} className="px-2" onPress={onPress} />;
}

export function QuestionStep({ question, verdict, quiet, onRespond, onNext, onCannotListen }: Props) {
  const t = useTranslate();
  const isHeard = question.prompt.clip || question.prompt.pack;
  const props = {
    verdict,
    onRespond,
    answered:
      verdict && !verdict.anotherTry ? (
        <>
          <Feedback question={question} verdict={verdict} quiet={quiet} />
          <Button label={t("common.continue")} onPress={onNext} />
        </>
      ) : undefined,
    escapes: (
      <View className="flex-row flex-wrap justify-around">
        {isHeard && onCannotListen && <CannotListen onPress={onCannotListen} />}
        <Button
          variant="quiet"
          label={t("lesson.unsure")}
          className="px-2"
          onPress={() => onRespond({ kind: "unsure" })}
        />
      </View>
    ),
  };
  switch (question.kind) {
    case "choice":
      return <ChoiceStep question={question} {...props} />;
    case "typed":
      return <TypedStep question={question} {...props} />;
    case "order":
      return <OrderStep question={question} {...props} />;
    case "match":
      return <MatchStep question={question} quiet={quiet} {...props} />;
  }
}

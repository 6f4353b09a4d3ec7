import { clsx } from "clsx";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/surface";
import type { ChoiceQuestion, Option } from "@/engine/lesson/steps";
import { rubyOf, spellingOf } from "@/engine/ruby";
import { useLocalize } from "@/hooks/use-translate";
import { NewWords } from "./example";
import { Japanese } from "./japanese";
import { Prose } from "./prose";

type Props = {
  question: ChoiceQuestion;
  /** Once set, the right option is marked. -1 is "I don't know". */
  chosen?: number;
  onChoose(index: number): void;
};

const SHORT = { japanese: 5, text: 12 };

export function Options({ question, chosen, onChoose }: Props) {
  const localize = useLocalize();
  const { options, answer, prompt } = question;
  const nameOf = (option: Option) => ("tokens" in option ? spellingOf(rubyOf(option.tokens)) : localize(option.text));
  const inPairs =
    options.length % 2 === 0 &&
    options.every((option) => nameOf(option).length <= SHORT["tokens" in option ? "japanese" : "text"]);
  const asked = prompt.ask && "tokens" in prompt.ask ? prompt.ask.tokens : [];
  const tokens = options.flatMap((option) => ("tokens" in option ? option.tokens : []));

  return (
    <View className="gap-2">
      <NewWords tokens={[...asked, ...tokens]} />
      <View className="flex-row flex-wrap gap-2">
        {options.map((option, index) => {
          const result =
            chosen === undefined ? undefined : index === answer ? "good" : index === chosen ? "wrong" : undefined;
          return (
            <Touchable
              key={nameOf(option)}
              testID="option"
              aria-label={nameOf(option)}
              fill={result ?? "card"}
              disabled={chosen !== undefined}
              className={clsx(
                "min-h-14 grow flex-row items-center gap-2 rounded-md px-3 py-1",
                inPairs ? "basis-2/5 justify-center" : "w-full justify-between",
              )}
              onPress={() => onChoose(index)}
            >
              {"tokens" in option ? (
                <Japanese
                  text={option.tokens}
                  size={inPairs ? 22 : 18}
                  readings={question.hidesReading && "none"}
                  inert
                />
              ) : (
                <Prose text={option.text} size={inPairs ? 18 : 16} className="shrink" untagged />
              )}
              {result && <Icon shape={result === "good" ? Check : X} tone={result} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

import { useState } from "react";
import { type TextInputChangeEvent, View } from "react-native";
import { Prompt } from "@/components/item/prompt";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Body } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { TypedQuestion } from "@/engine/lesson/steps";
import { TYPED_LIMIT } from "@/engine/marking";
import { kanaAsTyped } from "@/engine/typing";
import { useTranslate } from "@/hooks/use-translate";
import type { StepProps } from "./step-props";

export function TypedStep({ question, verdict, answered, escapes, onRespond }: StepProps<TypedQuestion>) {
  const t = useTranslate();
  const [text, setText] = useState("");
  const submit = () => text.trim() && onRespond({ kind: "typed", text });

  function change({ nativeEvent }: TextInputChangeEvent) {
    // Rewriting text that an input method is still composing would break the composition.
    const isComposing = "isComposing" in nativeEvent && nativeEvent.isComposing;
    setText(isComposing ? nativeEvent.text : kanaAsTyped(nativeEvent.text, question.accepted));
  }

  const entry = (
    <>
      {verdict?.anotherTry && (
        <Text size={14} role="alert">
          {t(`typed.${verdict.anotherTry}`)}
        </Text>
      )}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Field
            {...VERBATIM}
            label={t("typed.label")}
            hideLabel
            placeholder={t("typed.placeholder")}
            size={text ? 22 : 16}
            autoFocus
            autoComplete="off"
            maxLength={TYPED_LIMIT}
            returnKeyType="done"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={text}
            onChange={change}
            onSubmitEditing={submit}
          />
        </View>
        <Button label={t("lesson.check")} className="max-w-[45%] px-3" disabled={!text.trim()} onPress={submit} />
      </View>
      {escapes}
    </>
  );
  return (
    <Body footer={answered ?? entry}>
      <Prompt question={question} />
    </Body>
  );
}

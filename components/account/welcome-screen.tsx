import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Fuji } from "@/components/item/fuji";
import { LanguageChoices } from "@/components/item/preference-choices";
import { usePreloadedScreens } from "@/components/later";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Body, Frame } from "@/components/ui/screen";
import { Caption, Heading, Text } from "@/components/ui/text";
import { useRequest } from "@/hooks/use-request";
import { useLanguage, useTranslate } from "@/hooks/use-translate";
import type { CodeDelivery } from "@/schema/wire";
import { useSession } from "@/stores/session";
import { AppleButton } from "./apple-button";

/** Below this the picture would push the language choice off the screen. */
const ROOM_FOR_PICTURE = 720;

export function WelcomeScreen() {
  const [t, language, { height }] = [useTranslate(), useLanguage(), useWindowDimensions()];
  const { requestCode, verifyCode, signInWithApple, endedBy } = useSession();
  const { busy, failure, send, clear } = useRequest();
  const [email, setEmail] = useState("");
  const [code, setCode] = useState("");
  const [sent, setSent] = useState<CodeDelivery>();

  usePreloadedScreens();

  const error = failure && t(`error.${failure}`);
  const askForCode = () =>
    send(
      () => requestCode(email, language),
      (delivery) => {
        setSent(delivery);
        setCode("");
      },
    );
  const signIn = () => send(() => verifyCode(email, code));
  const editing = (set: (text: string) => void) => (text: string) => {
    set(text);
    clear();
  };
  function changeEmail() {
    setSent(undefined);
    clear();
  }

  const form = sent ? (
    <>
      <Field
        key="code"
        {...VERBATIM}
        label={t("welcome.code")}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={20}
        size={20}
        value={code}
        error={error}
        onChangeText={editing(setCode)}
        onSubmitEditing={signIn}
      />
      <Button
        label={t(failure ? "common.retry" : "welcome.signIn")}
        busy={busy}
        disabled={!code.trim()}
        onPress={signIn}
      />
    </>
  ) : (
    <>
      <Field
        key="email"
        {...VERBATIM}
        label={t("welcome.email")}
        inputMode="email"
        autoComplete="email"
        maxLength={320}
        value={email}
        error={error}
        onChangeText={editing(setEmail)}
        onSubmitEditing={askForCode}
      />
      <Button label={t(failure ? "common.retry" : "welcome.sendCode")} busy={busy} onPress={askForCode} />
      <AppleButton onPress={() => send(signInWithApple)} />
    </>
  );

  return (
    <Frame>
      <Body footer={form} className="justify-center pt-4">
        {height >= ROOM_FOR_PICTURE && <Fuji />}
        <View>
          <Heading size={36}>Fujimichi</Heading>
          {!sent && <Text tone="faint">{t("welcome.tagline")}</Text>}
        </View>
        {sent ? (
          <View>
            <Text role="status">
              {t(sent.delivery === "email" ? "welcome.sentByEmail" : "welcome.sentToTerminal", { email: email.trim() })}
            </Text>
            <View className="-ml-2 flex-row flex-wrap">
              <Button variant="quiet" label={t("welcome.resend")} className="px-2" onPress={askForCode} />
              <Button variant="quiet" label={t("welcome.otherEmail")} className="px-2" onPress={changeEmail} />
            </View>
          </View>
        ) : (
          <LanguageChoices />
        )}
        {endedBy && endedBy !== "cancelled" && !sent && <Caption role="alert">{t(`error.${endedBy}`)}</Caption>}
      </Body>
    </Frame>
  );
}

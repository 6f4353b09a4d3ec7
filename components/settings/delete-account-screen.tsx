import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useRequest } from "@/hooks/use-request";
import { useTranslate } from "@/hooks/use-translate";
import { useSession } from "@/stores/session";

export function DeleteAccountScreen() {
  const t = useTranslate();
  const { busy, failure, send } = useRequest();
  const [typed, setTyped] = useState("");
  const isConfirmed = typed.normalize("NFKC").trim().toUpperCase() === "DELETE";
  const footer = (
    <>
      <Field
        {...VERBATIM}
        autoCapitalize="characters"
        label={t("delete.confirm")}
        value={typed}
        error={failure && t(`error.${failure}`)}
        onChangeText={setTyped}
      />
      <Button
        variant="danger"
        label={t("delete.action")}
        busy={busy}
        disabled={!isConfirmed}
        onPress={() => send(useSession.getState().deleteAccount)}
      />
    </>
  );
  return (
    <Screen title={t("delete.title")} footer={footer}>
      <Text>{t("delete.detail")}</Text>
    </Screen>
  );
}

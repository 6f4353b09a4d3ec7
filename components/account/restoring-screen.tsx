import CloudDownload from "lucide-react-native/icons/cloud-download";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/ui/button";
import { Body, Frame } from "@/components/ui/screen";
import { EmptyState } from "@/components/ui/states";
import { useTranslate } from "@/hooks/use-translate";
import { useSession } from "@/stores/session";
import { useSync } from "@/stores/sync";

/** Shown between signing in and knowing whether this is a new learner or one coming back. */
export function RestoringScreen() {
  const [t, { state, failure, syncNow }] = [useTranslate(), useSync()];
  const problem = state === "failed" && failure && failure !== "cancelled" ? t(`error.${failure}`) : undefined;
  const footer = problem && (
    <>
      <Button label={t("common.retry")} onPress={syncNow} />
      <Button label={t("settings.signOut")} variant="outline" onPress={useSession.getState().signOut} />
    </>
  );
  return (
    <Frame>
      <Body footer={footer}>
        <EmptyState icon={CloudDownload} title={t("sync.restoring")} detail={problem}>
          {!problem && <ActivityIndicator />}
        </EmptyState>
      </Body>
    </Frame>
  );
}

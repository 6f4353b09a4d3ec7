import { openBrowserAsync } from "expo-web-browser";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Pending } from "@/components/ui/states";
import { Surface } from "@/components/ui/surface";
import { Caption, Heading, Text } from "@/components/ui/text";
import { loadCredits } from "@/db/course";
import { useLoaded } from "@/hooks/use-loaded";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import type { Credit } from "@/schema/course";

export function CreditsScreen() {
  const t = useTranslate();
  const credits = useLoaded("credits", loadCredits);
  return (
    <Screen title={t("credits.title")}>
      <Text size={14}>{t("credits.disclaimer")}</Text>
      <Text size={14}>{t("credits.course")}</Text>
      {credits.value?.map((credit) => <Source key={credit.name} credit={credit} />) ?? <Pending {...credits} />}
    </Screen>
  );
}

function Source({ credit: { name, use, url, date, licence, licenceText } }: { credit: Credit }) {
  const [t, localize] = [useTranslate(), useLocalize()];
  const [open, setOpen] = useState(false);
  return (
    <Surface className="gap-1 p-4 pb-1">
      <Heading size={16}>{name}</Heading>
      <Text size={14}>{localize(use)}</Text>
      <Caption>{`${licence} · ${date}`}</Caption>
      <View className="-ml-2 flex-row flex-wrap">
        <Button
          variant="quiet"
          className="px-2"
          label={t("credits.licence")}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
        <Button
          variant="quiet"
          className="px-2"
          icon={ExternalLink}
          label={t("credits.source")}
          onPress={() => openBrowserAsync(url)}
        />
      </View>
      {open && <Caption size={12}>{licenceText}</Caption>}
    </Surface>
  );
}

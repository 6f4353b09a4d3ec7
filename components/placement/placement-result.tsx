import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Body, Frame } from "@/components/ui/screen";
import { Group, Row } from "@/components/ui/section";
import { Pending } from "@/components/ui/states";
import { Surface } from "@/components/ui/surface";
import { Caption, Heading, Text } from "@/components/ui/text";
import { estimateStation, type PlacementAnswer } from "@/engine/placement";
import { heightOf, stationAt } from "@/engine/stations";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { goHome } from "@/lib/navigation";
import { STATIONS } from "@/schema/constants";
import { savePlacement } from "@/stores/assessment";
import { standingIn } from "@/stores/learner";
import { userDb } from "@/stores/user-data";

export function PlacementResult({ id, answers }: { id: string; answers: PlacementAnswer[] }) {
  const t = useTranslate();
  const [reached] = useState(() => heightOf(standingIn(userDb()).current));
  const [lowered, setLowered] = useState(false);
  const height = heightOf(estimateStation(answers)) - Number(lowered);
  const station = stationAt(height);
  const saved = useLoaded(station, () => savePlacement(id, answers.length, station));
  const skippedUnitIds = saved.value?.skippedUnitIds;

  const footer = (
    <>
      <Button label={t("finish.mountain")} onPress={goHome} />
      {!lowered && height > reached && (
        <Button label={t("placement.lower")} variant="outline" onPress={() => setLowered(true)} />
      )}
    </>
  );
  return (
    <Frame>
      <Body footer={skippedUnitIds && footer} className="justify-center pt-4">
        <View className="items-center gap-3">
          <Heading size={18}>{t(lowered ? "placement.start" : "placement.estimate")}</Heading>
          <Surface fill="kanji" className="rounded-2xl px-8 py-4">
            <Text size={36} bold tone="white" testID="estimate">
              {t(`station.${station}`)}
            </Text>
          </Surface>
        </View>
        {!skippedUnitIds ? (
          <Pending failed={saved.failed || saved.ready} retry={saved.retry} shape={[112]} />
        ) : height > 0 ? (
          <Group>
            {STATIONS.slice(0, height).map((below) => (
              <Row
                key={below}
                title={t(`station.${below}`)}
                value={t("mountain.skipped", {
                  count: skippedUnitIds.filter((unit) => unit.startsWith(below.toLowerCase())).length,
                })}
              />
            ))}
          </Group>
        ) : (
          reached === 0 && <Text className="text-center">{t("placement.nothingSkipped")}</Text>
        )}
        {height < reached && <Text>{t("placement.kept")}</Text>}
        <Caption>{t("credits.disclaimer")}</Caption>
      </Body>
    </Frame>
  );
}

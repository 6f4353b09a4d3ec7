import { router } from "expo-router";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ProgressBar } from "@/components/ui/progress";
import { Sheet } from "@/components/ui/sheet";
import { Caption, Text } from "@/components/ui/text";
import type { Learner } from "@/engine/plan";
import { completionOf, isSkipped, statusOf } from "@/engine/stations";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import type { StationId } from "@/schema/constants";

type Props = { station: StationId; learner: Learner; onClose(): void };

export function StationSheet({ station, learner: { course, history, standing }, onClose }: Props) {
  const [t, localize] = [useTranslate(), useLocalize()];
  const status = statusOf(station, standing);
  const outline = course.stations.find(({ id }) => id === station);
  const title = `${t(`station.${station}`)} · ${t(`status.${status}`)}`;
  if (!outline) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text>{t("mountain.locked")}</Text>
      </Sheet>
    );
  }

  const { units, unitsDone, examOpen } = completionOf(outline, history.doneLessons, standing);
  const skipped = isSkipped(station, standing);
  function sitExam() {
    onClose();
    router.push("/exam");
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>
        {skipped ? t("mountain.skipped", { count: units }) : t("mountain.units", { done: unitsDone, total: units })}
      </Text>
      {status === "open" &&
        (examOpen ? <Button label={t("exam.title")} onPress={sitExam} /> : <Caption>{t("exam.closed")}</Caption>)}
      {outline.chapters.map(({ id, title: name, goal, lessons }) => (
        <View key={id} className="gap-1">
          <Text bold>{localize(name)}</Text>
          <Caption>{localize(goal)}</Caption>
          {!skipped && (
            <ProgressBar
              label={localize(name)}
              share={lessons.filter((lesson) => history.doneLessons.has(lesson.id)).length / lessons.length}
            />
          )}
        </View>
      ))}
    </Sheet>
  );
}

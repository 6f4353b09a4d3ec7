import { FlashList } from "@shopify/flash-list";
import { Screen } from "@/components/ui/screen";
import { Row } from "@/components/ui/section";
import { Pending } from "@/components/ui/states";
import { Divider } from "@/components/ui/surface";
import { ranked } from "@/engine/collections";
import { heightOf } from "@/engine/stations";
import { useReachedCourse } from "@/hooks/use-reached-course";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";

export function DialogueListScreen() {
  const [t, localize, { course, ...loading }] = [useTranslate(), useLocalize(), useReachedCourse()];
  return (
    <Screen title={t("listening.title")} scroll={false} className="pb-0">
      {course ? (
        <FlashList
          data={ranked(course.bySkill.listening, (lesson) => heightOf(lesson.station))}
          keyExtractor={({ id }) => id}
          ItemSeparatorComponent={Divider}
          renderItem={({ item: { id, label, station, chapter } }) => (
            <Row
              title={typeof label === "string" ? label : localize(label)}
              detail={`${t(`station.${station}`)} · ${localize(chapter.title)}`}
              onPress={() => openItem(id)}
            />
          )}
        />
      ) : (
        <Pending {...loading} shape={[56, 56, 56, 56]} />
      )}
    </Screen>
  );
}

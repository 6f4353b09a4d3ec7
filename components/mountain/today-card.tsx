import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { View } from "react-native";
import { LessonLine, ReviewLine } from "@/components/item/plan-lines";
import { MinuteChoices } from "@/components/item/preference-choices";
import { Button } from "@/components/ui/button";
import { Figures } from "@/components/ui/section";
import { Sheet } from "@/components/ui/sheet";
import { Surface, Touchable } from "@/components/ui/surface";
import { Caption, Heading, Text } from "@/components/ui/text";
import { sum } from "@/engine/collections";
import { dueCards, reviewQuota } from "@/engine/review-queue";
import { startOfNextDay } from "@/engine/study-day";
import type { Today } from "@/hooks/use-today";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import { changeToday } from "@/stores/learner";
import { DEFAULT_PROFILE, useSettings } from "@/stores/settings";

export function TodayCard({ today }: { today: Today }) {
  const t = useTranslate();
  const [choosing, setChoosing] = useState(false);
  const { learner, plan, lessons } = today;
  const isDone = plan.complete && lessons.length === 0;

  function choose(minutes: number) {
    changeToday({ minutes });
    setChoosing(false);
  }

  return (
    <Surface className="gap-3 p-4 pt-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Heading size={18}>{t(isDone ? "plan.done" : "plan.title")}</Heading>
        <Button
          variant="quiet"
          icon={Clock}
          label={t("time.minutes", { count: learner.minutes })}
          aria-label={t("plan.howLong")}
          className="-mr-2 px-2"
          onPress={() => setChoosing(true)}
        />
      </View>
      {isDone && <DaySummary today={today} />}
      {plan.review.seconds > 0 && (
        <Touchable fill="none" onPress={() => router.push("/review")}>
          <ReviewLine review={plan.review} />
        </Touchable>
      )}
      {lessons.length > 0 && (
        <Touchable fill="none" className="gap-3" onPress={() => router.push("/lesson")}>
          {lessons.map((planned, index) => (
            <LessonLine key={index} planned={planned} course={learner.course} />
          ))}
        </Touchable>
      )}
      {!learner.canListen && (
        <Button variant="quiet" label={t("plan.canListen")} onPress={() => changeToday({ cannotListen: false })} />
      )}
      {choosing && (
        <Sheet title={t("plan.howLong")} onClose={() => setChoosing(false)}>
          <MinuteChoices label={t("plan.howLong")} value={learner.minutes} onChange={choose} />
          <Caption>{t("plan.howLongDetail")}</Caption>
        </Sheet>
      )}
    </Surface>
  );
}

function DaySummary({ today: { learner, plan, now } }: { today: Today }) {
  const [t, localize] = [useTranslate(), useLocalize()];
  const usualMinutes = useSettings((state) => (state.profile ?? DEFAULT_PROFILE).dailyMinutes);
  const blocks = learner.history.today;
  const learnt = blocks
    .flatMap(({ finished, subject }) => (finished && learner.course.lessons.get(subject ?? "")?.label) || [])
    .map((label) => (typeof label === "string" ? label : localize(label)))
    .reverse();
  const tomorrow = Math.min(reviewQuota(usualMinutes), dueCards(learner.cards, startOfNextDay(now)).length);
  return (
    <>
      <Figures
        figures={[
          { label: t("finish.minutes"), value: Math.round(plan.spentSeconds / 60) },
          { label: t("finish.xp"), value: sum(blocks.map((block) => block.xp)) },
          { label: t("finish.newCards"), value: sum(blocks.map((block) => (block.skill ? block.newCards : 0))) },
        ]}
      />
      {learnt.length > 0 && (
        <View>
          <Caption>{t("plan.learnt")}</Caption>
          <Text>{learnt.join("\n")}</Text>
        </View>
      )}
      <Caption>{t("plan.tomorrow", { count: tomorrow })}</Caption>
    </>
  );
}

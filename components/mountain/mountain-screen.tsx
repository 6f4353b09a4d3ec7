import { router } from "expo-router";
import Award from "lucide-react-native/icons/award";
import Bookmark from "lucide-react-native/icons/bookmark";
import Flame from "lucide-react-native/icons/flame";
import Footprints from "lucide-react-native/icons/footprints";
import Headphones from "lucide-react-native/icons/headphones";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { usePreloadedScreens } from "@/components/later";
import { Button, IconButton } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Body, Frame } from "@/components/ui/screen";
import { Group, Row } from "@/components/ui/section";
import { Pending } from "@/components/ui/states";
import { Caption, Heading } from "@/components/ui/text";
import { examPackOf } from "@/db/course";
import { chaptersAhead, completionOf } from "@/engine/stations";
import { type Today, useToday } from "@/hooks/use-today";
import { useTranslate } from "@/hooks/use-translate";
import { keepForOffline } from "@/lib/offline-app";
import type { StationId } from "@/schema/constants";
import { addFiveMinutes } from "@/stores/learner";
import { warmUp } from "@/stores/warm-up";
import { Climb } from "./climb";
import { CountTiles } from "./count-tiles";
import { StationSheet } from "./station-sheet";
import { SyncBar } from "./sync-bar";
import { TodayCard } from "./today-card";

export function MountainScreen() {
  const [t, { today, failed, retry }] = [useTranslate(), useToday()];
  const { standing, history } = today?.learner ?? {};
  return (
    <Frame>
      <View className="flex-row items-center pl-4 pr-2 pt-2">
        <View className="flex-1">
          <Heading size={22}>
            {standing
              ? t(
                  standing.summit
                    ? "mountain.summit"
                    : `mountain.at.${standing.current === "FOOT" ? "foot" : "station"}`,
                  { station: standing.current },
                )
              : "Fujimichi"}
          </Heading>
          <View className="flex-row items-center gap-1">
            <Icon shape={Footprints} size={14} tone="faint" />
            <Caption className="shrink">
              {history ? `${t("mountain.streak", { count: history.streak })} · ${history.xp} XP` : " "}
            </Caption>
          </View>
        </View>
        <IconButton icon={Settings} tone="faint" label={t("settings.title")} onPress={() => router.push("/settings")} />
      </View>
      {today ? (
        <Dashboard today={today} />
      ) : (
        <Body>
          <Pending failed={failed} retry={retry} shape={[82, 280, 200]} />
        </Body>
      )}
    </Frame>
  );
}

function Dashboard({ today }: { today: Today }) {
  const t = useTranslate();
  usePreloadedScreens();
  const [station, setStation] = useState<StationId>();
  const { learner, plan, lessons, isPaused } = today;
  const { course, history, standing } = learner;
  const current = course.stations.at(-1);
  const completion = current && completionOf(current, history.doneLessons, standing);

  useEffect(() => {
    const chapterIds = chaptersAhead(learner.course, learner.history.doneLessons, learner.standing);
    keepForOffline([...chapterIds, "contrasts", examPackOf(learner.standing.current)]);
    return warmUp(learner, plan);
  }, [learner, plan]);

  const next = plan.review.seconds > 0 && !isPaused ? "/review" : lessons.length > 0 && "/lesson";
  const footer = next ? (
    <Button
      label={t(isPaused || plan.spentSeconds > 0 ? "plan.continue" : "plan.start")}
      onPress={() => router.push(next)}
    />
  ) : (
    <Button variant="outline" label={t("plan.fiveMore")} onPress={() => addFiveMinutes(plan.spentSeconds)} />
  );

  return (
    <Body footer={footer}>
      <SyncBar />
      <CountTiles reviews={plan.review.dueIds.length + plan.review.refresherIds.length} lessons={lessons.length} />
      <Climb
        standing={standing}
        percent={completion?.percent ?? 0}
        share={completion?.lessonShare ?? 0}
        onStation={setStation}
      />
      <TodayCard today={today} />
      <Group>
        {completion?.examOpen && !standing.summit && (
          <Row icon={Award} title={t("exam.title")} detail={t("exam.open")} onPress={() => router.push("/exam")} />
        )}
        <Row icon={Search} title={t("kanji.title")} onPress={() => router.push("/kanji")} />
        <Row icon={Headphones} title={t("listening.title")} onPress={() => router.push("/listening")} />
        <Row icon={Flame} title={t("tricky.title")} onPress={() => router.push("/tricky")} />
        <Row icon={Bookmark} title={t("saved.title")} onPress={() => router.push("/saved")} />
      </Group>
      {station && <StationSheet station={station} learner={learner} onClose={() => setStation(undefined)} />}
    </Body>
  );
}

import { router } from "expo-router";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Body } from "@/components/ui/screen";
import { Figures, Section } from "@/components/ui/section";
import { type Fill, Surface } from "@/components/ui/surface";
import { Heading } from "@/components/ui/text";
import { useToday } from "@/hooks/use-today";
import { useTranslate } from "@/hooks/use-translate";
import { goHome } from "@/lib/navigation";
import { LessonLine, ReviewLine } from "./plan-lines";

type Props = {
  title: string;
  fill: Fill;
  figures: { label: string; value: string | number }[];
  /** The next block, where it is of this screen's own kind. */
  again: Partial<Record<"/review" | "/lesson", () => void>>;
  children?: ReactNode;
};

/** Ends a lesson or a review, and leads on to the next block of the day or back to the Mountain. */
export function Finish({ title, fill, figures, again, children }: Props) {
  const [t, { today }] = [useTranslate(), useToday()];
  const reviewIsNext = today && today.plan.review.seconds > 0;
  const lesson = today?.lessons[0];
  const next = reviewIsNext ? "/review" : lesson && "/lesson";
  const footer = (
    <>
      {next && <Button label={t("finish.next")} onPress={() => (again[next] ? again[next]() : router.replace(next))} />}
      <Button label={t("finish.mountain")} variant={next ? "outline" : "primary"} onPress={goHome} />
    </>
  );
  return (
    <Body footer={footer} className="justify-center">
      <View className="items-center gap-3 py-2" testID="finish">
        <Surface fill={fill} className="rounded-full p-5">
          <Icon shape={MountainSnow} tone="white" size={36} />
        </Surface>
        <Heading className="text-center">{title}</Heading>
      </View>
      <Figures figures={figures} />
      {children}
      {today && next && (
        <Section title={t("finish.upNext")}>
          <Surface className="p-3">
            {reviewIsNext ? (
              <ReviewLine review={today.plan.review} />
            ) : (
              lesson && <LessonLine planned={lesson} course={today.learner.course} />
            )}
          </Surface>
        </Section>
      )}
    </Body>
  );
}

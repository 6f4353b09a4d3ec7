import BookOpen from "lucide-react-native/icons/book-open";
import Headphones from "lucide-react-native/icons/headphones";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import PenTool from "lucide-react-native/icons/pen-tool";
import Puzzle from "lucide-react-native/icons/puzzle";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { View } from "react-native";
import { Icon, type IconShape } from "@/components/ui/icon";
import { Tag } from "@/components/ui/section";
import { Surface } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import type { CourseMap } from "@/engine/course-map";
import type { Plan } from "@/engine/plan";
import type { PlannedLesson } from "@/engine/plan-lessons";
import { useLocalize, useTranslate } from "@/hooks/use-translate";
import { formatMinutes } from "@/lib/i18n/format";
import type { Skill } from "@/schema/constants";

const SKILL_ICONS: Record<Skill, IconShape> = {
  vocab: MessageSquareText,
  kanji: PenTool,
  grammar: Puzzle,
  reading: BookOpen,
  listening: Headphones,
};

type LineProps = {
  skill?: Skill;
  title: string;
  subject?: string;
  detail: string;
  seconds: number;
  overPlan?: boolean;
};

function BlockLine({ skill, title, subject, detail, seconds, overPlan }: LineProps) {
  const t = useTranslate();
  return (
    <View className="flex-row items-center gap-3" testID="plan-line">
      <Surface fill={skill ?? "primary"} className="h-10 w-10 items-center justify-center">
        <Icon shape={skill ? SKILL_ICONS[skill] : RotateCcw} tone={skill ? "white" : "on-primary"} />
      </Surface>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text bold>{title}</Text>
          {subject ? (
            <Text size={14} numberOfLines={1} className="shrink">
              {subject}
            </Text>
          ) : null}
        </View>
        <Caption size={12}>{detail}</Caption>
        {overPlan && <Tag label={t("plan.over")} />}
      </View>
      <Caption>{formatMinutes(seconds, t)}</Caption>
    </View>
  );
}

export function ReviewLine({ review }: { review: Plan["review"] }) {
  const t = useTranslate();
  const detail = [
    review.dueIds.length > 0 && t("plan.dueCards", { count: review.dueIds.length }),
    review.refresherIds.length > 0 && t("plan.refreshers", { count: review.refresherIds.length }),
  ];
  return <BlockLine title={t("review.title")} detail={detail.filter(Boolean).join(" · ")} seconds={review.seconds} />;
}

export function LessonLine({ planned, course }: { planned: PlannedLesson; course: CourseMap }) {
  const [t, localize] = [useTranslate(), useLocalize()];
  const lesson = planned.kind === "lesson" ? course.lessons.get(planned.lessonId) : undefined;
  const label = typeof lesson?.label === "object" ? localize(lesson.label) : lesson?.label;
  return (
    <BlockLine
      {...planned}
      title={t(lesson?.items[0]?.startsWith("kana:") ? "skill.kana" : `skill.${planned.skill}`)}
      subject={label ?? t(planned.kind === "contrast" ? `slip.${planned.slip}` : "plan.practice")}
      detail={t(`reason.${planned.reason}`)}
    />
  );
}

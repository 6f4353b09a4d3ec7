import Award from "lucide-react-native/icons/award";
import CircleX from "lucide-react-native/icons/circle-x";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Surface } from "@/components/ui/surface";
import { Caption, Heading, Text } from "@/components/ui/text";
import { totalPercent, weakSkillsOf } from "@/engine/exam";
import { heightOf, stationAt } from "@/engine/stations";
import { useTranslate } from "@/hooks/use-translate";
import { formatWhen } from "@/lib/i18n/format";
import { goHome } from "@/lib/navigation";
import { SKILLS } from "@/schema/constants";
import type { Exam } from "@/schema/records";

export function ExamResult({ exam, now }: { exam: Exam; now: number }) {
  const t = useTranslate();
  const { passed, retakeAt, stationId, scores } = exam;
  if (passed === null) return null;
  const unlocked =
    stationId === "N1" ? t("exam.summit") : t("exam.unlocked", { station: stationAt(heightOf(stationId) + 1) });
  return (
    <Screen title={t("exam.title")} footer={<Button label={t("finish.mountain")} onPress={goHome} />}>
      <Surface fill={passed ? "good" : "wrong"} className="items-center gap-1 p-4">
        <Icon shape={passed ? Award : CircleX} size={32} tone={passed ? "good" : "wrong"} />
        <Heading className="text-center">{t(passed ? "exam.passed" : "exam.failed")}</Heading>
        <Text>{t("exam.total", { percent: totalPercent(exam) })}</Text>
        <Text className="text-center">
          {retakeAt ? t("exam.retake", { when: formatWhen(retakeAt, now, t) }) : unlocked}
        </Text>
      </Surface>
      {SKILLS.map((skill) => (
        <View key={skill} className="gap-1">
          <View className="flex-row justify-between">
            <Text>{t(`skill.${skill}`)}</Text>
            <Text bold>{`${scores[skill]}%`}</Text>
          </View>
          <ProgressBar share={(scores[skill] ?? 0) / 100} fill={skill} label={t(`skill.${skill}`)} />
        </View>
      ))}
      {!passed && (
        <Section title={t("exam.weak")}>
          <Text>
            {weakSkillsOf(exam)
              .map((skill) => t(`skill.${skill}`))
              .join(", ")}
          </Text>
          <Caption>{t("exam.weakDetail")}</Caption>
        </Section>
      )}
    </Screen>
  );
}

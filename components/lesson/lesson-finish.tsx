import { Chip, Chips } from "@/components/item/chips";
import { Finish } from "@/components/item/finish";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { ranked } from "@/engine/collections";
import type { Material } from "@/engine/lesson/context";
import type { LessonRun } from "@/engine/lesson/run";
import { useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";
import type { StudyBlock } from "@/schema/records";
import { openLesson } from "@/stores/lesson";

const MOST_TO_WATCH = 5;

export function LessonFinish({ run, block, material }: { run: LessonRun; block: StudyBlock; material: Material }) {
  const t = useTranslate();
  const missed = ranked(Object.entries(run.misses), ([, misses]) => misses)
    .flatMap(([id]) => material.items.get(id)?.item ?? [])
    .slice(0, MOST_TO_WATCH);
  const slips = run.slips.map(({ slip }) => slip);
  const [commonest] = ranked(slips, (slip) => slips.filter((each) => each === slip).length);
  const figures = [
    { label: t("finish.xp"), value: `+${block.xp}` },
    { label: t("finish.newCards"), value: block.newCards },
    ...(run.asked > 0 ? [{ label: t("finish.right"), value: `${run.right}/${run.asked}` }] : []),
  ];
  return (
    <Finish title={t("finish.lesson")} fill={run.planned.skill} figures={figures} again={{ "/lesson": openLesson }}>
      {run.knownIds.length > 0 && <Text size={14}>{t("finish.known", { count: run.knownIds.length })}</Text>}
      {(missed.length > 0 || commonest) && (
        <Section title={t("finish.watch")}>
          <Chips>
            {missed.map(({ id, text, meaning }) => (
              <Chip key={id} text={text} meaning={meaning} onPress={() => openItem(id)} />
            ))}
          </Chips>
          {commonest && <Text size={14}>{t(`slip.${commonest}.why`)}</Text>}
        </Section>
      )}
    </Finish>
  );
}

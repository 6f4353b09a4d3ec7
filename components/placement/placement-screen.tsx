import { createId } from "@paralleldrive/cuid2";
import Compass from "lucide-react-native/icons/compass";
import { useState } from "react";
import { TestQuestion } from "@/components/item/test-question";
import { Button } from "@/components/ui/button";
import { ProgressHeader } from "@/components/ui/progress";
import { Body, Frame, Screen } from "@/components/ui/screen";
import { ConfirmSheet } from "@/components/ui/sheet";
import { EmptyState, Pending } from "@/components/ui/states";
import {
  afterPlacementAnswer,
  MOST_PLACEMENT_ITEMS,
  nextPlacementItem,
  PLACEMENT_START,
  type PlacementRun,
  placementRetakeAt,
} from "@/engine/placement";
import { useLoaded } from "@/hooks/use-loaded";
import { useTranslate } from "@/hooks/use-translate";
import { formatWhen } from "@/lib/i18n/format";
import { goBack, goHome } from "@/lib/navigation";
import { drawPlacementPaper } from "@/stores/assessment";
import { userDb } from "@/stores/user-data";
import { PlacementResult } from "./placement-result";

export function PlacementScreen() {
  const t = useTranslate();
  const [id] = useState(() => createId());
  const [retakeAt] = useState(() => placementRetakeAt(userDb().all("placements").values(), Date.now()));
  const [run, setRun] = useState<PlacementRun>();
  if (run)
    return run.over ? (
      <PlacementResult id={id} answers={run.answers} />
    ) : (
      <PlacementQuestion id={id} run={run} onChange={setRun} />
    );

  const detail = retakeAt ? t("placement.retake", { when: formatWhen(retakeAt, Date.now(), t) }) : t("placement.intro");
  return (
    <Screen
      title={t("placement.title")}
      onBack={goBack}
      footer={!retakeAt && <Button label={t("common.start")} onPress={() => setRun(PLACEMENT_START)} />}
    >
      <EmptyState icon={Compass} title={t("placement.heading")} detail={detail} />
    </Screen>
  );
}

function PlacementQuestion({
  id,
  run,
  onChange,
}: {
  id: string;
  run: PlacementRun;
  onChange(run: PlacementRun): void;
}) {
  const t = useTranslate();
  const [quitting, setQuitting] = useState(false);
  const count = run.answers.length;
  const { station, skill, index } = nextPlacementItem(run);
  const paper = useLoaded(`${count}`, () => drawPlacementPaper(station, skill, id));
  const question = paper.value?.questions[index];
  return (
    <Frame>
      <ProgressHeader
        share={count / MOST_PLACEMENT_ITEMS}
        counter={t("placement.counter", { number: count + 1, most: MOST_PLACEMENT_ITEMS })}
        closeLabel={t("placement.quit")}
        onClose={() => setQuitting(true)}
      />
      {paper.value && question ? (
        <TestQuestion
          key={count}
          paper={paper.value}
          question={question}
          onAnswer={(result) => onChange(afterPlacementAnswer(run, result))}
        />
      ) : (
        <Body>
          <Pending failed={paper.failed || paper.ready} retry={paper.retry} />
        </Body>
      )}
      {quitting && (
        <ConfirmSheet
          title={t("placement.quit")}
          detail={t("placement.quitDetail")}
          action={t("placement.quit")}
          onConfirm={goHome}
          onClose={() => setQuitting(false)}
        />
      )}
    </Frame>
  );
}

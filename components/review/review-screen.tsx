import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect } from "react";
import { Finish } from "@/components/item/finish";
import { Glossed } from "@/components/item/glossed";
import { SaveActions } from "@/components/item/save-actions";
import { Button, IconButton } from "@/components/ui/button";
import { ProgressHeader } from "@/components/ui/progress";
import { Body, Frame } from "@/components/ui/screen";
import { EmptyState, Pending } from "@/components/ui/states";
import { dueCards, nextReviewAt } from "@/engine/review-queue";
import type { ReviewRun } from "@/engine/review-run";
import { useKnows } from "@/hooks/use-reached-course";
import { useTranslate } from "@/hooks/use-translate";
import { formatWhen } from "@/lib/i18n/format";
import { goBack, goHome } from "@/lib/navigation";
import { cardIn } from "@/stores/cards";
import { todayIn } from "@/stores/learner";
import { closeReview, gradeCurrent, openReview, undoGrade, useReview } from "@/stores/review";
import { useSession } from "@/stores/session";
import { ReviewCard } from "./review-card";

export const ReviewScreen = () => <Sitting kind="review" />;

export const TrickyReviewScreen = () => <Sitting kind="tricky" />;

function Sitting({ kind }: { kind: ReviewRun["kind"] }) {
  const [t, knows, { run, failed, found, undo }] = [useTranslate(), useKnows(), useReview()];
  const db = useSession((state) => state.db);
  useEffect(() => {
    void openReview(kind);
    return closeReview;
  }, [kind]);
  if (!db) return null;

  const now = Date.now();
  const left = run?.queue.length ?? 0;
  const { item, chapter } = found[run?.queue[0] ?? ""] ?? {};

  function body() {
    if (item && chapter && db) {
      return (
        <Glossed knows={knows} glossary={chapter.glossary}>
          <ReviewCard
            key={`${item.id} ${run?.asked}`}
            item={item}
            pack={chapter.id}
            card={cardIn(db, item.id, now)}
            quiet={todayIn(db, now).cannotListen}
            onGrade={gradeCurrent}
          />
        </Glossed>
      );
    }
    if (!run || left > 0 || failed || !db) {
      return (
        <Body>
          <Pending failed={failed} retry={() => openReview(kind)} shape={[320]} />
        </Body>
      );
    }
    if (run.asked > 0) {
      const figures = [
        { label: t("finish.xp"), value: `+${run.asked}` },
        { label: t("finish.remembered"), value: `${run.right}/${run.asked}` },
      ];
      return (
        <Finish
          title={t("finish.review")}
          fill="kanji"
          figures={figures}
          again={kind === "review" ? { "/review": () => openReview(kind) } : {}}
        />
      );
    }
    const next = nextReviewAt(db.all("cards"), now);
    const nothingDue = next ? t("review.nothingDue", { when: formatWhen(next, now, t) }) : t("review.noCards");
    return (
      <Body>
        <EmptyState
          icon={CircleCheck}
          title={
            kind === "tricky"
              ? t("tricky.empty")
              : dueCards(db.all("cards"), now).length > 0
                ? t("review.quotaMet")
                : nothingDue
          }
        >
          <Button label={t("finish.mountain")} onPress={goHome} />
        </EmptyState>
      </Body>
    );
  }

  return (
    <Frame>
      <ProgressHeader
        share={run?.asked ? run.asked / (run.asked + left) : 0}
        counter={left > 0 ? t("review.left", { count: left }) : ""}
        fill="kanji"
        onClose={goBack}
      >
        {undo && <IconButton icon={Undo2} label={t("review.undo")} onPress={undoGrade} />}
        {item && <SaveActions itemId={item.id} />}
      </ProgressHeader>
      {body()}
    </Frame>
  );
}

import Award from "lucide-react-native/icons/award";
import Timer from "lucide-react-native/icons/timer";
import { useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { EmptyState, Pending } from "@/components/ui/states";
import { BLOCK_MINUTES, BLOCK_SIZE, beginBlock, latestExam, mustWait, stageOf } from "@/engine/exam";
import { summarise } from "@/engine/history";
import { completionOf } from "@/engine/stations";
import { studyDayOf } from "@/engine/study-day";
import { useLoaded } from "@/hooks/use-loaded";
import { useNow } from "@/hooks/use-now";
import { useReachedCourse } from "@/hooks/use-reached-course";
import { useStored } from "@/hooks/use-stored";
import { useTranslate } from "@/hooks/use-translate";
import { SKILLS, type Skill, type StationId } from "@/schema/constants";
import type { Exam } from "@/schema/records";
import { drawExamBlock, saveExam, startExam } from "@/stores/assessment";
import { standingIn } from "@/stores/learner";
import { userDb } from "@/stores/user-data";
import { ExamBlock } from "./exam-block";
import { ExamResult } from "./exam-result";

export function ExamScreen() {
  const now = useNow(1000);
  // A pass moves the learner up, and this screen must stay on the station that they passed.
  const [station] = useState(() => standingIn(userDb()).current);
  const exam = useStored(["exams"], (db) => latestExam(db.all("exams").values(), station));
  const stage = exam && stageOf(exam, now);
  const ranOut = exam?.finishedAt === null && stage?.kind === "over";
  useEffect(() => {
    if (ranOut) saveExam(exam);
  }, [ranOut, exam]);

  if (exam && stage && stage.kind !== "over") return <Sitting exam={exam} skill={stage.skill} now={now} />;
  if (exam && (exam.passed !== false || mustWait(exam, now))) return <ExamResult exam={exam} now={now} />;
  return <ExamIntro station={station} />;
}

function ExamIntro({ station }: { station: StationId }) {
  const [t, { course, ...loading }] = [useTranslate(), useReachedCourse()];
  const outline = course?.stations.find(({ id }) => id === station);
  const isOpen = useStored(
    ["studyBlocks"],
    (db) =>
      outline &&
      completionOf(
        outline,
        summarise(db.all("studyBlocks").values(), studyDayOf(Date.now())).doneLessons,
        standingIn(db),
      ).examOpen,
    [outline],
  );
  return (
    <Screen
      title={t("exam.title")}
      footer={isOpen && <Button label={t("common.start")} onPress={() => startExam(station)} />}
    >
      {outline ? (
        <EmptyState icon={Award} title={t(`station.${station}`)} detail={t(isOpen ? "exam.intro" : "exam.closed")} />
      ) : (
        <Pending {...loading} />
      )}
    </Screen>
  );
}

/** The block's paper loads during the pause, so loading never costs exam time. */
function Sitting({ exam, skill, now }: { exam: Exam; skill: Skill; now: number }) {
  const t = useTranslate();
  const paper = useLoaded(`${exam.id} ${skill}`, () => drawExamBlock(exam.stationId, skill, exam.seed));
  const stage = stageOf(exam, now);
  if (stage.kind === "question" && paper.value)
    return <ExamBlock exam={exam} stage={stage} paper={paper.value} now={now} />;

  const heading = t("exam.block", { number: SKILLS.indexOf(skill) + 1, skill: t(`skill.${skill}`) });
  const footer = paper.ready && (
    <Button label={t("exam.startBlock")} onPress={() => saveExam(beginBlock(exam, Date.now()))} />
  );
  return (
    <Screen title={t("exam.title")} footer={footer}>
      {paper.ready ? (
        <EmptyState
          icon={Timer}
          title={heading}
          detail={t("exam.blockDetail", { questions: BLOCK_SIZE, minutes: BLOCK_MINUTES[skill] })}
        />
      ) : (
        <Pending {...paper} />
      )}
    </Screen>
  );
}

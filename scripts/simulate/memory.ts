import { type FSRSState, fsrs, Rating } from "ts-fsrs";
import { DAY_MS } from "@/engine/study-day";
import type { Grade } from "@/schema/constants";

const model = fsrs({ enable_short_term: true });
const RATINGS = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good, easy: Rating.Easy } as const;
/** An item known before the course began. */
const OLD_KNOWLEDGE: FSRSState = { stability: 365, difficulty: 3 };

/** What a simulated learner really remembers, by FSRS with its default parameters. The engine never sees it. */
export class Memory {
  private readonly traces = new Map<string, FSRSState & { at: number }>();

  /** `fade` scales time: at 1.25, a day costs this learner what 1.25 days cost an average one. */
  constructor(
    private readonly fade: number,
    private readonly knewAlready: (id: string) => boolean,
  ) {}

  private traceOf(id: string, now: number) {
    return this.traces.get(id) ?? (this.knewAlready(id) ? { ...OLD_KNOWLEDGE, at: now - 10 * DAY_MS } : undefined);
  }

  recall(id: string, now: number): number {
    const trace = this.traceOf(id, now);
    return trace ? model.forgetting_curve(((now - trace.at) / DAY_MS) * this.fade, trace.stability) : 0;
  }

  study(id: string, grade: Grade, now: number): void {
    const trace = this.traceOf(id, now);
    const days = trace ? Math.round((now - trace.at) / DAY_MS) * this.fade : 0;
    this.traces.set(id, { ...model.next_state(trace ?? null, days, RATINGS[grade]), at: now });
  }

  retained(now: number, threshold: number): number {
    return [...this.traces.keys()].filter((id) => this.recall(id, now) >= threshold).length;
  }
}

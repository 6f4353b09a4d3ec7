import type { KanjiPart } from "@/schema/course";
import { partsFile } from "@/schema/course-source";
import { unique } from "../collections";
import { joyoKanji } from "../reference/kanji";
import type { Field } from "./field";
import { readTranslation, splitTranslation } from "./translation";

/** The parts of each kanji, and the one name that each part has across the course. */
export class Parts {
  private readonly names: Map<string, Field>;
  private readonly splits: Map<string, Field>;

  constructor(readonly file: Field) {
    this.names = new Map(file.get("names").entries);
    this.splits = new Map(file.get("splits").entries);
  }

  private shapesOf(char: string): string[] {
    return unique(this.splits.get(char)?.words ?? joyoKanji().get(char)?.parts ?? []);
  }

  nameOf(part: string): KanjiPart["name"] | undefined {
    const name = this.names.get(part);
    return name && splitTranslation(name.text);
  }

  of(char: string): KanjiPart[] {
    return this.shapesOf(char).flatMap((part) => {
      const name = this.nameOf(part);
      return name ? [{ part, name }] : [];
    });
  }

  /** Returns how many names there are. */
  check(): number {
    this.file.expect(partsFile);
    for (const name of this.names.values()) readTranslation(name, "all");
    for (const [char, split] of this.splits) {
      if (!joyoKanji().has(char)) split.report(`${char} is not jōyō`);
      if (split.words.includes(char)) split.report(`${char} is listed as a part of itself`);
    }
    for (const char of joyoKanji().keys()) {
      const unnamed = this.shapesOf(char).filter((part) => !this.names.has(part));
      const field = this.splits.get(char) ?? this.file.get("names");
      if (unnamed.length > 0) field.report(`${char} has a part with no name: ${unnamed.join(" ")}`);
    }
    return this.names.size;
  }
}

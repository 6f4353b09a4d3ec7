import { readFileSync } from "node:fs";
import { join } from "node:path";
import type { Credit } from "@/schema/course";
import { readTranslation } from "../content/translation";
import { ROOT } from "../paths";
import type { Course } from "./course";

export const readCredits = (course: Course): Credit[] =>
  course.file("credits").entries.map(([name, field]) => ({
    name,
    use: readTranslation(field.get("use"), "all"),
    url: field.get("url").text,
    date: field.get("date").text,
    licence: field.get("licence").text,
    licenceText: field
      .get("texts")
      .words.map((path) => readFileSync(join(ROOT, path), "utf8").trim())
      .join("\n\n"),
  }));

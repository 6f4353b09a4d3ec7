import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";
import { isMap, isScalar, isSeq, LineCounter, parseDocument, type YAMLError } from "yaml";
import { readJson, writeFile } from "../files";
import { CACHE, ROOT } from "../paths";
import { Field, type YamlNode } from "./field";

type Parsed = { root: YamlNode; errors: { line: number; message: string }[] };

const QUOTE_IT = 'a value contains ": " or starts with a special character; reword it or quote the whole value';
const ADVICE: Partial<Record<YAMLError["code"], string>> = {
  BLOCK_AS_IMPLICIT_KEY: QUOTE_IT,
  BAD_SCALAR_START: QUOTE_IT,
  UNEXPECTED_TOKEN: `${QUOTE_IT} (inside { }, so must a value with [ or a comma)`,
  DUPLICATE_KEY: "this key appears twice",
};

function parse(source: string): Parsed {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { schema: "failsafe", lineCounter, prettyErrors: false });
  const lineAt = (offset: number) => lineCounter.linePos(offset).line;
  const lineOf = (node: unknown, otherwise: number) =>
    (isScalar(node) || isMap(node) || isSeq(node)) && node.range ? lineAt(node.range[0]) : otherwise;

  function convert(node: unknown, line: number): YamlNode {
    if (isSeq(node)) return { line, items: node.items.map((item) => convert(item, lineOf(item, line))) };
    if (!isMap(node)) return { line, text: isScalar(node) ? String(node.value ?? "").trim() : "" };
    return { line, entries: node.items.map(({ key, value }) => [String(key), convert(value, lineOf(key, line))]) };
  }

  // One slip often raises several errors on its line.
  const errors = new Map(document.errors.reverse().map((error) => [lineAt(error.pos[0]), error]));
  return {
    root: convert(document.contents, 1),
    errors: [...errors].map(([line, error]) => ({ line, message: `YAML: ${ADVICE[error.code] ?? error.message}` })),
  };
}

const digest = (text: string) => createHash("sha1").update(text).digest("hex");

/** Checking one chapter reads all the others, and parsing them every time would take most of a minute. */
function parseCached(file: string, source: string): Parsed {
  const path = join(CACHE, "yaml", `${digest(file)}.json`);
  const version = digest(source);
  const cached = existsSync(path) ? readJson<Parsed & { version: string }>(path) : undefined;
  if (cached?.version === version) return cached;
  const parsed = parse(source);
  writeFile(path, JSON.stringify({ version, ...parsed }));
  return parsed;
}

/** A file that does not exist gives a field that does not exist. */
export function readYaml(path: string): Field {
  const file = relative(ROOT, path);
  if (!existsSync(path)) return new Field(file, { line: 1 }, []);
  const source = readFileSync(path, "utf8");
  const { root, errors } = file.startsWith("..") ? parse(source) : parseCached(file, source);
  return new Field(
    file,
    root,
    errors.map((error) => ({ file, ...error })),
  );
}

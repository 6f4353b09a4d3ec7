import type { z } from "zod";

export type Problem = { file: string; line: number; message: string };

export type YamlNode = { line: number; text?: string; items?: YamlNode[]; entries?: [string, YamlNode][] };

/**
 * A place in a source file. Reading one that is absent or has the wrong shape gives an empty value, so that a
 * check carries on and finds every problem; `expect` is what reports the shape.
 */
export class Field {
  constructor(
    readonly file: string,
    private readonly node: YamlNode,
    readonly problems: Problem[],
  ) {}

  get line(): number {
    return this.node.line;
  }

  get place(): string {
    return `${this.file}:${this.line}`;
  }

  get exists(): boolean {
    return (this.node.text ?? this.node.items ?? this.node.entries) !== undefined;
  }

  get text(): string {
    return this.node.text ?? "";
  }

  get words(): string[] {
    return this.text.split(/\s+/).filter(Boolean);
  }

  get items(): Field[] {
    return (this.node.items ?? []).map((node) => this.child(node));
  }

  get entries(): [string, Field][] {
    return (this.node.entries ?? []).map(([key, node]) => [key, this.child(node)]);
  }

  get(key: string | number): Field {
    const node = typeof key === "number" ? this.node.items?.[key] : this.node.entries?.find(([k]) => k === key)?.[1];
    return this.child(node ?? { line: this.line });
  }

  report(message: string): void {
    this.problems.push({ file: this.file, line: this.line, message });
  }

  expect(schema: z.ZodType): void {
    for (const issue of schema.safeParse(toValue(this.node)).error?.issues ?? []) {
      const path = issue.path.filter((key) => typeof key !== "symbol");
      const field = path.reduce<Field>((parent, key) => parent.get(key), this);
      const name = [...path].reverse().find((key) => typeof key === "string") ?? "the file";
      if (issue.code === "unrecognized_keys") for (const key of issue.keys) field.get(key).report(`unknown key ${key}`);
      else if (!field.exists) field.report(`${name} is missing`);
      else if (issue.code === "invalid_type") field.report(`${name}: ${SHAPES[issue.expected] ?? SHAPES.object}`);
      else field.report(`${name}: ${issue.message}`);
    }
  }

  private child(node: YamlNode): Field {
    return new Field(this.file, node, this.problems);
  }
}

const SHAPES: Record<string, string> = {
  string: 'expected text; quote it if it contains ": " or starts with [',
  array: "expected a list",
  object: 'expected "key: value"',
};

function toValue({ text, items, entries }: YamlNode): unknown {
  return text ?? items?.map(toValue) ?? (entries && Object.fromEntries(entries.map(([k, node]) => [k, toValue(node)])));
}

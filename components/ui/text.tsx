import { cva, type VariantProps } from "class-variance-authority";
import { clsx } from "clsx";
import { Text as NativeText, type TextProps } from "react-native";
import { fontFamily, lineHeightOf, scriptOf, scriptRuns } from "@/lib/fonts";

export const toneClasses = cva("", {
  variants: {
    tone: {
      ink: "text-ink dark:text-ink-dark",
      faint: "text-faint dark:text-faint-dark",
      "on-primary": "text-on-primary dark:text-on-primary-dark",
      accent: "text-accent dark:text-accent-dark",
      good: "text-good dark:text-good-dark",
      wrong: "text-wrong dark:text-wrong-dark",
      white: "text-white",
    },
  },
  defaultVariants: { tone: "ink" },
});

export type Tone = NonNullable<VariantProps<typeof toneClasses>["tone"]>;

/** A marked span is highlighted, like a story's keywords. */
export type Span = { text: string; marked?: boolean };

export type TextStyleProps = { size?: number; tone?: Tone; bold?: boolean; className?: string };

type Props = Omit<TextProps, "children"> & TextStyleProps & { children: string | number | Span[] };

/** All text goes through here, so that each script gets its bundled font and enough line height. */
export function Text({ children, size = 16, tone, bold, className, ...props }: Props) {
  const spans = Array.isArray(children) ? children : [{ text: String(children) }];
  const runs = spans.flatMap(({ text, marked }) => scriptRuns(text).map((run) => ({ text: run, marked })));
  const script = scriptOf(runs.map((run) => run.text).join(""));
  const style = { fontSize: size, lineHeight: lineHeightOf(script, size), fontFamily: fontFamily(script, bold) };
  return (
    <NativeText className={clsx(toneClasses({ tone }), className)} style={style} {...props}>
      {runs.map(({ text, marked }, index) =>
        scriptOf(text) === script && !marked ? (
          text
        ) : (
          <NativeText
            key={index}
            className={marked ? "rounded bg-mark dark:bg-mark-dark" : undefined}
            style={{ fontFamily: fontFamily(scriptOf(text), bold || marked) }}
          >
            {text}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}

export const Heading = (props: Props) => <Text role="heading" size={24} bold {...props} />;

export const Caption = (props: Props) => <Text size={14} tone="faint" {...props} />;

import { cva, type VariantProps } from "class-variance-authority";
import { Pressable, type PressableProps, View, type ViewProps } from "react-native";
import { classes } from "@/lib/class-names";

const surfaceClasses = cva("rounded-lg border border-transparent", {
  variants: {
    fill: {
      none: "",
      page: "bg-page dark:bg-page-dark",
      card: "border-line bg-page dark:border-line-dark dark:bg-page-dark",
      soft: "bg-soft dark:bg-soft-dark",
      primary: "bg-primary dark:bg-primary-dark",
      selected: "border-primary bg-soft dark:border-primary-dark dark:bg-soft-dark",
      good: "border-good bg-good-wash dark:border-good-dark dark:bg-good-wash-dark",
      wrong: "border-wrong bg-wrong-wash dark:border-wrong-dark dark:bg-wrong-wash-dark",
      vocab: "bg-vocab",
      kanji: "bg-kanji",
      grammar: "bg-grammar",
      reading: "bg-reading",
      listening: "bg-listening",
      pass: "bg-pass",
      fail: "bg-fail",
    },
  },
  defaultVariants: { fill: "card" },
});

export type Fill = NonNullable<VariantProps<typeof surfaceClasses>["fill"]>;

export function Surface({ fill, className, ...props }: ViewProps & { fill?: Fill }) {
  return <View className={classes(surfaceClasses({ fill }), className)} {...props} />;
}

export type TouchableProps = PressableProps & { fill?: Fill; className?: string };

/** Anything tappable: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ fill, className, ...props }: TouchableProps) {
  const all = classes(surfaceClasses({ fill }), "min-h-11 min-w-11 active:opacity-70", className);
  return <Pressable role="button" className={all} {...props} />;
}

export const Divider = () => <View className="h-px bg-line dark:bg-line-dark" />;

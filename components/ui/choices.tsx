import { clsx } from "clsx";
import { View } from "react-native";
import { Touchable } from "./surface";
import { Text } from "./text";

type Props<T> = {
  label: string;
  options: readonly T[];
  value: T | undefined;
  nameOf(option: T): string;
  onChange(option: NoInfer<T>): void;
  /** Pills as wide as their names, in place of equal shares of a row. */
  pills?: boolean;
};

export function Choices<T extends string | number>({ label, options, value, nameOf, onChange, pills }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          fill={option === value ? "primary" : "soft"}
          className={clsx("items-center justify-center", pills ? "rounded-full px-4" : "grow rounded-md px-1.5")}
          onPress={() => onChange(option)}
        >
          <Text size={14} bold={option === value} tone={option === value ? "on-primary" : "ink"}>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

import { clsx } from "clsx";
import { TextInput, type TextInputProps, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { fontFamily, lineHeightOf, scriptOf } from "@/lib/fonts";
import { Caption, toneClasses } from "./text";

type Props = TextInputProps & { label: string; error?: string; size?: number; hideLabel?: boolean };

export function Field({ label, error, size = 16, hideLabel, className, ...props }: Props) {
  const palette = usePalette();
  const script = scriptOf(props.value || props.placeholder || "");
  const border = error ? "border-wrong dark:border-wrong-dark" : "border-faint dark:border-faint-dark";
  return (
    <View className="gap-1">
      {!hideLabel && <Caption>{label}</Caption>}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.faint}
        className={clsx("min-h-12 rounded-md border px-3 py-2", toneClasses(), border, className)}
        style={{
          fontSize: size,
          fontFamily: fontFamily(script),
          // A line height pushes the text of a one-line field off centre on iOS.
          lineHeight: props.multiline ? lineHeightOf(script, size) : undefined,
        }}
        {...props}
      />
      {error ? (
        <Caption role="alert" tone="wrong">
          {error}
        </Caption>
      ) : null}
    </View>
  );
}

/** For fields whose text the phone must not "correct". */
export const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

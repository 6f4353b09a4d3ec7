import { clsx } from "clsx";
import { ActivityIndicator } from "react-native";
import { Icon, type IconShape } from "./icon";
import { type Fill, Touchable, type TouchableProps } from "./surface";
import { Text, type Tone } from "./text";

const VARIANTS = {
  primary: { fill: "primary", tone: "on-primary" },
  outline: { fill: "card", tone: "ink" },
  quiet: { fill: "none", tone: "faint" },
  danger: { fill: "fail", tone: "white" },
  listen: { fill: "listening", tone: "white" },
} satisfies Record<string, { fill: Fill; tone: Tone }>;

type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconShape;
  busy?: boolean;
};

export function Button({ label, variant = "primary", icon, busy, disabled, className, ...props }: ButtonProps) {
  const { fill, tone } = VARIANTS[variant];
  const layout = "flex-row items-center justify-center gap-2 rounded-md px-4 py-1";
  return (
    <Touchable
      fill={fill}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx(layout, variant !== "quiet" && "min-h-12", disabled && "opacity-40", className)}
      {...props}
    >
      {busy ? <ActivityIndicator /> : icon && <Icon shape={icon} tone={tone} />}
      <Text bold tone={tone} size={variant === "quiet" ? 14 : 16} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<TouchableProps, "children"> & { label: string; icon: IconShape; on?: boolean; tone?: Tone };

export function IconButton({ label, icon, on, tone, disabled, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      fill="none"
      aria-label={label}
      disabled={disabled}
      className={clsx("items-center justify-center rounded-full", disabled && "opacity-30", className)}
      {...props}
    >
      <Icon shape={icon} size={22} filled={on} tone={tone} />
    </Touchable>
  );
}

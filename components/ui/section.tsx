import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconShape } from "./icon";
import { Divider, Surface, Touchable } from "./surface";
import { Caption, Text, type Tone } from "./text";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Caption role="heading">{title}</Caption>
      {children}
    </View>
  );
}

/** Rows in one card, with lines between them. */
export function Group({ children }: { children: ReactNode }) {
  return (
    <Surface>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Surface>
  );
}

type RowProps = {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconShape;
  tone?: Tone;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
};

export function Row({ title, detail, value, icon, tone, trailing, onPress }: RowProps) {
  const Container = onPress ? Touchable : Surface;
  return (
    <Container fill="none" className="min-h-14 flex-row items-center gap-3 px-4 py-2" {...(onPress && { onPress })}>
      {icon && <Icon shape={icon} tone={tone ?? "faint"} />}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {value ? <Caption>{value}</Caption> : null}
      {trailing ?? (onPress && <Icon shape={ChevronRight} tone="faint" size={18} />)}
    </Container>
  );
}

export function Tag({ label }: { label: string }) {
  return (
    <Surface fill="soft" className="self-start rounded-full px-2">
      <Caption size={12}>{label}</Caption>
    </Surface>
  );
}

export function Figures({ figures }: { figures: { label: string; value: string | number }[] }) {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <Surface key={label} fill="soft" className="flex-1 items-center px-1 py-3" accessible>
          <Text size={24} bold>
            {value}
          </Text>
          <Caption size={12} className="text-center">
            {label}
          </Caption>
        </Surface>
      ))}
    </View>
  );
}

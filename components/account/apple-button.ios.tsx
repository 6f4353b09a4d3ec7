import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from "expo-apple-authentication";
import { usePalette } from "@/hooks/use-palette";
import { DARK } from "@/lib/palette";

/** Apple requires its own button. */
export function AppleButton({ onPress }: { onPress(): void }) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      testID="apple-button"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={usePalette() === DARK ? WHITE : BLACK}
      cornerRadius={6}
      style={{ height: 48 }}
      onPress={onPress}
    />
  );
}

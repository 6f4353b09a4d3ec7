import DateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import { useTranslate } from "@/hooks/use-translate";
import { formatClock } from "@/lib/i18n/format";

type Props = { clock: string; onChange(clock: string): void; onClose(): void };

/** Android's picker is a dialog that closes itself; iOS's is a wheel that needs a sheet. */
export function TimePicker({ clock, onChange, onClose }: Props) {
  const t = useTranslate();
  const isDialog = Platform.OS === "android";
  const picker = (
    <DateTimePicker
      testID="time-picker"
      mode="time"
      display={isDialog ? "default" : "spinner"}
      value={new Date(`2000-01-01T${clock}:00`)}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(formatClock(date.getTime()));
      }}
    />
  );
  if (isDialog) return picker;
  return (
    <Sheet title={t("reminder.time")} onClose={onClose}>
      {picker}
    </Sheet>
  );
}

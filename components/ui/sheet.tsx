import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";
import { useTranslate } from "@/hooks/use-translate";
import { Button, IconButton } from "./button";
import { SheetPanel } from "./sheet-panel";
import { Heading, Text } from "./text";

type Props = { title: string; onClose(): void; children: ReactNode };

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const t = useTranslate();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SheetPanel onClose={onClose}>
        <View className="gap-3 px-4 pb-4">
          <View className="flex-row items-center">
            <Heading size={18} className="flex-1">
              {title}
            </Heading>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} className="-mr-2" />
          </View>
          {children}
        </View>
      </SheetPanel>
    </Modal>
  );
}

type ConfirmProps = { title: string; detail: string; action: string; onConfirm(): void; onClose(): void };

export function ConfirmSheet({ title, detail, action, onConfirm, onClose }: ConfirmProps) {
  const t = useTranslate();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{detail}</Text>
      <Button label={action} variant="danger" onPress={onConfirm} />
      <Button label={t("common.cancel")} variant="outline" onPress={onClose} />
    </Sheet>
  );
}

import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Sheet } from "@/components/ui/sheet";
import type { Knows } from "@/engine/stations";
import { useTranslate } from "@/hooks/use-translate";
import type { Glossary } from "@/schema/course";
import { Japanese } from "./japanese";
import { Prose } from "./prose";
import { ReadingAidsProvider } from "./reading-aids";
import { SaveActions } from "./save-actions";

/** Lets any word inside be tapped for its gloss. */
export function Glossed({ knows, glossary, children }: { knows: Knows; glossary: Glossary; children: ReactNode }) {
  const t = useTranslate();
  const [ref, setRef] = useState<string>();
  const gloss = ref ? glossary[ref] : undefined;
  return (
    <ReadingAidsProvider knows={knows} glossary={glossary} lookUp={setRef}>
      {children}
      {ref && gloss && (
        <Sheet
          title={t(gloss.wordClass ? `class.${gloss.wordClass}` : "item.meaning")}
          onClose={() => setRef(undefined)}
        >
          <View className="flex-row items-center">
            <View className="flex-1">
              <Japanese text={gloss.text} size={30} readings="all" />
            </View>
            {gloss.kind === "word" && <SaveActions itemId={ref} />}
          </View>
          <Prose text={gloss.meaning} size={18} />
        </Sheet>
      )}
    </ReadingAidsProvider>
  );
}

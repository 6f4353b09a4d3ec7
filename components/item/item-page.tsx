import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen";
import { EmptyState, Pending } from "@/components/ui/states";
import { addsCards, skillOfItem } from "@/engine/course-map";
import type { Loaded } from "@/hooks/use-loaded";
import { useKnows } from "@/hooks/use-reached-course";
import { useTranslate } from "@/hooks/use-translate";
import type { Glossary } from "@/schema/course";
import { Glossed } from "./glossed";
import { OwnNote, SaveActions, TrickyToggle } from "./save-actions";

export function Absent({ loaded }: { loaded: Loaded<unknown> }) {
  const t = useTranslate();
  return loaded.ready ? <EmptyState icon={SearchX} title={t("item.missing")} /> : <Pending {...loaded} />;
}

type Props = { itemId: string; loaded: Loaded<unknown>; glossary?: Glossary; footer?: ReactNode; children: ReactNode };

const NO_GLOSSES = {};

/** The page of anything that can be saved or noted. */
export function ItemPage({ itemId, loaded, glossary = NO_GLOSSES, footer, children }: Props) {
  const [t, knows, skill] = [useTranslate(), useKnows(), skillOfItem(itemId)];
  const actions = loaded.value !== undefined && (
    <>
      {addsCards(skill) && knows(itemId) && <TrickyToggle itemId={itemId} />}
      <SaveActions itemId={itemId} />
    </>
  );
  return (
    <Glossed knows={knows} glossary={glossary}>
      <Screen title={t(itemId.startsWith("kana:") ? "skill.kana" : `skill.${skill}`)} actions={actions} footer={footer}>
        {loaded.value ? children : <Absent loaded={loaded} />}
        <OwnNote itemId={itemId} />
      </Screen>
    </Glossed>
  );
}

import { FlashList } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Field, VERBATIM } from "@/components/ui/field";
import { Screen } from "@/components/ui/screen";
import { EmptyState, Pending } from "@/components/ui/states";
import { Surface, Touchable } from "@/components/ui/surface";
import { Caption, Text } from "@/components/ui/text";
import { loadKanjiIndex } from "@/db/course";
import { QUERY_LIMIT, searchableKanji, searchKanji } from "@/engine/kanji-search";
import { useLoaded } from "@/hooks/use-loaded";
import { useLanguage, useLocalize, useTranslate } from "@/hooks/use-translate";
import { openItem } from "@/lib/navigation";
import type { KanjiIndex, KanjiIndexEntry } from "@/schema/course";
import { RadicalGrid } from "./radical-grid";

export function KanjiBrowserScreen() {
  const t = useTranslate();
  const index = useLoaded("kanji", loadKanjiIndex);
  return (
    <Screen title={t("kanji.title")} scroll={false} className="gap-2 pb-0">
      {index.value ? <Browser index={index.value} /> : <Pending {...index} shape={[48, 160, 56, 56]} />}
    </Screen>
  );
}

function Browser({ index }: { index: KanjiIndex }) {
  const [t, language] = [useTranslate(), useLanguage()];
  const [query, setQuery] = useState("");
  const [radicalIds, setRadicalIds] = useState<number[]>([]);
  const searched = useDeferredValue(query);
  const kanji = useMemo(() => searchableKanji(index.kanji, language), [index, language]);
  const results = useMemo(() => searchKanji(kanji, searched, radicalIds), [kanji, searched, radicalIds]);
  const possible = useMemo(
    () => new Set(searchKanji(kanji, "", radicalIds).flatMap((entry) => entry.radicalIds)),
    [kanji, radicalIds],
  );
  const toggle = useCallback(
    (id: number) => setRadicalIds((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    [],
  );
  const chosen = index.radicals.filter(({ id }) => radicalIds.includes(id)).map(({ forms }) => forms[0]);

  return (
    <>
      <Field
        {...VERBATIM}
        label={t("kanji.search")}
        hideLabel
        placeholder={t("kanji.search")}
        inputMode="search"
        maxLength={QUERY_LIMIT}
        value={query}
        onChangeText={setQuery}
      />
      {/* While typing, the keyboard leaves room only for results. */}
      <View className={searched ? "hidden" : "h-[34%]"}>
        <RadicalGrid radicals={index.radicals} chosenIds={radicalIds} possibleIds={possible} onToggle={toggle} />
      </View>
      <View className="min-h-11 flex-row items-center justify-between">
        <Caption
          role="status"
          className="shrink"
        >{`${t("kanji.count", { count: results.length })}  ${chosen.join(" + ")}`}</Caption>
        {radicalIds.length > 0 && <Button variant="quiet" label={t("kanji.clear")} onPress={() => setRadicalIds([])} />}
      </View>
      <FlashList
        data={results}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={120}
        renderItem={renderRow}
        ListEmptyComponent={<EmptyState icon={SearchX} title={t("kanji.none")} detail={t("kanji.noneDetail")} />}
      />
    </>
  );
}

const KanjiRow = memo(function KanjiRow({ entry }: { entry: KanjiIndexEntry }) {
  const [t, localize] = [useTranslate(), useLocalize()];
  return (
    <Touchable
      fill="none"
      testID="kanji-row"
      className="flex-row items-center gap-3 py-1"
      onPress={() => openItem(`kanji:${entry.char}`)}
    >
      <Surface fill="kanji" className="h-12 w-12 items-center justify-center">
        <Text size={28} tone="white" maxFontSizeMultiplier={1}>
          {entry.char}
        </Text>
      </Surface>
      <View className="flex-1">
        <Text numberOfLines={1}>{localize(entry.meaning)}</Text>
        <Caption numberOfLines={1}>{[...entry.on.slice(0, 2), ...entry.kun.slice(0, 2)].join("、")}</Caption>
      </View>
      <Caption size={12}>{t(`station.${entry.station}`)}</Caption>
    </Touchable>
  );
});

const renderRow = ({ item }: { item: KanjiIndexEntry }) => <KanjiRow entry={item} />;
